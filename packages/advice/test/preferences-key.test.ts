import { DEFAULT_PREFERENCES } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { preferencesKey } from '../src';
import { without } from './support';

const keyOf = (changed) =>
  preferencesKey({ effort: 'easy', preferences: { ...DEFAULT_PREFERENCES, ...changed } });

test('the key changes with what this ride’s advice reads, and nothing else', () => {
  const read = [{}, { comfortOffsetC: 1 }, { speedEasyKmh: 18 }, without('cap'), without('vest')];
  expect(new Set(read.map(keyOf)).size).toBe(read.length);
  expect(keyOf({ units: 'imperial', speedHardKmh: 35 })).toBe(keyOf({}));
});
