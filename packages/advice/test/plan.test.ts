import { describe, expect, test } from 'vitest';
import { DOWNHILL_START, hill, PASS, rideAdvice, through, TWO_PASSES, without } from './support';

const itemsAt = ({ changes }, km, action) =>
  changes.filter((c) => Math.abs(c.km - km) < 0.3 && c.action === action).map(({ item }) => item);
const SPRING = { km: 110, tempC: through([0, 3], [4.5, 18]) };
const THREE_PASSES = hill(
  [0, 400],
  [10, 1100],
  [20, 400],
  [30, 1100],
  [40, 400],
  [50, 1100],
  [60, 400],
  [70, 400],
);

describe('layers come and go', () => {
  test('only when the effective temperature moves by more than 6 °C', () => {
    const rising = (to) => rideAdvice({ km: 100, tempC: through([0, 12], [1, to]) });
    expect([
      rising(18).changes.filter((c) => !c.ifRain),
      rising(18).item('arm-warmers').packOnly,
    ]).toEqual([[], false]);
    expect(rising(18.1).changesOf('arm-warmers')).toEqual(['off 09:36']);
    expect(rising(18.1).item('arm-warmers').packOnly).toBe(true);
  });

  test('and only items whose threshold the ride reaches are packOnly', () => {
    const { items } = rideAdvice({ km: 100, tempC: through([0, 0], [4, 8]) });
    const packed = items.filter(({ packOnly, basis }) => packOnly && basis === 'core');
    expect(packed.map(({ item }) => item)).toEqual(['jacket', 'cap']);
  });

  test('and a lighter one’s reason is from the time when it is worn', () => {
    const front = rideAdvice({ km: 80, tempC: through([0, 14], [1, 14], [2, 4]) });
    const off = front.changes.find(({ item }) => item === 'light-gloves');
    expect(off.action).toBe('off');
    expect(front.item('light-gloves').cause.feel.at).toBe(off.at);
  });

  test('on a cooling evening the warmer things start in a pocket', () => {
    const advice = rideAdvice({ tempC: through([0, 17], [2, 6]) });
    expect(advice.pocketed).toEqual(
      expect.arrayContaining(['jacket', 'leg-warmers', 'full-gloves']),
    );
    expect(advice.stopsKm).toHaveLength(1);
    expect(advice.item('tights').coveredBy).toEqual(['shorts', 'leg-warmers']);
  });
});

describe('1. never cold', () => {
  test('a layer goes on before the segment that needs it', () => {
    const advice = rideAdvice({ km: 100, tempC: (_, km) => (km > 58 ? 10.5 : 22) });
    expect(advice.changesOf('vest')).toEqual(['on 11:12']);
    expect(advice.item('vest').cause.feel.km).toBe(60);
  });

  test('a reading 15 minutes from home still counts', () => {
    const extras = (durationMin) =>
      rideAdvice({ durationMin, tempC: (_, km) => (km > 43 ? 9 : 22) }).extras;
    expect([150, 149].map((minutes) => extras(minutes).includes('headband'))).toEqual([
      true,
      false,
    ]);
  });

  test('the last 15 minutes ask for nothing new, but a core item is still taken', () => {
    const coldFrom = (fromKm) => rideAdvice({ km: 100, tempC: (_, km) => (km > fromKm ? 9 : 22) });
    expect(coldFrom(88).extras).toContain('headband');
    expect(coldFrom(93).extras).not.toContain('headband');
    expect(coldFrom(93).changesOf('vest')).toEqual(['on 12:36']);
  });
});

