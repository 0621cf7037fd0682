import { isGarment, type Garment } from '@cwg/contracts';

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
  'light-gloves': ['light gloves'],
  'warm-socks': ['warm socks'],
  headband: ['headband', 'a'],
  'face-cover': ['face cover', 'a'],
  'arm-warmers': ['arm warmers'],
  cap: ['cap', 'a'],
  'neck-warmer': ['neck warmer', 'a'],
  'rain-jacket': ['rain jacket', 'a'],
  'packable-vest': ['packable vest', 'a'],
  sunscreen: ['sunscreen'],
  sunglasses: ['sunglasses'],
  lights: ['lights'],
};

/** A garment from a newer release is called by its id. */
export function garmentName(garment: string): string {
  return isGarment(garment) ? NAMES[garment][0] : garment.replaceAll('-', ' ');
}

export function garmentList(garments: readonly string[], joiner?: 'and' | 'or'): string {
  return inWords(garments.map(garmentName), joiner);
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function withArticle(garment: Garment): string {
  const [name, article] = NAMES[garment];
  return article ? `${article} ${name}` : name;
}

export function inWords(names: readonly string[], joiner: 'and' | 'or' = 'and'): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${joiner} ${names.at(-1)}`;
}
