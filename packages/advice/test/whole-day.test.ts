import { describe, expect, test } from 'vitest';
import { betterStart, betterStartInWords, Figures, hoursRidden } from '../src';
import { hill, rideAdvice, through, without } from './support';

const at = (time) => `2027-06-12T${time}:00.000Z`;
const clock = (instant) => instant.slice(11, 16);

describe('a planned stop', () => {
  test('shifts every later time, and leaves the riding time', () => {
    const advice = rideAdvice({
      km: 20,
      pauses: [
        { km: 12, minutes: 15 },
        { km: 5, minutes: 30 },
      ],
    });
    expect(advice.segments.map(({ etaAt }) => clock(etaAt))).toEqual([
      '09:12',
      '09:54',
      '10:21',
      '10:33',
    ]);
    expect([advice.ride.legs[0].durationMin, clock(advice.finishAt)]).toEqual([48, '10:33']);
  });

  test('sees the rain end, at the time when the jacket comes off', () => {
    const shower = { precipProbPct: through([0, 80], [1, 0]), precipMmH: 1 };
    const advice = rideAdvice({ km: 20, ...shower, pauses: [{ km: 10, minutes: 30 }] });
    expect(advice.changesOf('rain-jacket')).toEqual(['off 09:54']);
    expect(advice.item('rain-jacket').reason).toMatch(/^Rain from 09:00 to 09:54/);
  });

  test('gathers the changes, and does not count as a stop', () => {
    const warming = { km: 80, tempC: through([0, 9], [4, 20]) };
    expect(rideAdvice(warming).stopsKm).not.toEqual([]);
    const cafe = rideAdvice({ ...warming, pauses: [{ km: 33, minutes: 15 }] });
    expect(cafe.stopsKm).toEqual([]);
    expect(
      new Set(cafe.changes.map(({ km, landmark, at: time }) => `${landmark} ${km} ${clock(time)}`)),
    ).toEqual(new Set(['pause 33 10:34']));
  });

  test('of 20 minutes or more has the rider set off cold', () => {
    const after = (minutes) => rideAdvice({ tempC: 17, pauses: [{ km: 22, minutes }] });
    expect(after(19).all).toEqual(['jersey', 'shorts']);
    expect(after(20).item('arm-warmers').reason).toBe(
      'Bare arms would feel 15 °C setting off again at 10:12',
    );
    const bonuses = after(20)
      .read()[0]
      .readings.filter(({ km }) => km >= 22 && km <= 30);
    expect(bonuses.map(({ km, motion }) => [km, motion.effortBonusC])).toEqual([
      [22, 3],
      [22, 0],
      [25, 0],
      [30, 3],
    ]);
  });

  test('takes the effort from exactly the first 10 minutes', () => {
    const bonusAt25 = (km) =>
      rideAdvice({ durationMin: 200, pauses: [{ km, minutes: 20 }] })
        .read()[0]
        .readings.find((reading) => reading.km === 25).motion.effortBonusC;
    expect([bonusAt25(22.55), bonusAt25(22.5)]).toEqual([0, 3]);
  });

  test('is read at its own height, with the weather of the nearer segment end', () => {
    const { readings } = rideAdvice({
      course: hill([0, 400], [20, 1400]),
      tempC: (_, km) => (km < 12 ? 20 : 10),
      pauses: [14, 12].map((km) => ({ km, minutes: 5 })),
    }).read()[0];
    const airAt = (km) => readings.find((reading) => reading.km === km).tempC;
    expect(airAt(12)).toBe(16.1);
    expect(airAt(14)).toBeCloseTo(5.45, 0);
  });

  test.each([43, 47])(
    'near home, at km %d, takes nothing off that the cold still asks for',
    (km) => {
      const advice = rideAdvice({ tempC: through([0, 10], [1, 1]), pauses: [{ km, minutes: 30 }] });
      expect(advice.taken).toEqual(expect.arrayContaining(['base-layer', 'cap', 'neck-warmer']));
      expect(advice.changes.filter((c) => c.km === km && c.action === 'off')).toEqual([]);
    },
  );

  test('is not worth carrying a jacket or leg cover for', () => {
    const cafe = { effort: 'hard', pauses: [{ km: 22, minutes: 30 }] };
    expect(rideAdvice({ ...cafe, tempC: 14 }).pocketed).toEqual(['arm-warmers', 'vest']);
    expect(rideAdvice({ ...cafe, tempC: 8 }).changes).toEqual([]);
  });

  test('sets off in a jacket that has come along anyway', () => {
    const advice = rideAdvice({
      km: 100,
      effort: 'hard',
      tempC: (_, km) => (km < 12 ? 2 : km < 52 ? 8.5 : 16),
      pauses: [{ km: 22, minutes: 30 }],
    });
    expect(advice.changes.find(({ item }) => item === 'jacket').km).toBeGreaterThan(22);
  });

  test('leaves a wet road if it rains meanwhile', () => {
    const lunch = (precipMmH) =>
      rideAdvice({
        tempC: 11,
        pauses: [{ km: 25, minutes: 120 }],
        precipMmH,
        precipProbPct: (hours) => (hours === 2 ? 100 : 0),
      });
    expect(lunch(0.5).item('overshoes').cause.kind).toBe('wet-road');
    expect(lunch(0.5).changesOf('overshoes')).toEqual(['on 12:00']);
    expect(lunch(0.49).all).not.toContain('overshoes');
  });

  test('leaves ice if it freezes meanwhile, and only from then on', () => {
    const advice = rideAdvice({
      tempC: (hours) => (hours === 4 ? -1 : 4),
      precipProbPct: (hours) => (hours === 2 ? 100 : 0),
      precipMmH: 1,
      pauses: [{ km: 25, minutes: 300 }],
    });
    expect(advice.caution('ice').message).toMatch(/^Black ice is likely from 15:00,/);
  });

  test('does not count rain from before the rider got there', () => {
    const advice = rideAdvice({
      km: 10,
      tempC: through([0, 12], [1, 11]),
      pauses: [{ km: 2, minutes: 5 }],
      precipMmH: 3,
      precipProbPct: (hours) => (hours < 0 ? 100 : 0),
    });
    expect(advice.all).not.toContain('overshoes');
  });

  test('is no time in the dark', () => {
    const lights = rideAdvice({ start: at('18:45'), pauses: [{ km: 25, minutes: 600 }] }).item(
      'lights',
    );
    expect([lights.cause.kind, lights.note]).toEqual(['dark', undefined]);
  });

  test('is where a rain jacket changes, if the rain is within 15 minutes of it', () => {
    const changes = (...stopsKm) =>
      rideAdvice({
        precipProbPct: (_, km) => (Math.abs(km - 25) < 1 ? 80 : 0),
        precipMmH: 1,
        pauses: stopsKm.map((km) => ({ km, minutes: 5 })),
      }).changes.map(({ action, km }) => `${action} ${km}`);
    expect(changes(13.75, 36.25)).toEqual(['on 13.75', 'off 36.25']);
    expect(changes(13.7, 36.3)).toEqual(['on 20', 'off 30']);
  });

  test('is somewhere to take off what cannot change by the road', () => {
    const advice = rideAdvice({
      km: 80,
      tempC: through([1, 4], [4, 24]),
      pauses: [{ km: 25, minutes: 180 }],
      rider: without('leg-warmers'),
    });
    expect(['tights', 'base-layer', 'shorts'].flatMap(advice.changesOf)).toEqual([
      'off 13:00',
      'off 13:00',
      'on 13:00',
    ]);
    expect(advice.takeBag).toBe(true);
  });

  test('must last 20 minutes for that', () => {
    const baseLayer = (minutes) =>
      rideAdvice({ tempC: (_, km) => (km < 12 ? 3 : 24), pauses: [{ km: 25, minutes }] }).changesOf(
        'base-layer',
      );
    expect([baseLayer(19), baseLayer(20)]).toEqual([[], ['off 10:20']]);
  });

  test('through the whole night needs no lights', () => {
    const night = { start: at('18:00'), pauses: [{ km: 25, minutes: 600 }] };
    expect(rideAdvice(night).all).not.toContain('lights');
    expect(rideAdvice({ ...night, pauses: [] }).all).toContain('lights');
  });
});

