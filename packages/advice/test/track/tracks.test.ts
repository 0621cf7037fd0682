import { describe, expect, test } from 'vitest';
import {
  cleaned,
  fileOf,
  HOME,
  HOUR_MS,
  later,
  loop,
  moved,
  outcomeOf,
  ride,
  untimed,
} from './rides';

const named = (name, points) => ({ name, segments: [points] });
const kmAndKinds = (...lines) => {
  const { km, kinds } = cleaned(...lines);
  return [Math.round(km), ...kinds];
};
const plan = untimed(ride({ km: 30, stepKm: 0.5 }));
const circuit = untimed(loop());

describe('repeats', () => {
  test('a plan’s copy counts once, as a track or a segment, and so does a loop’s', () => {
    expect(kmAndKinds(plan, plan, plan)).toEqual([30, 'repeats']);
    expect(kmAndKinds({ segments: [plan, plan] })).toEqual([30, 'repeats']);
    expect(kmAndKinds(circuit, circuit)).toEqual([10, 'repeats']);
  });

  test('segments that each start again count once, with no times too', () => {
    const segments = [plan.slice(0, 11), plan.slice(0, 31), plan];
    expect(kmAndKinds({ segments })).toEqual([30, 'repeats']);
  });

  test('a road ridden there, back and there again counts each time', () => {
    const legs = [plan, plan.toReversed(), plan];
    expect([kmAndKinds(...legs), kmAndKinds({ segments: legs })]).toEqual([[90], [90]]);
  });

  test('one climb recorded three times in an outing counts each time', () => {
    const climbs = [0, 1, 2].map((hours) => later(ride({ km: 4 }), hours * HOUR_MS));
    expect([kmAndKinds(...climbs), kmAndKinds({ segments: climbs })]).toEqual([[12], [12]]);
  });

  test('planned laps that all have one time count each time', () => {
    const lap = circuit.map((point) => ({ ...point, time: 5000 }));
    expect(kmAndKinds([...lap, ...lap.with(0, { ...lap[0], time: 0 })])).toEqual([20]);
  });
});

describe('options', () => {
  const loops = [30, 60, 100].map((km) => named(`${km} km`, untimed(loop({ km, stepKm: 0.25 }))));

  test('loops from one start are offered, and the first is taken', () => {
    const { km, name, choice, notices } = cleaned(...loops);
    expect([Math.round(km), name, choice.chosen]).toEqual([30, '30 km', 1]);
    expect(choice.options.map((o) => [o.track, o.name, Math.round(o.distanceKm)])).toEqual([
      [1, '30 km', 30],
      [2, '60 km', 60],
      [3, '100 km', 100],
    ]);
    expect(notices[0].message).toContain('track 1 of the file’s 3');
  });

  test('another is taken by its number, with only its own points and faults', () => {
    const faulty = named('Faulty', [...plan, { ...plan[0], lat: 0, lon: 0 }]);
    const file = () => fileOf(faulty, loops[1]);
    expect(outcomeOf(file()).kinds).toEqual(['other-tracks', 'no-fix']);
    const second = outcomeOf(file(), 2);
    expect([second.name, second.kinds, second.taken.size]).toEqual([
      '60 km',
      ['other-tracks'],
      241,
    ]);
    expect(() => outcomeOf(file(), 3)).toThrow('has 2 tracks, so there is no track 3');
  });

  test('track 1 of a file with one is the file', () => {
    expect(outcomeOf(fileOf(plan), 1).kinds).toEqual([]);
    expect(() => outcomeOf(fileOf(plan), 2)).toThrow('only one track');
  });

  test('starts are one within 500 m', () => {
    const startingOff = (km) => untimed(ride({ from: moved(HOME, km, 90), heading: 90 }));
    expect(kmAndKinds(plan, startingOff(0.45))).toEqual([30, 'other-tracks']);
    expect(kmAndKinds(plan, startingOff(0.55))).toEqual([50]);
  });

  test('plans that share their first kilometres and times are still options', () => {
    const turning = (at) => ride({ heading: (km) => (km > at ? 90 : 0) });
    expect(outcomeOf(fileOf(turning(5), turning(10)), 2).km).toBe(20);
    expect(kmAndKinds(turning(5), turning(10))).toEqual([20, 'other-tracks']);
  });

  test('loops recorded up to three hours apart are one outing, and else options', () => {
    const first = loop();
    const after = (hours) => loop({ km: 20, startAt: first.at(-1).time + hours * HOUR_MS });
    expect(kmAndKinds(first, after(2.9))).toEqual([30]);
    expect(kmAndKinds(first, after(3.1))).toEqual([10, 'other-tracks']);
  });

  test('segments are options only where they cannot be ridden in a row', () => {
    const east = untimed(ride({ heading: 90 }));
    expect(kmAndKinds({ segments: [plan, east] })).toEqual([30, 'other-tracks']);
    expect(kmAndKinds({ segments: [circuit, east] })).toEqual([30]);
  });

  test('a few steps at the start are no option', () => {
    expect(kmAndKinds(untimed(ride({ km: 0.3, heading: 200 })), plan)).toEqual([30]);
  });
});

describe('stages', () => {
  const thirds = (points) => [0, 1, 2].map((n) => points.slice(20 * n, 20 * n + 21));
  const [one, two, three] = thirds(plan);
  const startOf = ({ course }) => course.pieces[0][0].lat;

  test('are named after the first that is ridden, and joined into one road', () => {
    const outcome = cleaned(named('End', three), named('Start', one), named('Middle', two));
    expect([outcome.name, outcome.course.pieces.length, startOf(outcome)]).toEqual([
      'Start',
      1,
      46,
    ]);
  });

  test('join across a town, and not across more than 500 m', () => {
    const apart = (km) => two.map((point) => moved(point, km, 90));
    expect(cleaned(apart(0.45), one).kinds).toEqual(['stage-order']);
    expect(cleaned(apart(0.55), one).kinds).toEqual([]);
  });

  test('take in a rest day’s loop', () => {
    const restDay = untimed(loop({ from: two[0] }));
    expect(kmAndKinds(three, two, restDay, one)).toEqual([40, 'stage-order']);
  });

  test('of a round trip start where their numbers say', () => {
    const [a, b, c] = thirds(untimed(loop({ km: 30, stepKm: 0.5 })));
    const outcome = cleaned(named('Day 10', c), named('Day 9', b), named('Day 8', a));
    expect([outcome.name, startOf(outcome)]).toEqual(['Day 8', 46]);
  });

  test('follow their times where they do not join', () => {
    const morning = ride({ km: 10 });
    const noon = ride({ from: moved(HOME, 25), startAt: morning.at(-1).time + HOUR_MS });
    const outcome = cleaned(noon, morning);
    expect([outcome.kinds, startOf(outcome)]).toEqual([['stage-order'], 46]);
  });

  test('are segments only where those share a point', () => {
    expect(cleaned({ segments: [two, one] }).kinds).toEqual(['stage-order']);
    expect(cleaned({ segments: [two.map((point) => moved(point, 0.01)), one] }).kinds).toEqual([]);
  });

  test('are not the two halves of a round trip with a ferry', () => {
    const halves = [circuit.slice(0, 90), circuit.slice(110)];
    expect([cleaned(...halves).kinds, cleaned({ segments: halves }).kinds]).toEqual([[], []]);
  });

  test('are not a ride out and a ride back that the times put in order', () => {
    const out = ride({ km: 2 });
    const back = ride({ from: moved(HOME, 40, 180), km: 40, startAt: out.at(-1).time + HOUR_MS });
    expect(cleaned(out, back).kinds).toEqual([]);
  });
});