describe('2. few stops', () => {
  const seesaw = (durationMin) =>
    rideAdvice({ km: 150, durationMin, tempC: (_, km) => ((km + 2) % 60 < 40 ? 34 : 6) });

  test('at most one for every two hours begun', () => {
    expect([120, 121, 360, 361].map((minutes) => seesaw(minutes).stopsKm.length)).toEqual([
      1, 2, 3, 4,
    ]);
  });

  test('none in the first 15 minutes', () => {
    const warmFrom5 = (durationMin) =>
      rideAdvice({ durationMin, tempC: (_, km) => (km < 1 ? 7 : 30) });
    expect([warmFrom5(150).stopsKm, warmFrom5(151).stopsKm]).toEqual([[10], [5]]);
  });

  test('none in the last 15 minutes', () => {
    const hotFrom45 = (durationMin) =>
      rideAdvice({ durationMin, tempC: (_, km) => (km < 43 ? 7 : 35) });
    expect([hotFrom45(150).stopsKm, hotFrom45(151).stopsKm]).toEqual([[], [45]]);
  });

  test('none for overshoes alone, when the jacket is on already for want of a third shell', () => {
    const advice = rideAdvice({
      course: TWO_PASSES,
      tempC: through([0, 10], [1, 11]),
      precipProbPct: 30,
      precipMmH: 3,
    });
    const { km } = advice.changes.find(({ item }) => item === 'overshoes');
    expect(itemsAt(advice, km, 'on')).toEqual(['overshoes', 'full-gloves', 'cap']);
  });

  test('the foot of a descent is worth a stop, but not in the rain', () => {
    const mild = { course: PASS, tempC: through([0, 14], [3, 13]) };
    expect(itemsAt(rideAdvice(mild), 24, 'off')).toContain('vest');
    const wet = { course: PASS, tempC: through([0, 13], [4, 14]), precipProbPct: 80, precipMmH: 1 };
    expect(rideAdvice(wet).stopsKm).toEqual([]);
  });

  test('none where little would be gained', () => {
    expect(rideAdvice({ km: 57, tempC: (_, km) => (km < 48 ? 7 : 11.5) }).stopsKm).toEqual([]);
  });

  test('none for small things, which get a note', () => {
    const advice = rideAdvice({ km: 150, effort: 'hard', tempC: through([0, 14], [2, 30]) });
    expect(advice.stopsKm).toEqual([]);
    expect(advice.item('light-gloves').note).toMatch(
      /^Not worth a stop, but you can do without from/,
    );
  });

  test('a summit is preferred', () => {
    const warming = { tempC: through([0, 9], [4, 19]), elevationM: null, durationMin: 240 };
    expect(rideAdvice({ ...warming, km: 80 }).stopsKm).toEqual([25, 50]);
    const course = hill([0, 400], [25, 400], [30, 560], [80, 560]);
    expect(rideAdvice({ ...warming, course }).stopsKm).toContain(30);
  });
});

describe('3. nobody undresses by the road', () => {
  test('tights, base layer, jersey and socks stay on', () => {
    const advice = rideAdvice({ ...SPRING, rider: without('leg-warmers', 'arm-warmers') });
    const fixed = ['tights', 'base-layer', 'long-sleeve-jersey', 'warm-socks'];
    expect(advice.taken).toEqual(expect.arrayContaining(fixed));
    expect(fixed.flatMap(advice.changesOf)).toEqual([]);
    expect(advice.stopsKm).not.toEqual([]);
  });

  test('overshoes change once at most', () => {
    const advice = rideAdvice({ km: 200, tempC: through([0, 2], [2, 18], [6, 18], [7, 2]) });
    expect(advice.changesOf('jacket')).toHaveLength(2);
    expect(advice.changesOf('overshoes')).toEqual([]);
  });

  test('and never come off in rain', () => {
    const warming = { km: 120, tempC: through([0, 2], [1, 2], [2, 21]), precipMmH: 0.1 };
    expect(rideAdvice(warming).changesOf('overshoes')).toHaveLength(1);
    const wet = rideAdvice({ ...warming, precipProbPct: 50 });
    expect([wet.changesOf('jacket').length, wet.changesOf('overshoes')]).toEqual([1, []]);
  });
});