describe('the ride home', () => {
  const commute = {
    km: 16,
    effort: 'easy',
    backAt: at('19:30'),
    tempC: through([0, 20], [8, 20], [10, 11]),
    precipProbPct: (hours) => (hours >= 10 ? 90 : 0),
    precipMmH: 3,
  };

  test('leaves the core list to the ride out, and carries what only it needs', () => {
    const advice = rideAdvice(commute);
    expect(advice.core).toEqual(['jersey', 'shorts']);
    expect(advice.pocketed).toEqual(advice.extras);
    expect(advice.extras).toEqual(
      expect.arrayContaining(['rain-jacket', 'lights', 'leg-warmers', 'arm-warmers']),
    );
    for (const item of advice.extras) {
      expect(advice.item(item)).toMatchObject({ packOnly: true, rideHome: true });
      expect(advice.changesOf(item)).toEqual(['on 19:30']);
    }
  });

  test('needs weather to its end, on the ride clock', () => {
    const { from, to } = hoursRidden(rideAdvice(commute).ride.legs);
    expect([from, to]).toEqual([at('09:00'), at('21:00')].map(Date.parse));
    const uphill = rideAdvice({ course: hill([0, 1400], [10, 400]), backAt: at('17:00') });
    expect(hoursRidden(uphill.ride.legs).to).toBe(Date.parse(at('19:00')));
    expect(uphill.caution('longer-than-planned').rideHome).toBe(true);
  });

  test('goes the other way, and has cautions of its own', () => {
    const { legs, cautions } = rideAdvice({
      ...commute,
      windKmh: (hours) => (hours > 5 ? 45 : 10),
    });
    expect(legs.map(({ start }) => start.headwindKmh)).toEqual([10, -45]);
    expect(cautions).toMatchObject([
      { rideHome: true, message: expect.stringMatching(/^Ride home: Strong wind/) },
    ]);
  });

  test('keeps long sleeves and tights on unless it is warm', () => {
    const evening = (homeC) =>
      rideAdvice({ km: 16, backAt: at('17:00'), tempC: through([1, 0], [7, homeC]) });
    expect(evening(14).changesOf('tights')).toEqual([]);
    expect(evening(14).all).not.toContain('jersey');
    expect(evening(20).changesOf('tights')).toEqual(['off 17:00']);
  });

  test('does not cost a cold soaking its base layer by being warm', () => {
    const morning = (precipProbPct) =>
      rideAdvice({
        km: 25,
        backAt: at('17:00'),
        tempC: through([1, 8], [7, 22]),
        precipProbPct: (hours) => (hours < 3 ? precipProbPct : 0),
        precipMmH: 3,
      });
    expect(morning(90).changesOf('base-layer')).toEqual(['off 17:00']);
    expect(morning(0).covered).toContain('base-layer');
  });

  test('takes longer uphill, at the pace that the rider chose', () => {
    const course = hill([0, 700], [10, 400]);
    const [out, home] = rideAdvice({ course, durationMin: 20, backAt: at('17:00') }).ride.legs;
    expect(home.ridingMin / out.ridingMin).toBeGreaterThan(2);
  });
});

