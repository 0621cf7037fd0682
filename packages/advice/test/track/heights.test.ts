import { expect, test } from 'vitest';
import { through } from '../support';
import { cleaned, moved, ride } from './rides';

const over = (eleM, stepKm = 0.05) => {
  const { gainM, kinds } = cleaned(ride({ eleM, stepKm }));
  return [gainM === null ? null : Math.round(gainM), ...kinds];
};
const kindsOver = (eleM) => over(eleM).slice(1);

test('heights that are all zero are none, and a flat road a metre up has them', () => {
  expect(over(0)).toEqual([null, 'no-heights']);
  expect(over(NaN)).toEqual([null]);
  expect(over((km) => (km < 10 ? 0 : 1))).toEqual([0]);
});

test('zeros are a dropout beside a road 15 m up, however long they last', () => {
  const dropping = (heightM) => (km) => (km > 4 && km < 15 ? 0 : heightM);
  expect(over(dropping(14), 0.01)).toEqual([14]);
  expect(over(dropping(15), 0.01)).toEqual([0, 'height-dropouts']);
});

test('a dropout in a sparse plan is known by its depth', () => {
  expect(over((km) => (km === 10 ? 0 : 900), 5)).toEqual([0, 'height-dropouts']);
});

test('a dropout on a climb is bridged along the climb', () => {
  expect(over((km) => (km > 5 && km < 9 ? 0 : 500 + 40 * km))).toEqual([800, 'height-dropouts']);
});

test('segments of only zeros have no heights beside one on a plateau, and do by the sea', () => {
  const beside = (eleM) => {
    const points = ride({ eleM: (km) => (km < 9.99 ? 0 : eleM) });
    const segments = [points.slice(0, 100), points.slice(100, 200), points.slice(200)];
    return cleaned({ segments }).course.pieces.map((piece) => piece[0].eleM);
  };
  expect(beside(900)).toEqual([null, null, 900]);
  expect(beside(3)).toEqual([0, 0, 3]);
});

const hump = (heightM, mPerKm) => (km) =>
  600 + Math.sign(heightM) * Math.max(0, Math.abs(heightM) - mPerKm * Math.abs(km - 10));

test('a short street of 36 % stays, and a bridge 60 m over a 50 % valley is levelled', () => {
  expect(kindsOver(hump(100, 360))).toEqual([]);
  expect(over(hump(-60, 500), 0.02)).toEqual([0, 'false-slopes']);
});

test('a long slope stays at 30 % and goes at 34', () => {
  expect(kindsOver(hump(600, 300))).toEqual([]);
  expect(kindsOver(hump(600, 340))).toEqual(['false-slopes']);
});

test('one wrong height in a dense recording is levelled', () => {
  expect(over((km) => (Math.abs(km - 7) < 0.001 ? 1500 : 600), 0.005)).toEqual([0, 'false-slopes']);
});

test.each(
  Object.entries({
    'a plateau': through([5, 600], [5.5, 900], [8, 900], [8.5, 600]),
    'two summits': through([5, 600], [6, 1200], [6.7, 800], [7.7, 1300], [9, 600]),
    'a gentler far side': through([5, 600], [5.6, 900], [7.1, 600]),
    'a gentler near side': through([5, 600], [6.5, 900], [7.1, 600]),
    'a rounded hill': (km) => 600 + 400 * Math.exp(-(((km - 10) / 0.6) ** 2)),
  }),
)('a tunnel under %s is level', (_, eleM) => {
  const [gainM, ...kinds] = over(eleM);
  expect([gainM < 25, kinds]).toEqual([true, ['false-slopes']]);
});

test('the climbs round a tunnel keep their gain', () => {
  const pass = through([0, 500], [8, 1100], [9, 1600], [10, 1120], [12, 1200], [20, 500]);
  expect(over(pass)[0]).toBeGreaterThan(690);
  expect(over(pass)[0]).toBeLessThanOrEqual(700);
});

test('a real wall that leads on to a bridge keeps its gain', () => {
  const road = through([5, 500], [5.4, 600], [5.5, 600], [5.7, 500], [5.9, 600]);
  const { course, gainM } = cleaned(ride({ eleM: road }));
  const atTop = course.pieces[0].find(({ km }) => km >= 5.5);
  expect([course.pieces.length, Math.round(gainM), atTop.eleM]).toEqual([1, 100, 600]);
});

test('the hills between two resets of an altimeter keep their gain', () => {
  const hill = through([6, 600], [9, 800], [12, 600]);
  const [gainM] = over((km) => hill(km) + (km > 5 && km < 13 ? 100 : 0));
  expect(gainM).toBeGreaterThan(195);
  expect(gainM).toBeLessThanOrEqual(200);
});

test('an altimeter that is reset, or a lift, adds no gain and moves neither side', () => {
  const reset = (byM) => cleaned(ride({ eleM: (km) => (km < 10 ? 600 : 600 + byM) }));
  expect(reset(59).kinds).toEqual([]);
  const { km, gainM, course, kinds } = reset(300);
  expect([km, gainM, kinds]).toEqual([20, 0, ['false-slopes']]);
  expect(course.pieces.map((piece) => [piece[0].eleM, piece.at(-1).eleM])).toEqual([
    [600, 600],
    [900, 900],
  ]);
});

test('an altimeter’s first readings give way to where it settles', () => {
  const { course } = cleaned(ride({ eleM: (km) => (km < 0.12 ? -500 : 900) }));
  expect([course.pieces.length, course.pieces[0][0].eleM]).toEqual([1, 900]);
});

test('a stray fix’s height goes with it', () => {
  const points = ride();
  const stray = { ...moved(points[50], 40, 90), eleM: 2500 };
  expect(cleaned(points.toSpliced(51, 0, stray))).toMatchObject({
    gainM: 0,
    kinds: ['stray-points'],
  });
});
