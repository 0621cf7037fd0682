import type { Garment } from '@cwg/contracts';

const NAMES: Record<Garment, [name: string, article?: 'a']> = {
  jacket: ['jacket', 'a'],
  vest: ['vest', 'a'],
  'long-sleeve-jersey': ['long-sleeve jersey', 'a'],
  jersey: ['jersey', 'a'],
  'base-layer': ['base layer', 'a'],
  tights: ['tights'],
  shorts: ['shorts'],
  'leg-warmers': ['leg warmers'],
  'knee-warmers': ['knee warmers'],
  overshoes: ['overshoes'],
  'full-gloves': ['full gloves'],
  'arm-warmers': ['arm warmers'],
  cap: ['cap', 'a'],
  'neck-warmer': ['neck warmer', 'a'],
  'rain-jacket': ['rain jacket', 'a'],
  'packable-vest': ['packable vest', 'a'],
  sunscreen: ['sunscreen'],
  sunglasses: ['sunglasses'],
  lights: ['lights'],
};

export function garmentName(garment: Garment): string {
  return NAMES[garment][0];
}

export function withArticle(garment: Garment): string {
  const [name, article] = NAMES[garment];
  return article ? `${article} ${name}` : name;
}

export function inWords(names: readonly string[], joiner: 'and' | 'or' = 'and'): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${joiner} ${names.at(-1)}`;
}
