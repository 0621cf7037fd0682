import { describe, expect, test } from 'vitest';
import { originHazards } from '../src';
import { realFeelC } from '../src/readings/real-feel';
import { rideAdvice, START } from './support';

/** A ride whose effective temperature is exactly this all the way. */
function at(effectiveC) {
  for (const comfortOffsetC of [0, 3, -3, 1, -1]) {
    for (let tenths = -200; tenths < 300; tenths++) {
      const feels = Math.round(realFeelC(tenths / 10, 20) * 10);
      if (feels + comfortOffsetC * 10 !== Math.round(effectiveC * 10)) continue;
      const advice = rideAdvice({ tempC: tenths / 10, effort: 'easy', rider: { comfortOffsetC } });
      expect(advice.start.effectiveC).toBeCloseTo(effectiveC, 6);
      return advice;
    }
  }
  throw new Error(`No weather gives ${effectiveC}`);
}

describe('clothing', () => {
  test.each([
    ['base-layer', 12],
    ['tights', 10],
    ['long-sleeve-jersey', 10],
    ['knee-warmers', 13],
    ['jacket', 5],
    ['vest', 12],
    ['full-gloves', 8],
    ['arm-warmers', 16],
    ['cap', 3],
    ['overshoes', 5],
    ['neck-warmer', 0],
  ])('%s below %d and not at it', (item, limit) => {
    expect(at(limit - 0.1).all).toContain(item);
    expect(at(limit).all).not.toContain(item);
  });

  test.each([
    ['shorts', 10],
    ['jersey', 10],
    ['knee-warmers', 10],
    ['arm-warmers', 10],
    ['vest', 5],
  ])('%s from %d and not below', (item, limit) => {
    expect(at(limit).core).toContain(item);
    expect(at(limit - 0.1).all).not.toContain(item);
  });

  test('gloves and jacket should be insulated below 0', () => {
    expect(at(-0.1).item('jacket').note).toMatch(/insulated/);
    expect(at(-0.1).item('full-gloves').note).toMatch(/insulated/);
    expect(at(0).item('jacket').note).toBeUndefined();
  });

  test('the comfort offset and the rider’s own speed move the effective temperature', () => {
    const effectiveFor = (rider) => rideAdvice({ tempC: 15, rider }).start.effectiveC;
    expect([-3, 3].map((comfortOffsetC) => effectiveFor({ comfortOffsetC }))).toEqual([13, 19]);
    expect(effectiveFor({ speedModerateKmh: 35 })).toBe(15);
  });

  test('the rules read the rounded value', () => {
    expect(rideAdvice({ tempC: 14.96 }).all).not.toContain('arm-warmers');
    expect(rideAdvice({ tempC: 14.94 }).all).toContain('arm-warmers');
  });
});

describe('rain', () => {
  test.each([
    [19, 5, ''],
    [20, 0, 'core packable-vest'],
    [39, 2.49, 'core packable-vest'],
    [39, 2.5, 'extra rain-jacket, core packable-vest'],
    [40, 0.49, 'extra packable-vest'],
    [40, 0.5, 'core rain-jacket'],
  ])('%d %% at %d mm/h gives "%s"', (precipProbPct, precipMmH, expected) => {
    const { items } = rideAdvice({ precipProbPct, precipMmH });
    const rain = items.filter(({ slot }) => slot === 'rain');
    expect(rain.map(({ basis, item }) => `${basis} ${item}`).join(', ')).toBe(expected);
  });

  test('chance and intensity must meet at the same reading', () => {
    const advice = rideAdvice({
      precipProbPct: (_, km) => (km < 22 ? 60 : 5),
      precipMmH: (_, km) => (km < 22 ? 0.1 : 2),
    });
    expect(advice.all).not.toContain('rain-jacket');
  });

  test('rain at the start alone counts, and the jacket is worn from there', () => {
    const advice = rideAdvice({ precipProbPct: (_, km) => (km < 1 ? 80 : 0), precipMmH: 1 });
    expect(advice.item('rain-jacket').packOnly).toBe(false);
    expect(advice.changesOf('rain-jacket')).toEqual(['off 09:24']);
  });

  test('a later shower is carried, and put on before it', () => {
    const advice = rideAdvice({
      precipProbPct: (_, km) => (Math.abs(km - 30) < 1 ? 60 : 0),
      precipMmH: 1.2,
    });
    expect(advice.item('rain-jacket')).toMatchObject({
      packOnly: true,
      reason: 'Rain from 10:12: 60 % chance, 1.2 mm/h',
    });
    expect(advice.changesOf('rain-jacket')).toEqual(['on 10:00', 'off 10:24']);
  });

  test('a mere chance keeps the packable vest in a pocket, and a listed shell will do', () => {
    expect(rideAdvice({ precipProbPct: 30 }).pocketed).toEqual(['packable-vest']);
    expect(rideAdvice({ precipProbPct: 30 }).item('packable-vest').note).toBeUndefined();
    const cold = rideAdvice({ precipProbPct: 30, tempC: 3 });
    expect(cold.item('packable-vest').note).toBe('Your jacket will do instead.');
  });

  test('rain in air below 10 °C adds gloves and overshoes', () => {
    const wet = { precipProbPct: 80, precipMmH: 1, effort: 'hard' };
    expect(rideAdvice({ ...wet, tempC: 9.9 }).extras).toEqual(['full-gloves', 'overshoes']);
    expect(rideAdvice({ ...wet, tempC: 10 }).extras).toEqual([]);
  });
});

