import type { Fit, Garment } from '@cwg/contracts';

export interface Substitute {
  garments: readonly Garment[];
  fit: Fit;
  /** So far short of the real thing that the rider is warned as well. */
  poor?: true;
  /** It helps only as an added layer, so it must not be on the list already. */
  added?: true;
  /** Too much until real-feel, with the rider's offset, is below this. */
  belowC?: number;
}

/** For each garment, what can take its place, nearest first. */
export const SUBSTITUTES: Partial<Record<Garment, readonly Substitute[]>> = {
  jacket: [
    { garments: ['rain-jacket', 'vest'], fit: 'equal' },
    { garments: ['rain-jacket', 'packable-vest'], fit: 'colder' },
    { garments: ['rain-jacket'], fit: 'colder' },
    { garments: ['vest'], fit: 'colder' },
    { garments: ['packable-vest'], fit: 'colder', poor: true },
  ],
  vest: [
    { garments: ['packable-vest'], fit: 'equal' },
    { garments: ['jacket'], fit: 'warmer' },
    { garments: ['rain-jacket'], fit: 'warmer' },
  ],
  'long-sleeve-jersey': [
    { garments: ['jersey', 'arm-warmers'], fit: 'equal' },
    { garments: ['jersey', 'jacket'], fit: 'warmer', added: true },
    { garments: ['jersey'], fit: 'colder' },
    { garments: ['arm-warmers'], fit: 'colder', poor: true },
  ],
  jersey: [{ garments: ['long-sleeve-jersey'], fit: 'warmer' }],
  'arm-warmers': [
    { garments: ['long-sleeve-jersey'], fit: 'warmer' },
    { garments: ['jacket'], fit: 'warmer' },
    { garments: ['rain-jacket'], fit: 'warmer' },
  ],
  'base-layer': [
    { garments: ['jersey'], fit: 'equal', added: true },
    { garments: ['long-sleeve-jersey'], fit: 'warmer', added: true },
    { garments: ['vest'], fit: 'equal', added: true },
  ],
  tights: [
    { garments: ['shorts', 'leg-warmers'], fit: 'equal' },
    { garments: ['shorts', 'knee-warmers'], fit: 'colder' },
    { garments: ['leg-warmers'], fit: 'colder', poor: true },
    { garments: ['knee-warmers'], fit: 'colder', poor: true },
    { garments: ['shorts'], fit: 'colder', poor: true },
  ],
  'leg-warmers': [{ garments: ['knee-warmers'], fit: 'colder' }],
  shorts: [{ garments: ['tights'], fit: 'warmer' }],
  'knee-warmers': [
    { garments: ['leg-warmers'], fit: 'warmer' },
    { garments: ['tights'], fit: 'warmer' },
  ],
  'full-gloves': [{ garments: ['light-gloves'], fit: 'colder', poor: true }],
  'light-gloves': [{ garments: ['full-gloves'], fit: 'warmer', belowC: 10 }],
  cap: [
    { garments: ['headband'], fit: 'colder' },
    { garments: ['neck-warmer'], fit: 'equal' },
  ],
  headband: [{ garments: ['cap'], fit: 'warmer' }],
  'warm-socks': [{ garments: ['overshoes'], fit: 'warmer', belowC: 5 }],
  'rain-jacket': [
    { garments: ['packable-vest'], fit: 'wetter' },
    { garments: ['jacket'], fit: 'wetter' },
    { garments: ['vest'], fit: 'wetter' },
  ],
  'packable-vest': [
    { garments: ['vest'], fit: 'equal' },
    { garments: ['rain-jacket'], fit: 'equal' },
    { garments: ['jacket'], fit: 'warmer' },
  ],
};

/** The garment itself and then its substitutes, as far as the rider owns them. */
export function ownedWays(garment: Garment, owned: ReadonlySet<Garment>): Substitute[] {
  const itself: Substitute = { garments: [garment], fit: 'equal' };
  return [itself, ...(SUBSTITUTES[garment] ?? [])].filter(({ garments }) =>
    garments.every((one) => owned.has(one)),
  );
}
