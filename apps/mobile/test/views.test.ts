import { Figures } from '@cwg/advice';
import { DEFAULT_PREFERENCES } from '@cwg/contracts';
import { newPlanForm, planRide } from '@/features/forecast/application/ride-plan';
import {
  projectOutline,
  segmentAt,
  windArrow,
} from '@/features/forecast/presentation/map/map-geometry';
import { ticksOver } from '@/features/forecast/presentation/plotting';
import { outfitAtStart, weatherLine } from '@/features/forecast/presentation/wear/headline';
import { wearView } from '@/features/forecast/presentation/wear/wear-view';
import { windEffect } from '@/features/forecast/presentation/wind';
import { quotaLine } from '@/features/home/application/home';
import { PagedList } from '@/infrastructure/paged-list';
import { courseOf, rideAdvice, START, through } from '../../../packages/advice/test/support';

const figures = new Figures({
  units: 'metric',
  clock24: true,
  startAt: START,
  utcOffsetMin: () => 0,
});
const forecastOf = (ride) => {
  const advice = rideAdvice(ride);
  return { ...advice, startAt: START, outline: advice.ride.layout.outline, recommendation: advice };
};

describe('the Wear tab', () => {
  const evening = forecastOf({
    km: 75,
    tempC: through([0, 17], [3, 6]),
    precipProbPct: (hours) => 25 * hours,
    precipMmH: 1,
  });

  test('leads with what is worn at the start, and the weather in a line', () => {
    expect(outfitAtStart(evening.recommendation)).toMatchObject({
      title: 'Jersey and shorts',
      others: [],
    });
    expect(weatherLine(evening, figures)).toBe('Feels like 2 to 15 °C · rain from 10:36');
    expect(weatherLine(forecastOf({ precipProbPct: 20 }), figures)).toBe(
      'Feels like 18 °C · 20 % chance of rain',
    );
    expect(weatherLine(forecastOf({ precipProbPct: 19 }), figures)).toBe('Feels like 18 °C · dry');
  });

  test('lists what to pack apart from what stays on, and the stops in order', () => {
    const { byPacking, stops } = wearView(evening, figures);
    expect(byPacking.map(({ title }) => title)).toEqual(['Pack for later', 'On all the way']);
    expect(stops[0]).toEqual({ km: 10, time: '09:24', lines: ['Put on arm warmers'] });
    expect(stops.at(-1).lines).toEqual(['Take off vest', 'Put on jacket']);
  });

  test('shows a mere chance of rain as "if it rains", with no stop', () => {
    const { bySlot, stops } = wearView(forecastOf({ precipProbPct: 30 }), figures);
    expect([bySlot.at(-1).items[0].timing, stops]).toEqual(['if it rains', []]);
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
      expect(segmentAt(shape, { x: from.x + 20, y: (from.y + to.y) / 2 }, -1)).toBe(index);
    });
    expect(segmentAt(shape, { x: 0, y: 0 }, 7)).toBe(7);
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

test('Plan Ride follows the effort, offers time for hills, and keeps to 7 days', () => {
  const now = new Date(2027, 0, 6, 23, 50).getTime();
  const route = { id: 'r', distanceKm: 50, hillFactor: { forward: 1.4, reverse: 1 } };
  const plan = (form) =>
    planRide({ ...newPlanForm(now), ...form }, route, DEFAULT_PREFERENCES, now);
  expect(newPlanForm(now)).toMatchObject({ day: '2027-01-07', time: '00:00' });
  expect(plan({})).toMatchObject({ hillyMin: 170, request: { durationMin: 120 } });
  expect(plan({ effort: 'easy', direction: 'reverse' })).toMatchObject({
    hillyMin: null,
    request: { durationMin: 150 },
  });
  expect(plan({ day: '2027-01-13', time: '23:50' }).startProblem).toBeNull();
  expect(plan({ day: '2027-01-13', time: '23:51' })).toMatchObject({
    startProblem: 'Forecast available up to 7 days ahead',
    request: null,
  });
});

test('a cached quota refills on Monday', () => {
  const me = { user: { plan: 'free' }, quota: { limit: 20, remaining: 3, resetsAt: START } };
  expect(quotaLine(me, Date.parse(START) - 1)).toBe('3 of 20 forecasts left this week');
  expect(quotaLine(me, Date.parse(START))).toBe('20 of 20 forecasts left this week');
});

test('a paged list keeps its place on refresh, and drops what the server has dropped', async () => {
  let server = ['e', 'd', 'c', 'b', 'a'];
  const list = new PagedList({
    fetchPage: async (cursor = 'z') => {
      const older = server.filter((id) => id < cursor);
      return {
        items: older.slice(0, 2).map((id) => ({ id })),
        nextCursor: older.length > 2 ? older[1] : null,
      };
    },
    save: async () => {},
  });
  const state = () =>
    `${list.useState
      .getState()
      .items.map(({ id }) => id)
      .join('')} ${list.useState.getState().cursor}`;
  await list.refresh();
  await list.showMore();
  expect(state()).toBe('edcb b');
  server = ['f', 'd', 'c', 'a'];
  await list.refresh();
  expect(state()).toBe('fdcb b');
  await list.refresh({ startOver: true });
  await list.showMore();
  expect(state()).toBe('fdca null');
});
