import { Figures } from '@cwg/advice';
import { isUpdateOf, stillToRide } from '@/features/forecast/application/same-ride';
import { whatChanged } from '@/features/forecast/presentation/replan/what-changed';
import { rideAdvice, START } from '../../../packages/advice/test/support';

const BACK = '2027-06-12T16:00:00.000Z';
const figures = new Figures({ units: 'metric', clock24: true, utcOffsetMin: () => 0 });
const minutesAfter = (instant, minutes) => Date.parse(instant) + minutes * 60_000;

function forecastOf(ride, fields = {}) {
  const { legs, items, changes, cautions } = rideAdvice(ride);
  return {
    ...legs[0],
    rideHome: legs[1],
    recommendation: { items, changes, cautions },
    id: '1',
    routeId: 'r',
    createdAt: '2027-06-10T18:00:00.000Z',
    effort: 'moderate',
    direction: ride.direction ?? 'forward',
    durationMin: ride.durationMin ?? 120,
    durationIsDefault: !ride.durationMin,
    preferencesKey: JSON.stringify(ride.rider ?? {}),
    ...fields,
  };
}

describe('Update asks for', () => {
  const stops = [{ km: 20, minutes: 30 }];
  const day = forecastOf({ backAt: BACK }, { stops });

  test('the whole day until the start has passed, at the rider’s present speed', () => {
    expect(stillToRide(day, minutesAfter(START, 15))).toEqual({
      routeId: 'r',
      startAt: START,
      effort: 'moderate',
      direction: 'forward',
      stops,
      returnAt: BACK,
    });
  });

  test('then the ride home alone, and then nothing', () => {
    const home = { routeId: 'r', startAt: BACK, effort: 'moderate', direction: 'reverse' };
    expect(stillToRide(day, minutesAfter(START, 16))).toEqual(home);
    expect(stillToRide(day, minutesAfter(BACK, 15))).toEqual(home);
    expect(stillToRide(day, minutesAfter(BACK, 16))).toBeNull();
  });

  test('a chosen duration again, both ways', () => {
    const slow = forecastOf({ backAt: BACK, durationMin: 170 });
    for (const now of [START, BACK])
      expect(stillToRide(slow, Date.parse(now)).durationMin).toBe(170);
  });
});

test('only a later look at the same plan is an update', () => {
  const first = forecastOf({ backAt: BACK });
  const updates = (fields) => isUpdateOf(first, { ...first, id: '2', ...fields });
  const same = [
    {},
    { durationMin: 110 },
    { startAt: BACK, direction: 'reverse', rideHome: undefined },
  ];
  const others = [
    { id: '1' },
    { routeId: 'other' },
    { startAt: BACK },
    { effort: 'hard' },
    { direction: 'reverse' },
    { joinKm: 3 },
    { rideHome: undefined },
    { stops: [{ km: 1, minutes: 1 }] },
    { durationMin: 110, durationIsDefault: false },
  ];
  expect(same.filter(updates)).toEqual(same);
  expect(others.filter(updates)).toEqual([]);
});

describe('an update says', () => {
  const said = (before, after, fields = {}) =>
    whatChanged(forecastOf(before, fields), forecastOf(after), Date.parse(START), figures);
  const rain = { precipProbPct: 90, precipMmH: 1 };

  test.each([
    [{}, {}, 'Nothing has changed in what to wear since Thursday.'],
    [{ tempC: 24 }, { tempC: 25 }, 'Nothing has changed in what to wear since Thursday.'],
    [{ tempC: 23 }, { tempC: 25 }, 'Warmer than on Thursday: the same clothes will do.'],
    [
      { tempC: 9 },
      { tempC: 7 },
      'Colder than on Thursday: add full gloves; no need for light gloves.',
    ],
    [{ tempC: 15.2 }, { tempC: 14.8 }, /^Since Thursday: add .*arm warmers/],
    [{}, { tempC: 18, ...rain }, /^Colder and wetter than on Thursday: add .*rain jacket/],
    [rain, {}, /^Drier than on Thursday: no need for .*rain jacket/],
    [{ tempC: 3 }, { tempC: 1 }, /switch to winter jacket/],
    [{ tempC: 1 }, { tempC: 3 }, /ordinary jacket.* will do/],
    [{ ...rain, precipProbPct: (hours) => 45 * hours }, rain, /start with .*rain jacket.* on/],
    [rain, { ...rain, precipProbPct: (hours) => 45 * hours }, /pocket .*rain jacket/],
    [
      { tempC: 16 },
      { tempC: 16, rider: { comfortOffsetC: -3 } },
      /^With your new preferences: add .*arm warmers/,
    ],
    [{}, { gustKmh: 80 }, 'Since Thursday: the same clothes will do. There is a new caution.'],
  ])('what changed: %j to %j', (before, after, sentence) => {
    expect(said(before, after)).toMatch(sentence);
  });

  test('to a rider who is out, only what they did not bring', () => {
    const day = { backAt: BACK, tempC: (hours) => (hours < 4 ? 14 : 20) };
    const home = (weather) => ({ start: BACK, direction: 'reverse', ...weather });
    expect(said(day, home({}))).toMatch(/^Nothing has changed/);
    expect(said(day, home({ tempC: 14 }))).toBe(
      'Colder than on Thursday: the same clothes will do.',
    );
    expect(said(day, home(rain))).toMatch(/^Wetter .*: add .*rain jacket.* if you can/);
  });

  test.each([
    ['2027-06-12T06:10:00Z', '06:10'],
    ['2027-06-11T23:59:00Z', 'yesterday'],
    ['2027-06-06T12:00:00Z', 'Sunday'],
    ['2027-06-05T12:00:00Z', '5 June'],
  ])('when the forecast of %s was made', (createdAt, when) => {
    expect(said({}, {}, { createdAt })).toContain(`since ${when}.`);
  });
});
