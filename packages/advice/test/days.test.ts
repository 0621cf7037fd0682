import { expect, test } from 'vitest';
import { cardOf } from './card';
import { breachesOf } from './plan-rules';
import { PASS, rideAdvice, through, TWO_PASSES, DOWNHILL_START, without } from './support';

// The whole advice for a few days, kept as text in days/. A change to it is there to be read as a
// rider would, and then accepted with `vitest -u`.

const EVENING = '2027-06-12T18:00:00.000Z';
const showerAt = (hour) => (hours) => (hours === hour ? 90 : 0);

const DAYS = {
  'the ride in the docs': {
    km: 100,
    tempC: through([0, 9], [3, 20]),
    precipProbPct: through([3, 0], [4, 80]),
    precipMmH: through([3, 0], [4, 2]),
  },
  'a cooling evening': { start: '2027-06-12T17:00:00.000Z', tempC: through([0, 17], [2, 6]) },
  'a thaw that is not worth a stop': { tempC: through([0, 1], [2, 11]) },
  'a chill that is not worth a stop': { effort: 'easy', tempC: through([0, 12], [2, 5]) },
  'a cafe, then drizzle': {
    km: 100,
    tempC: through([0, 11], [3, 12]),
    precipProbPct: showerAt(3),
    precipMmH: 0.4,
    pauses: [{ km: 12, minutes: 20 }],
  },
  'a shower before lunch': {
    km: 50,
    tempC: through([0, 10], [2, 23], [5, 6]),
    precipProbPct: showerAt(1),
    precipMmH: 1,
    pauses: [{ km: 22, minutes: 90 }],
  },
  'a colder ride home': { km: 15, tempC: through([0, 13], [3, 7]), backAt: EVENING },
  'a warmer ride home, with no shorts': {
    km: 15,
    tempC: through([0, 11], [1, 10], [5, 24]),
    backAt: EVENING,
    rider: without('leg-warmers', 'shorts', 'long-sleeve-jersey'),
  },
  'a sunny pass': {
    course: PASS,
    effort: 'easy',
    tempC: 22,
    uvIndex: 7,
    pauses: [{ km: 33, minutes: 10 }],
  },
  'a pass with no jacket or full gloves': {
    course: PASS,
    tempC: 17,
    rider: without('jacket', 'full-gloves', 'jersey', 'packable-vest'),
  },
  'a wet pass, there and back': {
    course: PASS,
    effort: 'easy',
    tempC: through([0, 24], [1, 14], [4, 17]),
    precipProbPct: 80,
    precipMmH: 1,
    backAt: EVENING,
  },
  'a pass in a cold front, with no sleeves': {
    course: PASS,
    effort: 'hard',
    tempC: through([0, 14], [2, 3]),
    precipProbPct: showerAt(2),
    precipMmH: 3,
    pauses: [{ km: 33, minutes: 20 }],
    rider: without('arm-warmers', 'long-sleeve-jersey', 'base-layer', 'tights'),
  },
  'a frosty ride home over a pass': {
    course: PASS,
    effort: 'hard',
    tempC: through([0, 26], [3, -1]),
    precipProbPct: 30,
    precipMmH: 1,
    backAt: EVENING,
    rider: without('jersey', 'full-gloves', 'base-layer'),
  },
  'a front on the second pass': {
    course: TWO_PASSES,
    effort: 'hard',
    tempC: through([0, 15], [2, 21], [5, 3]),
    precipProbPct: showerAt(3),
    precipMmH: 1,
  },
  'a shower on the first pass': {
    course: TWO_PASSES,
    tempC: 17,
    precipProbPct: showerAt(1),
    precipMmH: 1,
  },
  'two cold passes that may get a downpour': {
    course: TWO_PASSES,
    tempC: through([0, 10], [1, 11]),
    precipProbPct: 30,
    precipMmH: 3,
    rider: without('knee-warmers'),
  },
  'two passes from a frosty start, there and back': {
    course: TWO_PASSES,
    effort: 'hard',
    tempC: through([0, 2], [2, 16]),
    backAt: EVENING,
  },
  'a downhill start into a frost, with no tights': {
    course: DOWNHILL_START,
    tempC: through([0, 14], [2, -1]),
    rider: without('jersey', 'tights'),
  },
  'a frozen downhill start': {
    course: DOWNHILL_START,
    tempC: through([0, 0], [4, 17]),
    precipProbPct: 30,
    precipMmH: 0.2,
  },
};

test.each(Object.entries(DAYS))('%s', async (name, day) => {
  const advice = rideAdvice(day);
  await expect(`${cardOf(advice)}\n`).toMatchFileSnapshot(`days/${name.replace(/\W+/g, '-')}.txt`);
  expect(breachesOf(advice)).toEqual([]);
});
