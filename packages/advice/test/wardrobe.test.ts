import { GARMENTS } from '@cwg/contracts';
import { describe, expect, test } from 'vitest';
import { courseOf, northbound, rideAdvice, through } from './support';

const without = (...gone) => ({ ownedItems: GARMENTS.filter((item) => !gone.includes(item)) });

describe('the wardrobe', () => {
  test.each([
    [['tights'], 5, 'tights', ['leg-warmers', 'shorts'], false],
    [['tights', 'leg-warmers'], 5, 'tights', ['knee-warmers', 'shorts'], true],
    [['long-sleeve-jersey'], 5, 'long-sleeve-jersey', ['arm-warmers', 'jersey'], false],
    [['jacket'], 5, 'jacket', ['rain-jacket', 'vest'], false],
    [['jacket', 'vest'], 5, 'jacket', ['rain-jacket'], true],
    [['jacket', 'rain-jacket'], 5, 'jacket', ['vest'], true],
    [['base-layer'], 5, 'base-layer', ['jersey'], false],
    [['vest', 'packable-vest'], 9, 'vest', ['jacket'], false],
    [['light-gloves'], 11, 'light-gloves', ['full-gloves'], false],
    [['headband'], 9, 'headband', ['cap'], false],
    [['cap'], 2, 'cap', ['headband'], true],
    [['face-cover'], -5, 'face-cover', [], false],
    [['warm-socks'], 7, 'warm-socks', ['overshoes'], false],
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

  test('an unowned extra is left out, unless it is lights or for a descent', () => {
    expect(rideAdvice({ tempC: 5, rider: without('overshoes') }).cautions).toEqual([]);
    const night = rideAdvice({ start: '2027-06-12T22:00:00.000Z', rider: without('lights') });
    expect(night.caution('missing-item').cause.items).toEqual(['lights']);
    const course = courseOf(northbound(20, through([0, 500], [10, 1200], [20, 500])));
    const pass = rideAdvice({ course, tempC: 12, rider: without('full-gloves') });
    expect(pass.caution('missing-item').cause.items).toEqual(['full-gloves']);
  });
});
