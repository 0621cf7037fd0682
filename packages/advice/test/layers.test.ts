import { GARMENTS } from '@cwg/contracts';
import { describe, expect, test } from 'vitest';
import { courseOf, northbound, rideAdvice, through } from './support';

/** Above 10 °C, at an easy 20 km/h with this offset, E is the air temperature less 4.5. */
const withE = (km, ...corners) =>
  rideAdvice({
    km,
    effort: 'easy',
    rider: { comfortOffsetC: -3 },
    tempC: (_, along) => through(...corners)(along) + 4.5,
  });
const without = (...items) => ({ ownedItems: GARMENTS.filter((item) => !items.includes(item)) });

describe('packing', () => {
  test('needs a swing of more than 6 °C', () => {
    expect(withE(60, [0, 11], [30, 17]).items.filter(({ packOnly }) => packOnly)).toEqual([]);
    expect(withE(60, [0, 11], [30, 17]).changes).toEqual([]);
    const packed = withE(60, [0, 11], [30, 17.1]).items.filter(({ packOnly }) => packOnly);
    expect(packed.map(({ item }) => item)).toEqual([
      'vest',
      'base-layer',
      'knee-warmers',
      'arm-warmers',
    ]);
  });

  test('marks only the items whose threshold the ride reaches', () => {
    const advice = withE(100, [0, 6], [40, 12.5]);
    expect(advice.item('vest').packOnly).toBe(true);
    expect(advice.item('long-sleeve-jersey').packOnly).toBe(false);
    expect(withE(100, [0, 5.7], [40, 11.9]).item('vest').packOnly).toBe(false);
  });

  test('on a falling ride the warmer items start in a pocket', () => {
    const advice = withE(100, [0, 20], [100, 11]);
    expect(advice.pocketed).toEqual(['arm-warmers', 'base-layer', 'knee-warmers', 'vest']);
    // Km 50, at 11:30, is the first reading below 16; they go on at the stop before it.
    expect(advice.changesOf('arm-warmers')).toEqual(['on 11:15']);
  });

  test('a ride from below 10 to 16 or more gets the short jersey with arm warmers', () => {
    expect(withE(100, [0, 9], [50, 16]).all).toEqual(
      expect.arrayContaining(['jersey', 'arm-warmers']),
    );
    expect(withE(100, [0, 9], [50, 15.9]).all).toContain('long-sleeve-jersey');
  });

  test('a lighter garment is carried only for 45 minutes or more', () => {
    const spell = (km) => withE(100, [0, 7], [29, 7], [30, 11], [km, 11], [km + 1, 18]);
    expect(spell(40).changesOf('knee-warmers')).toEqual(['on 10:30', 'off 11:15']);
    expect(spell(35).all).not.toContain('knee-warmers');
    expect(spell(35).changesOf('tights')).toEqual(['off 11:00']);
  });

  test('nothing comes off for under 30 minutes', () => {
    const warmFor = (km) => withE(100, [29, 14], [30, 22], [km, 22], [km + 1, 14]);
    expect(warmFor(40).changesOf('arm-warmers')).toEqual(['off 10:30', 'on 11:00']);
    expect(warmFor(35).changes).toEqual([]);
    expect(warmFor(35).item('arm-warmers').note).toMatch(/Not worth a stop.* 10:30/);
  });

  test('nothing comes off for a break that barely clears its threshold', () => {
    const breakAt = (warm) =>
      withE(150, [19, 14], [20, warm], [60, warm], [61, 14], [99, 14], [100, 22]);
    expect(breakAt(17.9).changesOf('arm-warmers')).toEqual(['off 14:00']);
    expect(breakAt(18).changesOf('arm-warmers')).toHaveLength(3);
  });

  test('changes within 15 minutes share a stop', () => {
    const advice = withE(100, [29, 11], [30, 12.5], [35, 20]);
    expect(new Set(advice.changes.map(({ at }) => at.slice(11, 16)))).toEqual(new Set(['10:45']));
  });

  test('awkward garments offer the easier way that the rider owns', () => {
    const spring = { km: 110, tempC: through([0, 3], [4, 18]) };
    expect(rideAdvice(spring).item('tights').note).toContain('shorts and leg warmers');
    const note = rideAdvice({ ...spring, rider: without('leg-warmers') }).item('tights').note;
    expect(note).toContain('Awkward');
    expect(note).not.toContain('leg warmers');
  });
});

describe('the wardrobe', () => {
  test.each([
    [['tights'], 5, 'tights', ['leg-warmers', 'shorts'], false],
    [['tights', 'leg-warmers'], 5, 'tights', ['knee-warmers', 'shorts'], true],
    [['long-sleeve-jersey'], 5, 'long-sleeve-jersey', ['arm-warmers', 'jersey'], false],
    [['jacket'], 5, 'jacket', ['rain-jacket'], true],
    [['jacket', 'rain-jacket'], 5, 'jacket', ['long-sleeve-jersey', 'vest'], true],
    [['base-layer'], 5, 'base-layer', ['jersey'], false],
    [['vest', 'packable-vest'], 9, 'vest', ['jacket'], false],
    [['knee-warmers'], 11, 'knee-warmers', ['leg-warmers'], false],
  ])('without %j at %d °C, %s gives way to %j', (lacking, tempC, wanted, standIns, colder) => {
    const advice = rideAdvice({ tempC, rider: without(...lacking) });
    const replacing = advice.items.filter(({ replaces }) => replaces === wanted);
    expect(replacing.map(({ item }) => item).sort()).toEqual(standIns);
    for (const { note } of replacing) expect(note.includes('Colder than')).toBe(colder);
    expect(advice.caution('missing-item')).toBeUndefined();
  });

  test('long sleeves for arm warmers replace the short jersey too', () => {
    expect(rideAdvice({ tempC: 13, rider: without('arm-warmers') }).all).toEqual([
      'long-sleeve-jersey',
      'shorts',
    ]);
  });

  test('a stand-in for possible rain that also serves a descent says when it can come off', () => {
    const course = courseOf(northbound(10, through([0, 1200], [10, 500])));
    const advice = rideAdvice({
      course,
      tempC: 15,
      precipProbPct: 30,
      rider: without('packable-vest'),
    });
    expect(advice.item('vest').note).toMatch(/^In place of a packable vest\. For the descent/);
  });

  test('with no alternative there is a caution', () => {
    const advice = rideAdvice({ tempC: 5, rider: without('full-gloves') });
    expect(advice.caution('missing-item').message).toContain('no full gloves');
  });

  test('an unowned extra is left out, unless it is lights or for a descent', () => {
    expect(rideAdvice({ tempC: 5, rider: without('overshoes') }).cautions).toEqual([]);
    const night = rideAdvice({ start: '2027-06-12T22:00:00.000Z', rider: without('lights') });
    expect(night.caution('missing-item').cause.items).toEqual(['lights']);
    const course = courseOf(northbound(20, through([0, 500], [10, 1200], [20, 500])));
    const pass = rideAdvice({ course, tempC: 12, rider: without('full-gloves') });
    expect(pass.caution('missing-item').cause.items).toEqual(['full-gloves']);
  });
});
