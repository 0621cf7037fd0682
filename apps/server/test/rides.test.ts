import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { rideAdvice, through } from '../../../packages/advice/test/support';
import { readGpx } from '../src/routes/gpx/read-gpx';
import { measureRoute } from '../src/routes/route-geometry';
import { hasSharedGpx, SHARED_GPX } from './support/rides';

// Whole rides, read as a rider would. They are here because some need the GPX reader.

const courseIn = async (name) =>
  measureRoute((await readGpx(Readable.from([readFileSync(`${SHARED_GPX}${name}.gpx`)]))).track)
    .course;
const order = ({ changes }, action) =>
  changes.filter((c) => c.action === action).map(({ item }) => item);
const kinds = ({ cautions }) => cautions.map(({ kind }) => kind);

test('a 16 km commute at 6 °C in drizzle needs one shell and no stops', () => {
  const advice = rideAdvice({
    km: 16,
    tempC: 6,
    precipProbPct: 70,
    precipMmH: 0.3,
    effort: 'easy',
  });
  expect(advice.core).toEqual([
    'base-layer',
    'cap',
    'full-gloves',
    'jacket',
    'long-sleeve-jersey',
    'tights',
  ]);
  expect(advice.item('packable-vest').note).toBe('Your jacket will do instead.');
  expect(advice.changes.filter(({ ifRain }) => !ifRain)).toEqual([]);
});

test('a spring morning from 3 to 18 °C sheds its layers, warmest first', () => {
  const advice = rideAdvice({ km: 110, tempC: through([0, 3], [4.5, 18]) });
  expect(order(advice, 'off')).toEqual([
    'cap',
    'jacket',
    'overshoes',
    'full-gloves',
    'vest',
    'base-layer',
    'tights',
    'arm-warmers',
  ]);
  expect(advice.pocketed).toEqual(['vest']);
  expect(advice.all).toEqual(expect.arrayContaining(['jersey', 'shorts']));
  expect(advice.caution('ice').message).toMatch(/^Ice is possible until 09:12/);
});

test('an autumn evening from 17 to 6 °C starts in shorts and packs for the dark', () => {
  const advice = rideAdvice({
    km: 75,
    tempC: through([0, 17], [3, 6]),
    start: '2027-10-09T15:00:00.000Z',
  });
  expect(advice.all.filter((item) => !advice.pocketed.includes(item))).toEqual([
    'jersey',
    'lights',
    'shorts',
  ]);
  expect(order(advice, 'on')).toEqual([
    'arm-warmers',
    'tights',
    'vest',
    'base-layer',
    'full-gloves',
    'jacket',
    'overshoes',
  ]);
  expect(advice.item('lights').reason).toMatch(/^The sun sets at 16:5\d/);
});

test('−15 °C into a headwind covers everything, warns first of frostbite, and says it eight ways', () => {
  const advice = rideAdvice({ km: 30, tempC: -15, windKmh: 25 });
  expect(kinds(advice)).toEqual(['frostbite', 'ice']);
  expect(advice.extras).toEqual(['neck-warmer', 'overshoes']);
  expect(advice.item('jacket').reason).toBe('Feels like −29 °C into the headwind at 09:00');
  expect(new Set(advice.items.map(({ reason }) => reason)).size).toBe(8);
});

test('36 °C is jersey, shorts, sun cover and a warning', () => {
  const advice = rideAdvice({ km: 60, tempC: 36, uvIndex: 9 });
  expect([advice.all, kinds(advice)]).toEqual([
    ['jersey', 'shorts', 'sunglasses', 'sunscreen'],
    ['heat'],
  ]);
});

test('a rider with only a jersey, shorts and a rain jacket is told the truth at 0 °C', () => {
  const advice = rideAdvice({
    km: 30,
    tempC: 0,
    rider: { ownedItems: ['jersey', 'shorts', 'rain-jacket'] },
  });
  expect(advice.items.map(({ replaces }) => replaces)).toEqual([
    'long-sleeve-jersey',
    'tights',
    'jacket',
  ]);
  for (const { note } of advice.items) expect(note).toContain('Colder than this ride asks');
  expect(advice.caution('missing-item').message).toContain(
    'no tights, full gloves, cap or base layer',
  );
});

describe.skipIf(!hasSharedGpx)('on real routes', () => {
  test('the Étape du Tour from a 22 °C valley packs for its descents', async () => {
    const course = await courseIn('alpine-etape-du-tour-2025');
    const advice = rideAdvice({
      course,
      tempC: 22,
      elevationM: 350,
      durationMin: 540,
      start: '2027-07-10T06:00:00.000Z',
    });
    expect(advice.pocketed).toEqual(['arm-warmers', 'full-gloves', 'knee-warmers', 'vest']);
    expect(advice.item('vest').reason).toMatch(/^Feels like 7 °C on the descent/);
    expect(advice.item('arm-warmers').note).toMatch(/^Also for descending/);
    // The Cormet de Roselend, at km 80: things go on at the top and come off at the bottom.
    const actionsAt = (km) =>
      advice.changes.filter((c) => Math.abs(c.km - km) < 1).map((c) => c.action);
    expect(new Set(actionsAt(80))).toEqual(new Set(['on']));
    expect(new Set(actionsAt(99.5))).toEqual(new Set(['off']));
  });

  test.each([
    ['forward', 7],
    ['reverse', 2.5],
  ])(
    'the Col de Parquetout %s at 7 °C adds a jacket and cap at km %d',
    async (direction, topKm) => {
      const course = await courseIn('alpine-col-de-parquetout-strava');
      const advice = rideAdvice({ course, direction, tempC: 7, durationMin: 60 });
      expect(advice.core).toEqual([
        'base-layer',
        'full-gloves',
        'long-sleeve-jersey',
        'tights',
        'vest',
      ]);
      expect(advice.changes).toMatchObject(
        ['jacket', 'cap'].map((item) => ({ item, action: 'on', km: expect.closeTo(topKm, 0) })),
      );
      expect(advice.item('jacket').reason).toMatch(/^Feels like 1 °C on the descent/);
    },
  );

  test('350 km through a night puts each layer on once, and names the next day', async () => {
    const advice = rideAdvice({
      course: await courseIn('long-350km-dobrogea'),
      start: '2027-06-12T14:00:00.000Z',
      tempC: through([0, 24], [4, 18], [12, 8], [15, 13]),
      windKmh: 12,
      windFromDeg: 45,
    });
    expect(advice.segments).toHaveLength(60);
    expect(advice.changesOf('vest').map((change) => change.split(' ')[0])).toEqual(['on', 'off']);
    expect(advice.item('lights').reason).toMatch(/^Dark from 17:5\d until 02:2\d Sun$/);
  });
});
