import { Figures } from '@cwg/advice';
import { DEFAULT_PREFERENCES, preferencesSchema, recommendationSchema } from '@cwg/contracts';
import {
  projectOutline,
  segmentAt,
  windArrow,
} from '@/features/forecast/presentation/map/map-geometry';
import { rainBand } from '@/features/forecast/presentation/map/map-layers';
import { ticksOver } from '@/features/forecast/presentation/plotting';
import { outfitAtStart, weatherLine } from '@/features/forecast/presentation/wear/headline';
import { itemSum } from '@/features/forecast/presentation/wear/item-sum';
import { wearView } from '@/features/forecast/presentation/wear/wear-view';
import { rainBars, rainSummary } from '@/features/forecast/presentation/weather/rain-view';
import { windEffect } from '@/features/forecast/presentation/wind';
import { quotaLine } from '@/features/home/application/home';
import {
  courseOf,
  northbound,
  rideAdvice,
  START,
  through,
} from '../../../packages/advice/test/support';

const figures = new Figures({
  units: 'metric',
  clock24: true,
  startAt: START,
  utcOffsetMin: () => 0,
});
const forecastOf = (ride) => {
  const advice = rideAdvice(ride);
  const { items, changes, cautions, takeBag } = advice;
  return { ...advice, recommendation: { items, changes, cautions, takeBag } };
};
const viewOf = (ride) => wearView(forecastOf(ride).recommendation, figures);
const namesIn = (groups) =>
  Object.fromEntries(groups.map(({ title, items }) => [title, items.map(({ item }) => item)]));

