import { describe, expect, test } from 'vitest';
import { DOWNHILL_START, hill, PASS, rideAdvice, through, without } from './support';

describe('the wardrobe', () => {
  test.each([
    [['tights'], 5, 'tights', ['leg-warmers', 'shorts'], false],
    [['tights', 'leg-warmers'], 5, 'tights', ['knee-warmers', 'shorts'], true],
    [['long-sleeve-jersey'], 5, 'long-sleeve-jersey', ['arm-warmers', 'jersey'], false],
    [['jacket'], 5, 'jacket', ['rain-jacket', 'vest'], false],
    [['jacket', 'vest'], 5, 'jacket', ['packable-vest', 'rain-jacket'], true],
    [['jacket', 'vest', 'packable-vest'], 5, 'jacket', ['rain-jacket'], true],
    [['jacket', 'rain-jacket'], 5, 'jacket', ['vest'], true],
    [['base-layer'], 5, 'base-layer', ['jersey'], false],
    [['vest', 'packable-vest'], 9, 'vest', ['jacket'], false],
    [['vest'], 9, 'vest', ['packable-vest'], false],
    [['vest', 'packable-vest', 'jacket'], 9, 'vest', ['rain-jacket'], false],
    [['long-sleeve-jersey', 'arm-warmers'], 9, 'long-sleeve-jersey', ['jacket', 'jersey'], false],
    [['jersey'], 20, 'jersey', ['long-sleeve-jersey'], false],
    [['shorts'], 20, 'shorts', ['tights'], false],
    [['arm-warmers', 'long-sleeve-jersey'], 14, 'arm-warmers', ['jacket'], false],
    [['arm-warmers', 'long-sleeve-jersey', 'jacket'], 14, 'arm-warmers', ['rain-jacket'], false],
    [['base-layer'], 10.5, 'base-layer', ['long-sleeve-jersey'], false],
    [['base-layer', 'jersey'], 5, 'base-layer', ['vest'], false],
    [['knee-warmers', 'leg-warmers'], 11, 'knee-warmers', ['tights'], false],
    [['cap', 'headband'], 4, 'cap', ['neck-warmer'], false],
    [['light-gloves'], 12, 'light-gloves', [], false],
    [['warm-socks'], 8.5, 'warm-socks', [], false],
    [['light-gloves'], 11.9, 'light-gloves', ['full-gloves'], false],
    [['headband'], 9, 'headband', ['cap'], false],
    [['cap'], 2, 'cap', ['headband'], true],
    [['warm-socks'], 8.4, 'warm-socks', ['overshoes'], false],
    [['knee-warmers'], 11, 'knee-warmers', ['leg-warmers'], false],
  ])('without %j at %d °C, %s gives way to %j', (lacking, tempC, wanted, standIns, colder) => {
    const advice = rideAdvice({ tempC, rider: without(...lacking) });
    const replacing = advice.items.filter(({ replaces }) => replaces === wanted);
    expect(replacing.map(({ item }) => item).sort()).toEqual(standIns);
    for (const { note } of replacing) expect(note.includes('Colder than')).toBe(colder);
    expect(advice.caution('missing-item')).toBeUndefined();
  });

  test('long sleeves for arm warmers replace the short jersey too', () => {
    expect(
      rideAdvice({ tempC: 13, km: 20, rider: without('arm-warmers', 'light-gloves') }).taken,
    ).toEqual(['long-sleeve-jersey', 'shorts']);
  });

  test('a substitute’s reason is true of it', () => {
    const bare = rideAdvice({ tempC: 4, rider: { ownedItems: ['jersey', 'shorts'] } });
    expect(bare.items.map(({ reason }) => reason)).toEqual(
      Array(2).fill('The best you own for a real-feel of −1 °C'),
    );
    const warmers = rideAdvice({ tempC: 4, rider: without('tights') });
    expect(warmers.item('shorts').reason).toBe('Worn with your leg warmers');
    expect(warmers.item('leg-warmers').reason).toMatch(/^Legs need full cover/);
  });

  test('with no alternative there is a caution', () => {
    const advice = rideAdvice({ tempC: 5, rider: without('full-gloves', 'light-gloves') });
    expect(advice.caution('missing-item').message).toContain('no full gloves');
  });

  test.each([
    [['full-gloves'], 'full-gloves', 'light-gloves'],
    [['jacket', 'vest', 'rain-jacket'], 'jacket', 'packable-vest'],
    [['long-sleeve-jersey', 'jersey'], 'long-sleeve-jersey', 'arm-warmers'],
    [['tights', 'shorts'], 'tights', 'leg-warmers'],
    [['tights', 'shorts', 'leg-warmers'], 'tights', 'knee-warmers'],
  ])(
    'without %j there is a caution about the %s, though %s stand in',
    (lacking, wanted, standIn) => {
      const advice = rideAdvice({ tempC: 5, rider: without(...lacking) });
      expect(advice.item(standIn).replaces).toBe(wanted);
      expect(advice.caution('missing-item').cause.items).toEqual([wanted]);
    },
  );

  test('any other shell stands in for a rain jacket, and says that it is less dry', () => {
    const shells = ['rain-jacket', 'packable-vest', 'jacket', 'vest'];
    for (const next of [1, 2, 3]) {
      const rider = without(...shells.slice(0, next));
      expect(rideAdvice({ precipProbPct: 80, precipMmH: 1, rider }).item(shells[next]).note).toBe(
        'In place of a rain jacket. It will not keep you as dry.',
      );
    }
  });

  test('a descent without its shell or its gloves is a caution, whatever else asks for them', () => {
    const missing = (tempC, ...gone) =>
      rideAdvice({
        course: DOWNHILL_START,
        effort: 'hard',
        tempC,
        rider: without(...gone),
      }).caution('missing-item').cause.items;
    expect(missing(13, 'full-gloves')).toEqual(['full-gloves']);
    expect(missing(20, 'vest', 'packable-vest', 'jacket', 'rain-jacket')).toEqual(['vest']);
  });

  test('a descent takes only substitutes that fit a pocket', () => {
    const { taken } = rideAdvice({ course: PASS, tempC: 18, rider: without('leg-warmers') });
    expect(taken).toContain('knee-warmers');
    const warm = rideAdvice({ course: PASS, tempC: 24, rider: without('arm-warmers') });
    expect(warm.taken).toEqual(['jacket', 'jersey', 'shorts']);
  });

  test('a rider who runs cold gets full gloves for light ones sooner', () => {
    const rider = { ...without('light-gloves'), comfortOffsetC: -3 };
    expect(rideAdvice({ tempC: 14.9, rider }).taken).toContain('full-gloves');
  });

  test('leg warmers are not the plan without shorts', () => {
    const spring = { km: 110, tempC: through([0, 3], [4.5, 18]) };
    expect(rideAdvice({ ...spring, rider: without('shorts') }).taken).not.toContain('leg-warmers');
  });

  test('a poor substitute for an extra is no caution', () => {
    const chilly = rideAdvice({ tempC: 8.5, effort: 'hard', rider: without('full-gloves') });
    expect([chilly.item('light-gloves').replaces, chilly.cautions]).toEqual(['full-gloves', []]);
  });

  test('with no shell, there is a caution for rain that only the ride home meets', () => {
    const advice = rideAdvice({
      backAt: '2027-06-12T15:00:00.000Z',
      precipProbPct: (hours) => (hours > 5 ? 80 : 0),
      precipMmH: 1,
      rider: { ownedItems: ['jersey', 'shorts'] },
    });
    expect(advice.caution('missing-item').cause.items).toEqual(['rain-jacket']);
  });

  test('an unowned extra is left out, unless it is lights or for a descent', () => {
    expect(rideAdvice({ tempC: 5, rider: without('overshoes') }).cautions).toEqual([]);
    const night = rideAdvice({ start: '2027-06-12T22:00:00.000Z', rider: without('lights') });
    expect(night.caution('missing-item').cause.items).toEqual(['lights']);
    const course = hill([0, 500], [10, 1200], [20, 500]);
    const pass = rideAdvice({ course, tempC: 12, rider: without('full-gloves') });
    expect(pass.caution('missing-item').cause.items).toEqual(['full-gloves']);
  });
});