describe('4. the practical way', () => {
  const from = (lowC, highC, rider = {}) =>
    rideAdvice({ km: 100, effort: 'easy', tempC: through([0, lowC], [3, highC]), rider });

  test('shorts and leg warmers cover tights, down to 0', () => {
    expect(from(4.2, 14).start.effectiveC).toBe(0.1);
    expect(from(4.2, 14).item('tights')).toMatchObject({
      basis: 'core',
      coveredBy: ['shorts', 'leg-warmers'],
    });
    expect(from(4.3, 14).changesOf('tights')).toEqual([]);
    expect(from(4.1, 14).taken).toContain('tights');
    expect(from(4.3, 11).taken).toContain('tights');
  });

  test('leg warmers cover knee warmers', () => {
    const advice = rideAdvice({ course: THREE_PASSES, tempC: 11, elevationM: null });
    expect(advice.item('knee-warmers').coveredBy).toEqual(['leg-warmers']);
  });

  test('a jersey and arm warmers cover long sleeves on a ride that reaches 16', () => {
    expect(from(6, 17.5).item('long-sleeve-jersey').coveredBy).toEqual(['jersey', 'arm-warmers']);
    expect(from(6, 17.4).taken).toContain('long-sleeve-jersey');
  });

  test('a shell covers the base layer on a ride from 5 or more to 20', () => {
    expect(from(8.1, 21.5).item('base-layer').coveredBy).toEqual(['vest']);
    expect(from(8.2, 21.4).taken).toContain('base-layer');
    expect(from(8, 21.5).taken).toContain('base-layer');
  });

  test('a cap that comes along does the headband’s job', () => {
    const { taken } = rideAdvice(SPRING);
    expect(['cap', 'headband'].filter((item) => taken.includes(item))).toEqual(['cap']);
  });

  test('a jacket does the vest’s job until it is 3 °C too warm for it', () => {
    const hasVest = (highC) => from(0, highC, { speedEasyKmh: 5 }).taken.includes('vest');
    expect([hasVest(8.4), hasVest(8.5)]).toEqual([false, true]);
  });

  test('another shell covers the packable vest', () => {
    const { coveredBy, note } = rideAdvice({ tempC: 9, precipProbPct: 30 }).item('packable-vest');
    expect([coveredBy, note]).toEqual([['vest'], 'Your vest will do instead.']);
  });
});

describe('5. at most two shells', () => {
  const shells = ({ taken }) => taken.filter((item) => /jacket|vest/.test(item));

  test('a jacket, a vest and a rain jacket become two', () => {
    expect(shells(rideAdvice(SPRING))).toEqual(['jacket', 'vest']);
    const showery = { ...SPRING, precipMmH: 1, precipProbPct: (_, km) => (km > 100 ? 80 : 0) };
    expect(shells(rideAdvice(showery))).toEqual(['jacket', 'rain-jacket']);
  });

  test('a note says when one could do both jobs', () => {
    const advice = rideAdvice({ tempC: 4, precipProbPct: 90, precipMmH: 2 });
    expect(advice.item('rain-jacket').note).toContain('can do both jobs');
  });
});

test('6. not cooked: a jacket comes off before it has been on for 45 warm minutes', () => {
  // But for this rule, the one stop would be better spent on the legs and arms later.
  const jacket = (mildC) =>
    rideAdvice({
      tempC: (_, km) => (km < 1 ? 4 : km < 22 ? mildC : 35),
    }).changesOf('jacket');
  expect([jacket(13), jacket(12.9)]).toEqual([['off 09:24'], ['off 10:00']]);
});

