import { expect, test } from 'vitest';
import { readSettings } from '../src/settings';

test('by default the server is on loopback with no stand-in', () => {
  expect(readSettings({ PORT: '' }, false)).toEqual({
    HOST: '127.0.0.1',
    PORT: 8787,
    DATA_DIR: 'data',
    TRUST_PROXY: 'false',
    demo: false,
  });
});

test('the demo stays on loopback, and keeps its data apart', () => {
  expect(readSettings({ HOST: '0.0.0.0' }, true)).toMatchObject({
    HOST: '127.0.0.1',
    DATA_DIR: 'data/demo',
    BILLING: 'local',
  });
});

test('two kinds of weather at once are refused', () => {
  expect(() =>
    readSettings({ WEATHER_DIR: 'docs', WEATHER_FIXTURE: 'package.json' }, false),
  ).toThrow('not both');
});
