import { z } from 'zod';
import { garmentSchema } from './garments';

// Why each item, note and caution is there, as data that can be worded in any units.

const instant = z.string();
const garments = z.array(garmentSchema);
const flag = z.literal(true).optional();
/** `until` is null when it lasts to the finish. */
const spell = { from: instant, until: instant.nullable() };

/** A moment of the ride with every term of its effective temperature. */
const feelSchema = z.object({
  at: instant,
  km: z.number(),
  /** `flat-pace` is a reading of the core list, which takes no account of hills. */
  ground: z.enum(['plain', 'climb', 'downhill', 'descent', 'headwind', 'setting-off', 'flat-pace']),
  tempC: z.number(),
  airSpeedKmh: z.number(),
  feelsLikeC: z.number(),
  effortBonusC: z.number(),
  comfortOffsetC: z.number(),
  effectiveC: z.number(),
});
export type Feel = z.infer<typeof feelSchema>;

export const showerSchema = z.object({
  ...spell,
  km: z.number(),
  /** Too light for rain gear. */
  light: z.boolean(),
  snow: z.boolean(),
  precipProbPct: z.number(),
  heaviest: z.object({ at: instant, precipMmH: z.number() }),
});
export type Shower = z.infer<typeof showerSchema>;

export const causeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['cold', 'descent']),
    /** Whose threshold this is: the item's own, or that of the garment it stands in for. */
    garment: garmentSchema,
    feel: feelSchema,
    belowC: z.number(),
    /** The threshold is for fingers, toes or ears, which effort does not warm. */
    withoutEffort: flag,
  }),
  z.object({ kind: z.literal('mild'), feel: feelSchema, fromC: z.number() }),
  z.object({ kind: z.literal('worn-with'), garments }),
  z.object({
    kind: z.enum(['rain', 'drizzle', 'rain-chance', 'downpour-chance', 'rain-after']),
    at: instant,
    precipProbPct: z.number(),
    precipMmH: z.number(),
    snow: flag,
    showers: z.array(showerSchema).optional(),
    /** The first wet segment's ETA, where the ride clock puts the rain at another time. */
    etaAt: instant.optional(),
  }),
  z.object({ kind: z.literal('wet-cold'), at: instant, tempC: z.number(), belowC: z.number() }),
  z.object({ kind: z.literal('wet-road'), tempC: z.number(), belowC: z.number() }),
  z.object({ kind: z.literal('cold-wait'), feelsLikeC: z.number(), belowC: z.number() }),
  z.object({ kind: z.literal('high-road'), heightM: z.number() }),
  z.object({ kind: z.enum(['strong-sun', 'long-sun']), at: instant, uvIndex: z.number() }),
  z.object({ kind: z.literal('dark'), ...spell }),
  z.object({ kind: z.literal('mist'), at: instant }),
]);
export type Cause = z.infer<typeof causeSchema>;

const fitSchema = z.enum(['equal', 'warmer', 'colder', 'wetter']);
export type Fit = z.infer<typeof fitSchema>;

export const remarkSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('substitute'), of: garmentSchema, with: garments, fit: fitSchema }),
  z.object({ kind: z.literal('one-shell'), other: garmentSchema }),
  z.object({ kind: z.literal('near-the-line'), other: garmentSchema }),
  z.object({ kind: z.literal('also-descending'), feelsLikeC: z.number() }),
  z.object({ kind: z.enum(['warm-from', 'warm-until', 'sun-from']), at: instant }),
  z.object({
    kind: z.literal('everyday'),
    clothes: z.array(z.enum(['raincoat', 'coat', 'light-jacket', 'trousers', 'gloves', 'hat'])),
  }),
  z.object({ kind: z.enum(['rain-first', 'wetter-inside', 'reflective']) }),
]);
export type Remark = z.infer<typeof remarkSchema>;

export const hazardSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('wind'),
    at: instant,
    windKmh: z.number(),
    gustKmh: z.number().optional(),
    severe: z.boolean(),
  }),
  z.object({ kind: z.literal('snow'), at: instant }),
  z.object({ kind: z.literal('ice'), ...spell, wet: z.boolean(), frost: flag }),
  z.object({ kind: z.literal('frostbite'), at: instant, feelsLikeC: z.number() }),
  z.object({ kind: z.literal('wet-cold'), minutes: z.number(), tempC: z.number() }),
  z.object({ kind: z.literal('heavy-rain'), at: instant, precipMmH: z.number(), snow: flag }),
  z.object({
    kind: z.literal('heat'),
    at: instant,
    tempC: z.number(),
    heatIndexC: z.number().optional(),
  }),
  z.object({ kind: z.literal('crosswind'), at: instant, km: z.number(), windKmh: z.number() }),
  z.object({ kind: z.literal('longer-than-planned'), finishAt: instant, plannedAt: instant }),
  z.object({ kind: z.literal('no-heights'), of: z.enum(['route', 'weather']) }),
  z.object({ kind: z.literal('missing-item'), items: garments }),
  z.object({ kind: z.literal('old-forecast'), ageHours: z.number() }),
]);
export type Hazard = z.infer<typeof hazardSchema>;

/** What another start time avoids: `rain` altogether, only the `rain-gear`, or a caution. */
export const avoidedSchema = z.enum([
  'rain',
  'rain-gear',
  'wind',
  'snow',
  'ice',
  'frostbite',
  'wet-cold',
  'heavy-rain',
  'heat',
  'crosswind',
]);
export type Avoided = z.infer<typeof avoidedSchema>;
