import { describe, expect, test } from 'vitest';
import { realFeelC } from '../src/readings/real-feel';
import { courseOf, northbound, rideAdvice, through } from './support';

/** A ride whose real-feel, with the rider's offset, is exactly this all the way. */
function at(effectiveC, effort = 'easy', ride = {}) {
  for (const comfortOffsetC of [0, 3, -3, 1, -1]) {
    for (let tenths = -200; tenths < 300; tenths++) {
      const feels = Math.round(realFeelC(tenths / 10, 20) * 10);
      if (feels + comfortOffsetC * 10 !== Math.round(effectiveC * 10)) continue;
      const advice = rideAdvice({
        ...ride,
        tempC: tenths / 10,
        effort,
        rider: { comfortOffsetC, speedHardKmh: 20 },
      });
      expect(advice.start.feelsLikeC + comfortOffsetC).toBeCloseTo(effectiveC, 6);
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
    ['light-gloves', 13],
    ['warm-socks', 10],
    ['headband', 7],
    ['face-cover', -10],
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

  test.each([
    ['light-gloves', 13],
    ['warm-socks', 10],
    ['headband', 7],
    ['full-gloves', 5],
    ['face-cover', -10],
  ])('effort does not spare the %s below %d', (item, limit) => {
    expect(at(limit - 0.1, 'hard').extras).toContain(item);
    expect(at(limit, 'hard').all).not.toContain(item);
  });

  test('a cap does the headband’s job, and full gloves the light ones’', () => {
    expect(at(2.9).extras).toEqual(['overshoes', 'warm-socks']);
  });

  test('four garments are of winter weight below 0, and deep-winter below −12 without effort', () => {
    const weights = (advice) =>
      advice.items.filter(({ weight }) => weight).map(({ item, weight }) => `${weight} ${item}`);
    const four = (weight) =>
      ['jacket', 'base-layer', 'tights', 'full-gloves'].map((item) => `${weight} ${item}`);
    expect(weights(at(0))).toEqual([]);
    expect(weights(at(-0.1))).toEqual(four('winter'));
    expect(weights(at(-12))).toEqual(four('winter'));
    expect(weights(at(-12.1, 'hard'))).toEqual(four('deep-winter'));
    expect(at(-12.1).item('full-gloves').note).toBe('Lobster gloves or mittens.');
  });

  test.each([
    [8.9, 'tights', undefined],
    [9, 'tights', expect.stringContaining('either tights, or shorts')],
    [11, 'shorts', expect.stringContaining('either these or tights')],
    [11.1, 'shorts', undefined],
  ])('near the line, at %d, %s may have a note', (effectiveC, item, note) => {
    expect(at(effectiveC).item(item).note).toEqual(note);
  });

  test.each(['easy', 'moderate', 'hard'])(
    'from 35 down to −20 °C at %s effort, nothing gets lighter or doubles up',
    (effort) => {
      const LADDERS = [
        ['vest', 'jacket'],
        ['arm-warmers', 'long-sleeve-jersey'],
        ['knee-warmers', 'tights'],
        ['light-gloves', 'full-gloves'],
        ['headband', 'cap'],
        ...['base-layer', 'warm-socks', 'overshoes', 'neck-warmer', 'face-cover'].map((one) => [
          one,
        ]),
      ];
      let before = LADDERS.map(() => -1);
      for (let tempC = 35; tempC >= -20; tempC -= 0.5) {
        const { taken } = rideAdvice({ km: 10, tempC, effort });
        const on = (ladder) => ladder.filter((item) => taken.includes(item));
        expect(LADDERS.map(on).filter((worn) => worn.length > 1)).toEqual([]);
        expect(
          [on(['jersey', 'long-sleeve-jersey']), on(['shorts', 'tights'])].flat(),
        ).toHaveLength(2);
        const rungs = LADDERS.map((ladder) => ladder.indexOf(on(ladder)[0]));
        expect(rungs.filter((rung, index) => rung < before[index])).toEqual([]);
        before = rungs;
      }
      expect(before).toEqual(LADDERS.map((ladder) => ladder.length - 1));
    },
  );

  test('a calm, dry 20 °C is just jersey and shorts', () => {
    const { all, changes, cautions } = rideAdvice({ km: 100 });
    expect([all, changes, cautions]).toEqual([['jersey', 'shorts'], [], []]);
  });

  test('under 20 minutes there is an everyday version', () => {
    const everyday = (ride) => rideAdvice({ km: 5, durationMin: 19, ...ride }).items[0].note;
    expect(everyday({ tempC: 9 })).toBe(
      'A coat, trousers and gloves will do for a ride this short.',
    );
    expect(everyday({ tempC: 9, durationMin: 20 })).toBeUndefined();
    expect(everyday({ tempC: 20 })).toMatch(/^Everyday clothes will do/);
    expect(everyday({ tempC: 16, precipProbPct: 40 })).toMatch(/^A raincoat will do/);
    expect(everyday({ tempC: 9, precipProbPct: (_, km) => (km > 2 ? 40 : 0) })).toMatch(
      /^A raincoat, trousers and gloves/,
    );
    expect(everyday({ tempC: -8 })).not.toMatch(/will do/);
  });

  test.each([
    [16, 'Everyday clothes'],
    [15.9, 'A light jacket'],
    [12, 'A light jacket'],
    [11.9, 'A coat, trousers and gloves'],
    [2, 'A coat, trousers and gloves'],
    [1.9, 'A coat, trousers, gloves and a hat'],
    [-10, 'A coat, trousers, gloves and a hat'],
  ])('at %d the everyday version, said once, is: %s', (feelsC, clothes) => {
    const { items } = at(feelsC, 'easy', { km: 5 });
    expect(items.flatMap(({ note }) => note ?? [])).toEqual([
      `${clothes} will do for a ride this short.`,
    ]);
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

describe('a vest in case', () => {
  const spare = (ride) => rideAdvice({ effort: 'hard', ...ride }).item('packable-vest')?.reason;

  test('over 90 minutes with a real-feel below 12', () => {
    expect(spare({ tempC: 14.4, durationMin: 91 })).toMatch(/^For a puncture or a stop/);
    expect(spare({ tempC: 14.4, durationMin: 90 })).toBeUndefined();
    expect(spare({ tempC: 14.5, durationMin: 91 })).toBeUndefined();
    expect(rideAdvice({ tempC: 14.4, effort: 'hard' }).pocketed).toEqual(['packable-vest']);
  });

  test('above 1,500 m', () => {
    const high = (eleM) => ({ course: courseOf(northbound(20, () => eleM)), elevationM: eleM });
    expect(spare(high(1501))).toMatch(/at 1501 m$/);
    expect(spare(high(1500))).toBeUndefined();
    expect(spare({ ...high(1501), durationMin: 20 })).toMatch(/at 1501 m$/);
    expect(spare({ ...high(1501), durationMin: 19 })).toBeUndefined();
  });

  test('but not beside another shell', () => {
    expect(spare({ tempC: 5, durationMin: 120 })).toBeUndefined();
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
    expect(advice.changesOf('rain-jacket')).toEqual(['off 09:12']);
  });

  test('a later shower is carried, and put on before it', () => {
    const advice = rideAdvice({
      precipProbPct: (_, km) => (Math.abs(km - 30) < 1 ? 60 : 0),
      precipMmH: 1.2,
    });
    expect(advice.item('rain-jacket')).toMatchObject({
      packOnly: true,
      reason: 'Rain from 10:12 to 10:24: 60 % chance, 1.2 mm/h',
    });
    expect(advice.changesOf('rain-jacket')).toEqual(['on 10:00', 'off 10:24']);
  });

  test('a mere chance keeps the packable vest in a pocket, and a listed shell will do', () => {
    expect(rideAdvice({ precipProbPct: 30 }).pocketed).toEqual(['packable-vest']);
    expect(rideAdvice({ precipProbPct: 30 }).item('packable-vest').note).toBeUndefined();
    const cold = rideAdvice({ precipProbPct: 30, tempC: 3 });
    expect(cold.item('packable-vest').note).toBe('Your jacket will do instead.');
  });

  test('a reason names the heaviest rate, the end, and each shower apart', () => {
    const advice = rideAdvice({
      km: 300,
      precipProbPct: (hours) => (hours <= 2 || hours >= 11 ? 90 : 0),
      precipMmH: through([0, 0.6], [1, 25], [2, 1]),
    });
    expect(advice.item('rain-jacket').reason).toBe(
      'Rain from 09:00 to 11:36, and again from 19:36: 90 % chance, up to 25 mm/h at 10:00',
    );
    expect(advice.changesOf('rain-jacket')).toEqual(['off 11:36', 'on 19:24']);
  });

  test('a break of under 30 minutes parts nothing', () => {
    const dryFor = (km) =>
      rideAdvice({ precipProbPct: (_, at) => (at > 12 && at < 13 + km ? 0 : 80), precipMmH: 1 });
    expect([dryFor(10).outlook.showers.length, dryFor(10).changes.length]).toEqual([1, 0]);
    const showersIn = (durationMin) =>
      rideAdvice({
        durationMin,
        precipProbPct: (_, km) => (km > 12 && km < 23 ? 0 : 80),
        precipMmH: 1,
      }).outlook.showers.length;
    expect([showersIn(149), showersIn(150)]).toEqual([1, 2]);
    expect(dryFor(15).outlook.showers).toHaveLength(2);
    expect(dryFor(20).changesOf('rain-jacket')).toEqual(['off 09:36', 'on 10:12']);
  });

  test('in air of 1 °C or less it is snow', () => {
    const reason = (tempC) =>
      rideAdvice({ tempC, precipProbPct: 80, precipMmH: 1 }).item('rain-jacket').reason;
    expect([reason(1), reason(1.1)].map((text) => text.split(' ')[0])).toEqual(['Snow', 'Rain']);
  });

  test('in air of 22 °C or more the jacket is carried', () => {
    const wet = (tempC) => rideAdvice({ tempC, precipProbPct: 80, precipMmH: 1 });
    expect([wet(21.9).pocketed, wet(22).pocketed]).toEqual([[], ['rain-jacket']]);
    expect(wet(22).item('rain-jacket').note).toContain('wetter inside');
  });

  test.each([
    [17.9, 0.4, 150, 'rain-jacket'],
    [18, 0.4, 150, 'packable-vest'],
    [17.9, 0.4, 149, 'packable-vest'],
  ])(
    'drizzle at %d °C, of %d mm/h for %d minutes, asks for the %s',
    (tempC, precipMmH, durationMin, shell) => {
      const advice = rideAdvice({ tempC, precipProbPct: 40, precipMmH, durationMin });
      expect([advice.extras, advice.pocketed]).toEqual([[shell], []]);
    },
  );

  test('rain within 30 minutes after the finish puts a jacket in a pocket', () => {
    const finishing = (durationMin) =>
      rideAdvice({ durationMin, precipMmH: 1, precipProbPct: (hours) => (hours >= 3 ? 80 : 0) });
    expect(finishing(120).pocketed).toEqual(['rain-jacket']);
    expect(finishing(120).item('rain-jacket').reason).toMatch(
      /^Rain from 11:30, just after you finish/,
    );
    expect(finishing(119).all).not.toContain('rain-jacket');
  });
});

describe('wet cold', () => {
  const wetCold = (ride) =>
    rideAdvice({ effort: 'hard', precipProbPct: 80, rider: { comfortOffsetC: 3 }, ...ride })
      .items.filter(({ cause }) => cause.kind.startsWith('wet-'))
      .map(({ item }) => item);

  test('a soaking below 15 °C adds gloves, overshoes and a base layer', () => {
    const soaking = { precipMmH: 1, km: 30, durationMin: 60 };
    expect(wetCold({ ...soaking, tempC: 14.9 })).toEqual([
      'base-layer',
      'overshoes',
      'full-gloves',
    ]);
    expect(wetCold({ ...soaking, tempC: 15 })).toEqual([]);
    expect(wetCold({ ...soaking, tempC: 14.9, precipMmH: 0.99 })).toEqual([]);
  });

  test('any rain gear below 10 °C adds gloves and overshoes', () => {
    const shower = { precipMmH: (hours) => (hours < 0 ? 0 : 0.5), km: 15 };
    expect(wetCold({ ...shower, tempC: 9.9 })).toEqual(['overshoes', 'full-gloves']);
    expect(wetCold({ ...shower, tempC: 10 })).toEqual([]);
  });

  test('they stay on for 30 minutes after the rain', () => {
    const advice = rideAdvice({
      km: 150,
      effort: 'hard',
      tempC: 14,
      precipMmH: 3,
      precipProbPct: (_, km) => (km < 32 ? 80 : 0),
    });
    expect(advice.changesOf('rain-jacket')).toEqual(['off 10:10']);
    expect(advice.changesOf('full-gloves')).toEqual(['off 10:30']);
  });

  test('a wet road goes by the air at the start', () => {
    const ride = { precipProbPct: (hours) => (hours < 0 ? 90 : 0), precipMmH: 2 };
    expect(wetCold({ ...ride, tempC: through([0, 12], [2, 11]) })).toEqual([]);
  });

  test('a soaking of drizzle counts, and drizzle short of one does not', () => {
    const drizzle = { precipMmH: (hours) => (hours < 0 ? 0 : 0.4), tempC: 9.9 };
    expect(wetCold({ ...drizzle, durationMin: 150 })).toHaveLength(3);
    expect(wetCold({ ...drizzle, durationMin: 149 })).toEqual([]);
  });

  test.each([
    [11.9, 1, -2, ['overshoes']],
    [12, 2, -2, []],
    [11.9, 0.98, -2, []],
    [11.9, 1, -4, []],
  ])('a wet road at %d °C, from %d mm around hour %d, gives %j', (tempC, mm, hour, expected) => {
    const precipProbPct = (hours) => (hours < 0 ? 90 : 0);
    expect(
      wetCold({ tempC, precipProbPct, precipMmH: (hours) => (hours === hour ? mm : 0) }),
    ).toEqual(expected);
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

  test('so does UV 6 on the ride home alone', () => {
    const ride = {
      km: 10,
      backAt: '2027-06-12T13:00:00.000Z',
      uvIndex: (hours) => (hours > 3 ? 6 : 1),
    };
    expect(rideAdvice(ride).extras).toEqual(['sunglasses', 'sunscreen']);
  });

  test('UV 3 for three hours asks for sunscreen', () => {
    expect(rideAdvice({ uvIndex: 3, durationMin: 180 }).extras).toEqual(['sunscreen']);
    expect(rideAdvice({ uvIndex: 3, durationMin: 179 }).extras).toEqual([]);
    expect(rideAdvice({ uvIndex: 2, durationMin: 300 }).extras).toEqual([]);
  });

  test('sunscreen is taken along when the sun comes over two hours after the start', () => {
    const noteWithSunFrom = (hour) =>
      rideAdvice({ km: 125, uvIndex: (hours) => 3 + 5 * (hours - hour) }).items.find(
        ({ item }) => item === 'sunscreen',
      ).note;
    expect(noteWithSunFrom(2.2)).toBeUndefined();
    expect(noteWithSunFrom(2.4)).toBe('Take it along, and put it on by 11:12.');
  });

  // At 47° N, 8° E on this day the sun rises at 03:32 and sets at 19:24 UTC.
  test.each([
    ['18:20', undefined],
    ['18:28', expect.stringMatching(/^Dark from 19:2[345] to the finish$/)],
    ['03:28', expect.stringMatching(/^Dark until sunrise at 03:3[123]$/)],
    ['03:36', undefined],
    ['22:00', 'Dark for the whole ride'],
  ])('an hour from %s', (time, reason) => {
    const advice = rideAdvice({ km: 1, durationMin: 60, start: `2027-06-12T${time}:00.000Z` });
    expect(advice.item('lights')?.reason).toEqual(reason);
  });

  test('over an hour of dark asks for something reflective', () => {
    const note = (durationMin) =>
      rideAdvice({ km: 20, durationMin, start: '2027-06-12T22:00:00.000Z' }).item('lights').note;
    expect([note(60), note(61)]).toEqual([undefined, expect.stringContaining('reflective')]);
  });

  test.each([
    [98, 7.9, true],
    [97, 7.9, false],
    [98, 8, false],
  ])('%d %% humidity in %d km/h of wind is mist: %s', (humidityPct, windKmh, isMist) => {
    expect(rideAdvice({ humidityPct, windKmh }).all.includes('lights')).toBe(isMist);
  });

  test('a night between two readings still asks for lights', () => {
    expect(rideAdvice({ km: 4, durationMin: 24 * 60 }).item('lights').reason).toMatch(
      /until 03:3\d Sun$/,
    );
  });
});
