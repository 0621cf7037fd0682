import type { Fit, Garment } from '@cwg/contracts';

export interface Substitute {
  garments: readonly Garment[];
  fit: Fit;
  /** So far short of the real thing that the rider is warned as well. */
  poor?: true;
  /** It helps only as an added layer, so it must not be on the list already. */
  added?: true;
}

/** For each garment, what can take its place, nearest first. */
export const SUBSTITUTES: Partial<Record<Garment, readonly Substitute[]>> = {
  jacket: [
    { garments: ['rain-jacket'], fit: 'colder' },
    { garments: ['vest', 'long-sleeve-jersey'], fit: 'colder' },
    { garments: ['vest', 'arm-warmers'], fit: 'colder' },
    { garments: ['vest'], fit: 'colder', poor: true },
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
  ],
  jersey: [{ garments: ['long-sleeve-jersey'], fit: 'warmer' }],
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
  shorts: [{ garments: ['tights'], fit: 'warmer' }],
  'knee-warmers': [
    { garments: ['leg-warmers'], fit: 'warmer' },
    { garments: ['tights'], fit: 'warmer' },
  ],
  'arm-warmers': [
    { garments: ['long-sleeve-jersey'], fit: 'warmer' },
    { garments: ['jacket'], fit: 'warmer' },
    { garments: ['rain-jacket'], fit: 'warmer' },
  ],
  cap: [{ garments: ['neck-warmer'], fit: 'equal' }],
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

/** For garments that are awkward to change by the road, what is easier. */
export const EASIER_WAYS: Partial<Record<Garment, readonly (readonly Garment[])[]>> = {
  tights: [['shorts', 'leg-warmers']],
  'base-layer': [['packable-vest']],
};