describe('7. descents are one instruction', () => {
  const advice = rideAdvice({ course: THREE_PASSES, tempC: 20 });
  const kit = ['vest', 'knee-warmers', 'light-gloves', 'arm-warmers'];

  test('the same things go on at each top and come off at each bottom', () => {
    for (const km of [10, 30, 50]) {
      expect([itemsAt(advice, km, 'on'), itemsAt(advice, km + 10, 'off')]).toEqual([kit, kit]);
    }
    expect(advice.changes.filter(({ forDescent }) => !forDescent)).toEqual([]);
  });

  test('a milder descent gets the same kit', () => {
    const warming = rideAdvice({ course: THREE_PASSES, tempC: through([1, 20], [3, 23]) });
    expect(itemsAt(warming, 50, 'on')).toEqual(kit);
  });

  test('only what fits in a pocket moves, and a short drop leaves the legs alone', () => {
    const cold = rideAdvice({
      course: THREE_PASSES,
      tempC: 12.5,
      elevationM: null,
      effort: 'hard',
    });
    expect(cold.all.filter((item) => /tights|base|long-sleeve/.test(item))).toEqual([]);
    expect(cold.pocketed).toContain('leg-warmers');
    const drop = (km) =>
      rideAdvice({
        course: hill([0, 400], [10, 800], [10 + km, 400], [30, 400]),
        tempC: 16,
        elevationM: null,
      });
    expect([drop(5.2), drop(4.8)].map(({ all }) => all.includes('knee-warmers'))).toEqual([
      true,
      false,
    ]);
  });

  test('a short drop still covers the trunk, arms and hands', () => {
    const course = hill([0, 400], [10, 800], [14, 400], [30, 400]);
    const { pocketed } = rideAdvice({ course, tempC: 16, elevationM: null });
    expect(pocketed).toEqual(['arm-warmers', 'light-gloves', 'vest']);
  });

  test('one within 5 minutes of the start is dressed for at the door', () => {
    const topAt = (km) =>
      rideAdvice({
        course: hill([0, 900], [km, 900], [km + 6, 400], [30, 400]),
        tempC: 19,
        elevationM: null,
      }).pocketed;
    expect([topAt(1.7), topAt(2.1)]).toEqual([[], ['arm-warmers']]);
  });

  test('nothing comes off on the way down, however warm it gets', () => {
    const { changes } = rideAdvice({ course: DOWNHILL_START, tempC: through([0, 10], [1, 24]) });
    expect(changes[0]).toMatchObject({ item: 'jacket', action: 'off', landmark: 'bottom' });
  });

  test('a core jacket that the ride clock has no use for waits for the descent', () => {
    const { core, changes } = rideAdvice({ course: PASS, tempC: through([0, 9], [2, 19]) });
    expect(core).toContain('jacket');
    expect(changes.filter(({ item }) => item === 'jacket')).toMatchObject([
      { action: 'on', landmark: 'top', forDescent: true },
      { action: 'off', landmark: 'bottom', forDescent: true },
    ]);
  });

  test('rain on a descent gets its jacket at the top, and keeps it to the bottom', () => {
    const course = hill([0, 400], [12, 1300], [27, 400], [60, 400]);
    const wet = rideAdvice({
      course,
      precipMmH: 2,
      precipProbPct: (_, km) => (Math.abs(km - 20) < 1 ? 90 : 0),
    });
    expect(
      [itemsAt(wet, 12, 'on'), itemsAt(wet, 27, 'off')].map((items) =>
        items.includes('rain-jacket'),
      ),
    ).toEqual([true, true]);
  });

  test('a shower that ends at a summit leaves the jacket on for the way down', () => {
    const course = hill([0, 400], [13, 1300], [27, 400], [60, 400]);
    const wet = rideAdvice({ course, precipMmH: 2, precipProbPct: (_, km) => (km < 11 ? 90 : 0) });
    expect(itemsAt(wet, 27, 'off')).toContain('rain-jacket');
  });
});

test('8. more than four garments off the body asks for a bag', () => {
  const four = rideAdvice({ course: THREE_PASSES, tempC: 20 });
  const withLights = rideAdvice({ course: THREE_PASSES, backAt: '2027-06-12T20:00:00.000Z' });
  expect([withLights.pocketed.length, withLights.takeBag]).toEqual([5, undefined]);
  const five = rideAdvice({ course: THREE_PASSES, tempC: 20, precipProbPct: 30, precipMmH: 3 });
  expect([four.pocketed.length, four.takeBag]).toEqual([4, undefined]);
  expect([five.pocketed.length, five.takeBag]).toEqual([5, true]);
});