describe('sun and dark', () => {
  test('UV 6 asks for sunscreen and sunglasses', () => {
    expect(rideAdvice({ uvIndex: 5.5 }).core).toEqual([
      'jersey',
      'shorts',
      'sunglasses',
      'sunscreen',
    ]);
    expect(rideAdvice({ uvIndex: 5.4 }).all).toEqual(['jersey', 'shorts']);
  });

  test('UV 3 for three hours asks for sunscreen', () => {
    expect(rideAdvice({ uvIndex: 3, durationMin: 180 }).extras).toEqual(['sunscreen']);
    expect(rideAdvice({ uvIndex: 3, durationMin: 179 }).extras).toEqual([]);
    expect(rideAdvice({ uvIndex: 2, durationMin: 300 }).extras).toEqual([]);
  });

  // At 47° N, 8° E on this day the sun rises at 03:32 and sets at 19:24 UTC.
  test.each([
    ['18:20', undefined],
    ['18:28', expect.stringMatching(/^The sun sets at 19:2[345], before you finish$/)],
    ['03:28', expect.stringMatching(/^Dark until sunrise at 03:3[123]$/)],
    ['03:36', undefined],
    ['22:00', 'Dark for the whole ride'],
  ])('an hour from %s', (time, reason) => {
    const advice = rideAdvice({ km: 1, durationMin: 60, start: `2027-06-12T${time}:00.000Z` });
    expect(advice.item('lights')?.reason).toEqual(reason);
  });

  test('a night between two readings still asks for lights', () => {
    expect(rideAdvice({ km: 4, durationMin: 24 * 60 }).item('lights').reason).toMatch(
      /until 03:3\d Sun$/,
    );
  });
});

describe('cautions', () => {
  test.each([
    ['ice', { tempC: 3 }, { tempC: 3.1 }],
    ['heat', { tempC: 32 }, { tempC: 31.9 }],
    ['crosswind', { windKmh: 30, windFromDeg: 90 }, { windKmh: 29.9, windFromDeg: 270 }],
    ['crosswind', { windKmh: 60, windFromDeg: 30 }, { windKmh: 60, windFromDeg: 29 }],
    [
      'frostbite',
      { tempC: -16.5, effort: 'hard', rider: { speedHardKmh: 25 } },
      { tempC: -16.3, rider: { comfortOffsetC: -3 } },
    ],
  ])('%s at %j and not at %j', (kind, past, short) => {
    expect(rideAdvice(past).caution(kind)).toBeDefined();
    expect(rideAdvice(short).caution(kind)).toBeUndefined();
  });

  test('ice says for how long, and more strongly when wet', () => {
    const thaw = { tempC: (hours) => 2 + 2 * hours };
    expect(rideAdvice(thaw).caution('ice').message).toMatch(/^Ice is possible until 09:36\./);
    const wet = rideAdvice({ ...thaw, precipProbPct: 60, precipMmH: 0.4 });
    expect(wet.caution('ice').message).toMatch(/^Ice is likely on wet roads/);
  });

  test('a model run over 24 hours old', () => {
    const dayLater = Date.parse(START) + 24 * 3_600_000;
    const origin = { source: 'files', issuedAt: START };
    expect(originHazards(origin, dayLater)).toEqual([]);
    expect(originHazards(origin, dayLater + 1)).toEqual([{ kind: 'old-forecast', ageHours: 24 }]);
  });
});

test('imperial units change every figure in the words', () => {
  const advice = rideAdvice({
    tempC: 2,
    windKmh: 40,
    windFromDeg: 90,
    precipProbPct: 60,
    precipMmH: 2.54,
    rider: { units: 'imperial' },
  });
  expect(advice.item('jacket').reason).toBe('Feels like 26 °F at 9:00 AM');
  expect(advice.item('rain-jacket').reason).toContain('0.1 in/h');
  expect(advice.caution('crosswind').message).toContain('25 mph');
  const words = [...advice.items.map((i) => i.reason), ...advice.cautions.map((c) => c.message)];
  expect(words.join()).not.toMatch(/°C|km|mm/);
});