describe('the Wear tab', () => {
  const evening = { tempC: through([0, 17], [2, 6]) };

  test('leads with what is worn at the start, and the weather in a line', () => {
    const showery = forecastOf({ ...evening, precipProbPct: (hours) => 25 * hours, precipMmH: 1 });
    expect(weatherLine(showery, figures)).toBe('Feels like 2 to 15 °C · rain from 10:36');
    expect(outfitAtStart(forecastOf(evening).recommendation).title).toBe(
      'Jersey, shorts and arm warmers',
    );
  });

  test('names the big things of a winter list, and lets the small ones share a line', () => {
    expect(outfitAtStart(forecastOf({ tempC: -10 }).recommendation)).toMatchObject({
      title: 'Deep-winter jacket, tights and full gloves',
      others: expect.arrayContaining(['cap', 'neck-warmer', 'face-cover', 'warm-socks']),
    });
  });

  test('on a cooling evening packs the warmers, and leaves the tights at home', () => {
    const { byPacking, stops } = viewOf(evening);
    expect(namesIn(byPacking)).toMatchObject({
      'Pack for later': expect.arrayContaining(['jacket', 'leg-warmers']),
      'Wear now, pocket later': ['light-gloves'],
      'Leave at home': ['long-sleeve-jersey', 'tights'],
    });
    expect(stops).toMatchObject([{ heading: expect.stringMatching(/^Km \d+ · 09:/) }]);
  });

  test('gives the descents as one instruction', () => {
    const heights = through([0, 400], [10, 1100], [20, 400], [30, 1100], [34, 800], [60, 800]);
    const { stops } = viewOf({ course: courseOf(northbound(60, heights)), tempC: 20 });
    expect(stops).toMatchObject([
      {
        lines: [
          'Vest, knee warmers, light gloves and arm warmers on for each descent: km 10 and 30',
        ],
        notes: ['Knee warmers only at km 10.', 'Off again at the bottom.'],
      },
    ]);
  });

  test('tags an item "for descents" only if it comes off at the bottom', () => {
    const heights = through([0, 400], [10, 1100], [20, 400], [60, 400]);
    const wetFromTop = { precipProbPct: (_hours, km) => (km > 12 ? 90 : 0), precipMmH: 2 };
    const { byPacking } = viewOf({ course: courseOf(northbound(60, heights)), ...wetFromTop });
    const timings = Object.fromEntries(byPacking[0].items.map((one) => [one.item, one.timing]));
    expect(timings).toMatchObject({
      'knee-warmers': 'for descents',
      'rain-jacket': expect.stringMatching(/^on at /),
    });
  });

  test('does not take off at the bottom what was on before the top', () => {
    const heights = through([0, 400], [10, 1100], [20, 400], [60, 400], [70, 1100], [80, 400]);
    const { stops } = viewOf({
      course: courseOf(northbound(100, heights)),
      tempC: (_hours, km) => (km < 35 ? 11 : 21),
    });
    const { lines, notes } = stops.find(({ heading }) => heading === 'Descents');
    expect(lines[0]).toMatch(/arm warmers.* on for each descent: km 10 and 70$/);
    expect(notes).toContain('At the bottom, take off only what you put on at the top.');
  });

  test('says to keep on what comes off only at the foot of a later descent', () => {
    const heights = through([15, 400], [20, 700], [23, 400], [45, 400], [55, 1100], [65, 400]);
    const { stops, bySlot } = viewOf({
      course: courseOf(northbound(100, heights)),
      tempC: (_hours, km) => (km > 26 && km < 52 ? 10 : 18),
    });
    expect(stops[0].notes).toContain('After the one at km 20, keep vest and arm warmers on.');
    expect(stops.at(-1).lines[0]).toMatch(/^Take off vest, .*arm warmers/);
    expect(bySlot[0].items.find(({ item }) => item === 'vest').timing).toMatch(/^on at /);
  });

  test('shows a mere chance of rain as "if it rains", with no stop', () => {
    const { bySlot, stops } = viewOf({ precipProbPct: 30 });
    expect([bySlot.at(-1).items[0].timing, stops]).toEqual(['if it rains', []]);
    const warmRain = viewOf({ tempC: 28, precipProbPct: 90, precipMmH: 2 });
    expect(warmRain.bySlot.at(-1).items[0].timing).toBe('in case');
  });

  test('sets a caution against riding apart from the others', () => {
    const { grave, plain, quiet } = viewOf({ windKmh: 65, tempC: 2, elevationM: null }).cautions;
    expect([grave, plain, quiet].map((some) => some.map((text) => text.slice(0, 12)))).toEqual([
      ['Do not ride:'],
      ['Ice is possi'],
      ['This weather'],
    ]);
  });

  test('falls back to the stored words for what it does not know', () => {
    const item = {
      slot: 'torso',
      packOnly: false,
      basis: 'extra',
      reason: 'Stored',
      note: 'Noted',
    };
    const recommendation = recommendationSchema.parse({
      items: [
        {
          ...item,
          item: 'heated-vest',
          slot: 'power',
          cause: { kind: 'dark', from: START, until: null },
          remarks: [],
        },
        { ...item, item: 'vest', cause: { kind: 'hail' }, remarks: [{ kind: 'charge-it' }] },
      ],
      changes: [{ at: START, km: 5, action: 'on', item: 'heated-vest', landmark: 'ferry' }],
      cautions: [{ kind: 'hail', message: 'Hail!', cause: { kind: 'hail' } }],
    });
    const { bySlot, cautions, stops } = wearView(recommendation, figures);
    expect(bySlot.flatMap(({ items }) => items)).toMatchObject(
      Array(2).fill({ reason: 'Stored', note: 'Noted' }),
    );
    expect([cautions.plain, stops[0].lines]).toEqual([['Hail!'], ['Put on heated vest']]);
    const preferences = { ...DEFAULT_PREFERENCES, ownedItems: ['heated-vest', 'vest'] };
    expect(preferencesSchema.parse(preferences).ownedItems).toEqual(['vest']);
  });

  test('every sum adds up in °F', () => {
    const imperial = new Figures({ units: 'imperial', clock24: false, utcOffsetMin: () => 0 });
    for (let tenths = -50; tenths < 100; tenths += 7) {
      for (const { cause } of rideAdvice({
        km: 5,
        tempC: tenths / 10,
        rider: { comfortOffsetC: -1 },
      }).items) {
        const values = itemSum(cause, imperial).terms.map(({ value }) =>
          parseFloat(value.replace('−', '-')),
        );
        expect(values.slice(0, -1).reduce((sum, value) => sum + value)).toBeCloseTo(
          values.at(-1),
          5,
        );
      }
    }
  });
});