describe('a better start', () => {
  const rainBetween = (from, to) => ({
    km: 25,
    precipMmH: 2,
    precipProbPct: (hours) => (hours >= from && hours <= to ? 100 : 0),
  });

  test('is the nearest that stays dry, later or earlier', () => {
    expect(rideAdvice(rainBetween(-9, 1)).better()).toBe('11:00 rain');
    expect(rideAdvice(rainBetween(1, 9)).better()).toBe('07:45 rain');
  });

  test('may be only a quarter of an hour away', () => {
    expect(rideAdvice({ km: 25, windKmh: through([0, 41], [1, 10]) }).better()).toBe('09:15 wind');
  });

  test('is at most 3 hours away', () => {
    expect(rideAdvice(rainBetween(-9, 2)).better()).toBe('12:00 rain');
    expect(rideAdvice(rainBetween(-9, 3)).better()).toBeUndefined();
  });

  test('is not in the past', () => {
    expect(rideAdvice({ ...rainBetween(1, 9), now: at('07:40') }).better()).toBe('07:45 rain');
    expect(rideAdvice({ ...rainBetween(1, 9), now: at('07:46') }).better()).toBeUndefined();
  });

  test('is neither past the horizon nor past the weather', () => {
    const week = { ...rainBetween(-9, 1), now: '2027-06-05T10:00:00.000Z' };
    expect(rideAdvice(week).better()).toBeUndefined();
    const { ride, drawbacks, forecasts } = rideAdvice(rainBetween(-9, 2));
    expect(betterStart(ride, drawbacks, forecasts[0], Date.parse(at('05:00')))).toBeUndefined();
  });

  test('promises only less rain where a drizzle stays', () => {
    const easing = { km: 25, precipProbPct: 80, precipMmH: (hours) => (hours <= 0 ? 2 : 0.1) };
    expect(rideAdvice(easing).better()).toBe('10:00 rain-gear');
  });

  test('says "dry" only of a ride whose own card will', () => {
    const clearingTo = (pct) =>
      rideAdvice({ km: 25, precipMmH: 2, precipProbPct: (hours) => (hours <= 0 ? 100 : pct) });
    expect([clearingTo(19).better(), clearingTo(20).better()]).toEqual([
      '10:00 rain',
      '10:00 rain-gear',
    ]);
  });

  test('avoids a caution', () => {
    expect(rideAdvice({ km: 25, windKmh: through([0, 50], [2, 10]) }).better()).toBe('09:45 wind');
  });

  test('brings on no darkness, rain or caution of its own', () => {
    const late = { ...rainBetween(-9, 1), start: at('17:00') };
    expect(rideAdvice(late).better()).toBeUndefined();
    expect(
      rideAdvice({ ...rainBetween(-9, 1), windKmh: through([1, 0], [2, 50]) }).better(),
    ).toBeUndefined();
    const windy = { km: 25, windKmh: through([0, 50], [2, 10]) };
    expect(
      rideAdvice({ ...windy, precipProbPct: (hours) => (hours >= 2 ? 100 : 0) }).better(),
    ).toBeUndefined();
  });

  test('is never a time at which the advice is not to ride', () => {
    const blowing = (windKmh) => rideAdvice({ ...rainBetween(-9, 1), windKmh }).better();
    expect([blowing(59), blowing(60)]).toEqual(['11:00 rain', undefined]);
  });

  test('arrives before the ride home leaves', () => {
    expect(rideAdvice({ ...rainBetween(-9, 1), backAt: at('12:00') }).better()).toBe('11:00 rain');
    expect(rideAdvice({ ...rainBetween(-9, 1), backAt: at('11:30') }).better()).toBeUndefined();
  });

  test('promises nothing for the ride home', () => {
    const figures = new Figures({ units: 'metric', clock24: true, utcOffsetMin: () => 0 });
    expect(betterStartInWords(at('11:00'), 'rain', true, figures)).toBe(
      'Leave at 11:00 and you stay dry on the way out',
    );
  });

  test('is not offered where nothing is wrong', () => {
    expect(rideAdvice({ precipProbPct: (hours) => (hours < 1 ? 30 : 0) }).better()).toBeUndefined();
  });
});
