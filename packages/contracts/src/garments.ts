import { z } from 'zod';

export const slotSchema = z.enum(['torso', 'legs', 'hands-arms', 'head', 'rain', 'accessories']);
export type Slot = z.infer<typeof slotSchema>;

/** Every garment and its slot, in the order that lists show them: outermost first. */
export const GARMENT_SLOTS = {
  jacket: 'torso',
  vest: 'torso',
  'long-sleeve-jersey': 'torso',
  jersey: 'torso',
  'base-layer': 'torso',
  tights: 'legs',
  shorts: 'legs',
  'leg-warmers': 'legs',
  'knee-warmers': 'legs',
  overshoes: 'legs',
  'warm-socks': 'legs',
  'full-gloves': 'hands-arms',
  'light-gloves': 'hands-arms',
  'arm-warmers': 'hands-arms',
  cap: 'head',
  headband: 'head',
  'neck-warmer': 'head',
  'face-cover': 'head',
  'rain-jacket': 'rain',
  'packable-vest': 'rain',
  sunscreen: 'accessories',
  sunglasses: 'accessories',
  lights: 'accessories',
} as const satisfies Record<string, Slot>;

export type Garment = keyof typeof GARMENT_SLOTS;
export const GARMENTS = Object.keys(GARMENT_SLOTS) as [Garment, ...Garment[]];
export const garmentSchema = z.enum(GARMENTS, { message: 'That is not a known item of clothing.' });

export function isGarment(name: string): name is Garment {
  return Object.hasOwn(GARMENT_SLOTS, name);
}

/** Garments as the app reads them: one that a newer server has added is passed over. */
export const knownGarmentsSchema = z
  .array(z.string())
  .transform((names) => names.filter(isGarment));
