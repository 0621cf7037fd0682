import { Figures } from '@cwg/advice';
import { DEFAULT_PREFERENCES } from '@cwg/contracts';
import { openingForm } from '@/features/forecast/application/planning/opening-form';
import { changedForm, fromOtherEnd } from '@/features/forecast/application/planning/plan-form';
import { planRide } from '@/features/forecast/application/planning/ride-plan';
import { zoneLabel } from '@/localization/dates';

const timeZone = 'Europe/Zurich';
const figuresIn = (units) => new Figures({ units, clock24: true, utcOffsetMin: () => 60 });
const figures = figuresIn('metric');
/** In January 2027, whose 4th is a Monday. */
const at = (date, time) =>
  new Date(`2027-01-${String(date).padStart(2, '0')}T${time}+01:00`).toISOString();
const opening = (now, earlier = [], origin = {}) =>
  openingForm({ timeZone, earlier, figures, now: Date.parse(now), ...origin });

describe('a plan', () => {
  const now = at(6, '23:50');
  const route = { id: 'r', timeZone, distanceKm: 50, hillFactor: { forward: 1.4, reverse: 1 } };
  const plan = (form, more = {}) =>
    planRide(
      { ...opening(now), ...form },
      { route, preferences: DEFAULT_PREFERENCES, figures, now: Date.parse(now), ...more },
    );

  test('follows the effort, offers time for hills, and sends only a chosen duration', () => {
    expect(plan({})).toMatchObject({
      flatMin: 120,
      hillyMin: 168,
      request: { startAt: at(7, '00:00'), durationMin: undefined },
    });
    expect(plan({ effort: 'easy', direction: 'reverse' })).toMatchObject({
      flatMin: 150,
      hillyMin: null,
    });
    expect(plan({ duration: { hours: '3', minutes: '' } }).request.durationMin).toBe(180);
  });

  test('refuses a duration that nobody rides', () => {
    const problem = (minutes) => plan({ duration: { hours: '0', minutes } }).problems.duration;
    expect(problem('37')).toBeNull();
    expect(problem('36')).toMatch(/Allow at least 37 minutes/);
    for (const text of ['0', '40.5', '-40', '4e1']) expect(problem(text)).toMatch(/whole hours/);
  });

  test('keeps the start and the ride home within 7 days', () => {
    const tooFar = 'Forecast available up to 7 days ahead';
    expect(plan({ day: '2027-01-13', time: '23:50' }).request).not.toBeNull();
    expect(plan({ day: '2027-01-13', time: '23:51' })).toMatchObject({
      problems: { start: tooFar },
      request: null,
    });
    const backAt = (time) => plan({ day: '2027-01-13', time: '08:00', backAt: time });
    expect(backAt('23:50').request).not.toBeNull();
    expect(backAt('23:51')).toMatchObject({ problems: { rideHome: tooFar }, request: null });
  });

  test('lets the ride home start once the climbs and the stops are over, or the next morning', () => {
    const backAt = (time) =>
      plan({ time: '08:00', stops: [{ at: '20', minutes: '12' }], backAt: time });
    expect(backAt('11:00').request.returnAt).toBe(at(7, '11:00'));
    expect(backAt('10:59').problems.rideHome).toMatch(/before you arrive, at about 11:00/);
    expect(backAt('06:00').request.returnAt).toBe(at(8, '06:00'));
    expect(backAt('').problems.rideHome).toBe('Pick a time.');
  });

  test('reads a stop in the rider’s unit, with either decimal mark', () => {
    const stop = (text, more = {}) => plan({ stops: [{ at: text, minutes: '30' }] }, more);
    expect(stop('12,5').request.stops).toEqual([{ km: 12.5, minutes: 30 }]);
    expect(stop('10', { figures: figuresIn('imperial') }).request.stops[0].km).toBeCloseTo(16.09);
    expect(stop('49.9').request).not.toBeNull();
    for (const text of ['50', '0', '', 'café', '.']) expect(stop(text).request).toBeNull();
  });

  test('is on the route’s clock across a change to summer time', () => {
    const spring = { day: '2027-03-27', time: '20:00', backAt: '08:00' };
    expect(plan(spring, { now: Date.parse('2027-03-27') }).request).toMatchObject({
      startAt: '2027-03-27T19:00:00.000Z',
      returnAt: '2027-03-28T06:00:00.000Z',
    });
  });
});

