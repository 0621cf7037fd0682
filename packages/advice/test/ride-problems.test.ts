import { DAY_MS } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { durationProblem, Figures, pauseProblem, returnProblem } from '../src';
import { START } from './support';

const figures = new Figures({ units: 'metric', clock24: true, utcOffsetMin: () => 0 });

test('an average of 80 km/h is believed, to the minute, and no more', () => {
  expect(durationProblem(150, 201, figures)).toBeNull();
  expect(durationProblem(149, 201, figures)).toBe(
    'Nobody rides 201 km that fast. Allow at least 150 minutes.',
  );
});

test('a stop comes before the finish', () => {
  expect(pauseProblem({ km: 41.9, minutes: 5 }, 42, figures)).toBeNull();
  expect(pauseProblem({ km: 42, minutes: 5 }, 42, figures)).toContain('which is at km 42');
});

test('the ride home starts between the arrival and the horizon', () => {
  const arrival = Date.parse(START);
  const problem = (afterMs) => returnProblem(arrival + afterMs, arrival, arrival - DAY_MS, figures);
  expect(problem(-1)).toBe('The ride home starts before you arrive, at about 09:00.');
  expect([problem(0), problem(6 * DAY_MS)]).toEqual([null, null]);
  expect(problem(6 * DAY_MS + 1)).toBe('Forecast available up to 7 days ahead');
});
