import type { Garment } from '@cwg/contracts';

/** What a garment covers, in the order in which the wardrobe dresses a rider. */
export const PARTS = [
  'rain',
  'trunk',
  'arms',
  'legs',
  'base',
  'drizzle',
  'hands',
  'head',
  'neck',
  'face',
  'feet',
  'toes',
  'skin',
  'eyes',
  'bike',
] as const;
export type Part = (typeof PARTS)[number];

export interface Traits {
  part: Part;
  /** Its rank among the garments of its part. 0 is worn in any weather. */
  warmth: 0 | 1 | 2;
  pocket: boolean;
  /**
   * Where it can go on or come off: by the `road`; there but only `once`; `indoors`, at a long
   * stop; or only at `home`, before a leg.
   */
  changes: 'road' | 'once' | 'indoors' | 'home';
  /** How much a rider minds having it on when too warm. What has none makes no stop of its own. */
  bother?: number;
  shell?: 'vest' | 'jacket';
  /** It comes in winter weights. */
  weights?: true;
  /** It is worn in place of these, not with them. */
  insteadOf?: readonly Garment[];
}

// prettier-ignore
export const TRAITS: Record<Garment, Traits> = {
  'rain-jacket':        { part: 'rain',    warmth: 1, pocket: true,  changes: 'road', bother: 0.9, shell: 'jacket' },
  jacket:               { part: 'trunk',   warmth: 2, pocket: true,  changes: 'road', bother: 0.9, shell: 'jacket', weights: true },
  vest:                 { part: 'trunk',   warmth: 1, pocket: true,  changes: 'road', bother: 0.7, shell: 'vest' },
  'packable-vest':      { part: 'drizzle', warmth: 1, pocket: true,  changes: 'road', bother: 0.7, shell: 'vest' },
  'long-sleeve-jersey': { part: 'arms',    warmth: 2, pocket: false, changes: 'home', insteadOf: ['jersey', 'arm-warmers'] },
  'arm-warmers':        { part: 'arms',    warmth: 1, pocket: true,  changes: 'road', bother: 0.5 },
  jersey:               { part: 'arms',    warmth: 0, pocket: false, changes: 'home' },
  tights:               { part: 'legs',    warmth: 2, pocket: false, changes: 'indoors', weights: true, insteadOf: ['shorts', 'knee-warmers', 'leg-warmers'] },
  'leg-warmers':        { part: 'legs',    warmth: 2, pocket: true,  changes: 'road', bother: 0.8 },
  'knee-warmers':       { part: 'legs',    warmth: 1, pocket: true,  changes: 'road', bother: 0.4 },
  shorts:               { part: 'legs',    warmth: 0, pocket: false, changes: 'indoors' },
  'base-layer':         { part: 'base',    warmth: 1, pocket: false, changes: 'indoors', weights: true },
  'full-gloves':        { part: 'hands',   warmth: 2, pocket: true,  changes: 'road', bother: 0.4, weights: true },
  'light-gloves':       { part: 'hands',   warmth: 1, pocket: true,  changes: 'road' },
  cap:                  { part: 'head',    warmth: 2, pocket: true,  changes: 'road' },
  headband:             { part: 'head',    warmth: 1, pocket: true,  changes: 'road' },
  'neck-warmer':        { part: 'neck',    warmth: 1, pocket: true,  changes: 'road' },
  'face-cover':         { part: 'face',    warmth: 1, pocket: true,  changes: 'road' },
  overshoes:            { part: 'feet',    warmth: 1, pocket: false, changes: 'once' },
  'warm-socks':         { part: 'toes',    warmth: 1, pocket: false, changes: 'home' },
  sunscreen:            { part: 'skin',    warmth: 1, pocket: true,  changes: 'home' },
  sunglasses:           { part: 'eyes',    warmth: 1, pocket: true,  changes: 'home' },
  lights:               { part: 'bike',    warmth: 1, pocket: true,  changes: 'home' },
};

export function changesByTheRoad(garment: Garment): boolean {
  const { changes } = TRAITS[garment];
  return changes === 'road' || changes === 'once';
}

/** The jersey and the shorts, which the rest is added to. */
export function isFoundation(garment: Garment): boolean {
  return TRAITS[garment].warmth === 0;
}

export function isShell(garment: Garment): boolean {
  return TRAITS[garment].shell !== undefined;
}