describe('the three tabs tell one story', () => {
  test.each([
    [10, 0.3, 'dry', 'No rain is expected. The chance peaks at 10 %.', 'dry', 0],
    [
      20,
      0.3,
      '20 % chance of rain',
      'A shower is possible. The chance peaks at 20 %.',
      'possible',
      10,
    ],
    [60, 0, 'light rain from the start', 'Light rain from 09:00: 60 % chance.', 'likely', 0],
    [
      60,
      0.46,
      'light rain from the start',
      'Light rain from 09:00: 60 % chance, 0.46 mm/h.',
      'likely',
      10,
    ],
    [60, 0.5, 'rain from the start', 'Rain from 09:00: 60 % chance, 0.5 mm/h.', 'wet', 10],
  ])('at %d %% and %d mm/h', (precipProbPct, precipMmH, wear, weather, map, bars) => {
    const forecast = forecastOf({ precipProbPct, precipMmH });
    expect(weatherLine(forecast, figures).split(' · ').at(-1)).toBe(wear);
    expect([rainSummary(forecast, figures), rainBars(forecast).length]).toEqual([weather, bars]);
    expect(rainBand(forecast.start)).toBe(map);
  });

  test('showers are named apart, and each bar lies on its own segment', () => {
    const forecast = forecastOf({
      precipMmH: 1,
      precipProbPct: (_, km) => (km < 1 || Math.abs(km - 40) < 1 ? 80 : 0),
    });
    const told = 'Rain from 09:00 to 09:12, and again from 10:36 to 10:48: 80 % chance, 1 mm/h';
    expect([forecast.item('rain-jacket').reason, rainSummary(forecast, figures)]).toEqual([
      told,
      `${told}.`,
    ]);
    expect(rainSummary({ ...forecast, outlook: undefined }, figures)).toBe(`${told}.`);
    expect(rainBars(forecast)).toMatchObject([
      { fromKm: 0, toKm: 1.25 },
      { fromKm: 35, toKm: 40 },
    ]);
  });
});

describe('the map', () => {
  test.each([
    ['north', 0, [0, 10]],
    ['east', 90, [-10, 0]],
    ['south', 180, [0, -10]],
    ['west', 270, [10, 0]],
  ])('a wind from the %s points away from it', (_, fromDeg, [x, y]) => {
    const [, , tipX, tipY, barbX, barbY] = windArrow({ x: 0, y: 0 }, fromDeg, 20)
      .match(/-?[\d.]+/g)
      .map(Number);
    expect([tipX + 0, tipY + 0]).toEqual([x, y]);
    expect(Math.hypot(barbX - x, barbY - y)).toBeCloseTo(8, 0);
  });

  test.each([8, 179.95])('a square at 60° N, %d° E is drawn square, with north up', (lon) => {
    const east = ((lon + 0.2 + 180) % 360) - 180;
    const course = courseOf([
      [60, lon],
      [60.1, lon],
      [60.1, east],
      [60, east],
    ]);
    const points = projectOutline(forecastOf({ course }).outline, 320).segments.flat(2);
    const span = (axis) =>
      Math.max(...points.map((p) => p[axis])) - Math.min(...points.map((p) => p[axis]));
    expect(span('x') / span('y')).toBeCloseTo(1, 2);
    expect(points[1].y).toBeLessThan(points[0].y);
    expect(points.at(-1).x).toBeGreaterThan(points[0].x);
  });

  test('each of 60 segments can be tapped from beside the line', () => {
    const shape = projectOutline(forecastOf({ km: 350 }).outline, 320);
    shape.segments.forEach(([[from, to]], index) => {
      const tap = { x: from.x + 20, y: (from.y + to.y) / 2 };
      const others = [index - 1, index + 1, 30].filter((other) => other !== index);
      expect(others.map((selected) => segmentAt(shape, tap, selected))).toEqual(
        others.map(() => index),
      );
    });
    expect(segmentAt(shape, { x: 0, y: 0 }, 7)).toBe(7);
  });

  test('on a road ridden twice, tapping again takes the other pass', () => {
    const course = courseOf([...northbound(10), ...northbound(10).reverse()]);
    const shape = projectOutline(forecastOf({ course }).outline, 320);
    const [[from, to]] = shape.segments[1];
    const tap = { x: from.x, y: (from.y + to.y) / 2 };
    expect([1, 2].map((selected) => segmentAt(shape, tap, selected))).toEqual([2, 1]);
  });
});

test('wind is head or tail within 45° of the road', () => {
  const effects = [44, 46, 134, 136].map((windFromDeg) =>
    windEffect(rideAdvice({ windKmh: 20, windFromDeg }).start, 0),
  );
  expect(effects).toEqual(['head', 'cross', 'cross', 'tail']);
});

test('axes have round ticks that cover the values', () => {
  expect(ticksOver(-4.7, 12, 5)).toEqual([-5, 0, 5, 10, 15]);
  expect(ticksOver(0, 0.08)).toEqual([0, 0.02, 0.04, 0.06, 0.08]);
});

test('a cached quota refills on Monday', () => {
  const me = { user: { plan: 'free' }, quota: { limit: 20, remaining: 3, resetsAt: START } };
  expect(quotaLine(me, Date.parse(START) - 1)).toBe('3 of 20 forecasts left this week');
  expect(quotaLine(me, Date.parse(START))).toBe('20 of 20 forecasts left this week');
});