test('a chosen duration goes with the effort, the direction or the starting point', () => {
  const form = { ...opening(at(6, '08:00')), duration: { hours: '3', minutes: '0' } };
  const kept = (patch) => changedForm(form, patch).duration !== null;
  const others = [{ effort: 'hard' }, { direction: 'reverse' }, { joining: { km: 12 } }];
  const same = [{ effort: 'moderate' }, { time: '10:00' }, { joining: { km: 12, far: true } }];
  expect(others.filter(kept)).toEqual([]);
  expect(same.filter(kept)).toEqual(same);
});

test('turning a ride round leaves its stops where they are', () => {
  const stops = ['10', '', '70'].map((text) => ({ at: text, minutes: '5' }));
  expect(fromOtherEnd(stops, 50, figures).map((stop) => stop.at)).toEqual(['40', '', '70']);
});

describe('Plan ride opens', () => {
  const ride = (startAt, more = {}) => ({
    id: startAt,
    routeId: 'r',
    startAt,
    effort: 'easy',
    direction: 'forward',
    durationMin: 50,
    durationIsDefault: true,
    ...more,
  });
  const commute = (date) => ride(at(date, '07:45'), { rideHome: { startAt: at(date, '17:30') } });

  test('with the last plan, today while its time has not passed', () => {
    const remembered = { time: '07:45', effort: 'easy', backAt: '17:30', duration: null };
    expect(opening(at(5, '08:00'), [commute(4)])).toMatchObject({
      ...remembered,
      day: '2027-01-05',
    });
    expect(opening(at(5, '08:01'), [commute(4)]).day).toBe('2027-01-06');
  });

  test('on the day of a plan that is still to come', () => {
    expect(opening(at(4, '06:00'), [commute(7)]).day).toBe('2027-01-07');
  });

  test('on the weekday of a club run, but not of a route that is ridden any day', () => {
    const next = (...dates) => opening(at(13, '20:00'), dates.map(commute)).day;
    expect(next(9)).toBe('2027-01-16');
    expect(next(12, 5)).toBe('2027-01-19');
    expect(next(8)).toBe('2027-01-14');
    expect(next(9, 8)).toBe('2027-01-14');
  });

  test('on a day whose ride home is within reach too', () => {
    expect(opening(at(9, '12:00'), [commute(9)]).day).toBe('2027-01-10');
  });

  test('with the morning’s plan after an update of the ride home', () => {
    const update = ride(at(4, '17:30'), { direction: 'reverse' });
    expect(opening(at(5, '07:00'), [update, commute(4)]).time).toBe('07:45');
    expect(opening(at(5, '07:00'), [update]).time).toBe('17:30');
  });

  test('with the forecast to plan again, at a better start if one is given', () => {
    const stops = [{ km: 12.5, minutes: 20 }];
    const hard = ride(at(9, '09:00'), { effort: 'hard', stops, durationIsDefault: false });
    const origin = { from: hard.id, at: at(9, '11:00') };
    expect(opening(at(5, '07:00'), [commute(6), hard], origin)).toMatchObject({
      day: '2027-01-09',
      time: '11:00',
      effort: 'hard',
      duration: { hours: '0', minutes: '50' },
      stops: [{ at: '12.5', minutes: '20' }],
    });
    expect(opening(at(5, '07:00'), [{ ...hard, joinKm: 30 }])).toMatchObject({
      duration: null,
      stops: [],
    });
  });
});

test('a zone is named by its city, at sea by its offset, and not at all if it is the phone’s', () => {
  const now = at(6, '12:00');
  expect(zoneLabel('Australia/Lord_Howe', now)).toBe('Lord Howe time');
  expect(zoneLabel('Etc/GMT+12', now)).toBe('UTC-12:00');
  for (const zone of [
    Intl.DateTimeFormat().resolvedOptions().timeZone,
    'Mars/Olympus',
    undefined,
  ]) {
    expect(zoneLabel(zone, now)).toBeUndefined();
  }
});
