import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import {
  anyWardrobe,
  breachesOf,
  daysOn,
  everything,
} from '../../../packages/advice/test/plan-rules';
import { rideAdvice, through } from '../../../packages/advice/test/support';
import { readGpx } from '../src/routes/gpx/read-gpx';
import { measureRoute } from '../src/routes/route-geometry';
import { hasSharedGpx, SHARED_GPX } from './support/rides';

// Whole rides, read as a rider would. They are here because some need the GPX reader.

async function courseIn(name) {
  const { track } = await readGpx(Readable.from([readFileSync(`${SHARED_GPX}${name}.gpx`)]));
  return (await measureRoute(track)).course;
}

test('a spring morning from 3 to 18 °C sheds its layers in two stops', () => {
  const advice = rideAdvice({ km: 110, tempC: through([0, 3], [4.5, 18]) });
  expect(advice.stopsKm).toHaveLength(2);
  expect(advice.covered).toEqual(['long-sleeve-jersey', 'tights']);
  expect(advice.changesOf('jacket')[0] < advice.changesOf('leg-warmers')[0]).toBe(true);
  expect(advice.caution('ice').message).toMatch(/^Ice is possible until 09:12/);
});

test('−15 °C into a headwind covers everything, and gives each thing its own reason', () => {
  const advice = rideAdvice({ km: 30, tempC: -15, windKmh: 25 });
  expect(advice.kinds).toEqual(['ice', 'frostbite']);
  expect(advice.extras).toEqual(['face-cover', 'neck-warmer', 'overshoes', 'warm-socks']);
  expect(advice.item('jacket').reason).toBe('Feels like −29 °C into the headwind at 09:00');
  expect(new Set(advice.items.map(({ reason }) => reason)).size).toBe(10);
});

test('a rider with only a jersey, shorts and a rain jacket is told the truth at 0 °C', () => {
  const ownedItems = ['jersey', 'shorts', 'rain-jacket'];
  const advice = rideAdvice({ km: 30, tempC: 0, rider: { ownedItems } });
  expect(advice.items.map(({ replaces }) => replaces)).toEqual([
    'long-sleeve-jersey',
    'tights',
    'jacket',
  ]);
  for (const { note } of advice.items) expect(note).toContain('Colder than this ride asks');
  expect(advice.caution('missing-item').message).toContain(
    'no base layer, tights, full gloves or cap',
  );
});

describe.skipIf(!hasSharedGpx)('on real routes', () => {
  test.each([
    'alpine-etape-du-tour-2025',
    'alpine-col-de-parquetout-strava',
    'bikemap-mountains-bom-cdata',
    'brouter-commute-garching-munich',
    'garmin-connect-out-and-back',
    'komoot-gravel-emoji-name',
    'long-350km-dobrogea',
    'ridewithgps-old-la-honda',
  ])('the plan keeps its rules on %s', async (name) => {
    const days = daysOn(fc.constant(await courseIn(name)), fc.oneof(everything, anyWardrobe));
    const sampled = fc.sample(days, { seed: 20270106, numRuns: 40 });
    expect(sampled.flatMap((day) => breachesOf(rideAdvice(day)))).toEqual([]);
  });

  test('the Étape du Tour takes nine hours, and packs one kit for its descents', async () => {
    const course = await courseIn('alpine-etape-du-tour-2025');
    const advice = rideAdvice({
      course,
      tempC: 25,
      elevationM: 350,
      start: '2027-07-10T06:00:00.000Z',
    });
    expect(advice.finishAt).toMatch(/T14:5\d/);
    expect(advice.pocketed).toEqual(['arm-warmers', 'knee-warmers', 'light-gloves', 'vest']);
    const tops = advice.changes.filter(({ item, action }) => item === 'vest' && action === 'on');
    expect(tops.map(({ km, forDescent }) => [Math.round(km), forDescent])).toEqual(
      [37, 80].map((km) => [km, true]),
    );
  });

  test('350 km through a night makes few stops, and names the next day', async () => {
    const advice = rideAdvice({
      course: await courseIn('long-350km-dobrogea'),
      start: '2027-06-12T14:00:00.000Z',
      tempC: through([0, 24], [4, 18], [12, 8], [15, 13]),
      windKmh: 12,
      windFromDeg: 45,
      elevationM: null,
    });
    expect(advice.segments).toHaveLength(60);
    expect(advice.stopsKm.length).toBeLessThan(4);
    expect(advice.item('lights').reason).toMatch(/^Dark from 17:5\d until 02:2\d Sun$/);
  });
});
