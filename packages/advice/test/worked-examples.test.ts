import { describe, expect, test } from 'vitest';
import { realFeelC } from '../src/readings/real-feel';
import { rideAdvice } from './support';

const WINTER = 'long-sleeve-jersey base-layer tights';

describe('worked examples: steady weather, a straight flat route, a neutral rider', () => {
  test.each([
    [2, 20, 'easy', -4.7, -4.7, `${WINTER} jacket full-gloves cap`],
    [5, 0, 'moderate', 0.5, 3.5, `${WINTER} jacket full-gloves`],
    [5, 0, 'hard', 0.1, 6.1, `${WINTER} vest full-gloves`],
    [10, 0, 'moderate', 6.9, 9.9, `${WINTER} vest`],
    [10, 0, 'hard', 6.6, 12.6, 'jersey shorts knee-warmers arm-warmers'],
    [14, -30, 'easy', 14, 14, 'jersey shorts arm-warmers'],
    [14, 25, 'easy', 10, 10, 'jersey base-layer vest shorts knee-warmers arm-warmers'],
    [15, 0, 'moderate', 13, 16, 'jersey shorts'],
  ])(
    '%d °C, %d km/h of headwind, %s',
    (tempC, headwindKmh, effort, feelsLikeC, effectiveC, core) => {
      const wind = { windKmh: Math.abs(headwindKmh), windFromDeg: headwindKmh < 0 ? 180 : 0 };
      const advice = rideAdvice({ tempC, effort, ...wind });
      for (const reading of [advice.start, ...advice.samples]) {
        expect(reading).toMatchObject({ headwindKmh, feelsLikeC, effectiveC });
      }
      expect(advice.core).toEqual(core.split(' ').sort());
      expect(advice.changes.filter(({ ifRain }) => !ifRain)).toEqual([]);
    },
  );
});

describe("Environment Canada's wind chill chart", () => {
  test.each([
    [5, 5, 4],
    [5, 20, 1],
    [5, 40, -1],
    [0, 10, -3],
    [0, 25, -6],
    [0, 50, -8],
    [-5, 15, -11],
    [-5, 30, -13],
    [-10, 20, -18],
    [-10, 60, -23],
    [-15, 45, -28],
    [-20, 30, -33],
  ])('%d °C at %d km/h feels like %d °C', (air, speed, chill) => {
    expect(Math.round(realFeelC(air, speed))).toBe(chill);
  });
});

test('the formula changes just above 10 °C', () => {
  expect(realFeelC(10, 25)).toBeCloseTo(6.9, 1);
  expect(realFeelC(10.1, 25)).toBeCloseTo(8.1, 5);
});
