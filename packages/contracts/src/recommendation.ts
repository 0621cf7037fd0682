import { z } from 'zod';
import { garmentSchema, slotSchema } from './garments';

const instant = z.string();
const garments = z.array(garmentSchema);

/** A moment of the ride with every term of its effective temperature. */
const feelSchema = z.object({
  at: instant,
  km: z.number(),
  ground: z.enum(['plain', 'climb', 'descent', 'headwind']),
  tempC: z.number(),
  airSpeedKmh: z.number(),
  feelsLikeC: z.number(),
  effortBonusC: z.number(),
  comfortOffsetC: z.number(),
  effectiveC: z.number(),
});
export type Feel = z.infer<typeof feelSchema>;

const causeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['cold', 'descent', 'milder']),
    /** Whose threshold this is: the item's own, or that of the garment it stands in for. */
    garment: garmentSchema,
    feel: feelSchema,
    belowC: z.number(),
  }),
  z.object({ kind: z.enum(['mild', 'warm-spell']), feel: feelSchema, fromC: z.number() }),
  z.object({
    kind: z.enum(['rain', 'rain-chance', 'drizzle', 'downpour-chance']),
    at: instant,
    precipProbPct: z.number(),
    precipMmH: z.number(),
  }),
  z.object({ kind: z.literal('wet-cold'), at: instant, tempC: z.number(), belowC: z.number() }),
  z.object({ kind: z.enum(['strong-sun', 'long-sun']), at: instant, uvIndex: z.number() }),
  z.object({ kind: z.literal('dark'), from: instant, until: instant.nullable() }),
]);
export type Cause = z.infer<typeof causeSchema>;

const fitSchema = z.enum(['equal', 'warmer', 'colder', 'wetter']);
export type Fit = z.infer<typeof fitSchema>;

const remarkSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('substitute'), of: garmentSchema, with: garments, fit: fitSchema }),
  z.object({ kind: z.literal('other-will-do'), other: garmentSchema }),
  z.object({ kind: z.literal('easier-way'), instead: garments }),
  z.object({ kind: z.literal('also-descending'), feelsLikeC: z.number() }),
  z.object({ kind: z.literal('can-open'), at: instant }),
  z.object({ kind: z.enum(['insulated', 'replaces-packable-vest', 'descent-only', 'rain-first']) }),
]);
export type Remark = z.infer<typeof remarkSchema>;

const spell = { from: instant, until: instant.nullable() };

const hazardSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ice'), ...spell, wet: z.boolean() }),
  z.object({ kind: z.literal('frostbite'), at: instant, feelsLikeC: z.number() }),
  z.object({ kind: z.literal('heat'), at: instant, tempC: z.number() }),
  z.object({ kind: z.literal('crosswind'), at: instant, km: z.number(), windKmh: z.number() }),
  z.object({ kind: z.literal('missing-item'), items: garments }),
  z.object({ kind: z.literal('old-forecast'), ageHours: z.number() }),
]);
export type Hazard = z.infer<typeof hazardSchema>;

const itemSchema = z.object({
  slot: slotSchema,
  item: garmentSchema,
  reason: z.string(),
  packOnly: z.boolean(),
  basis: z.enum(['core', 'extra']),
  note: z.string().optional(),
  replaces: garmentSchema.optional(),
  cause: causeSchema,
  remarks: z.array(remarkSchema),
});
export type RecommendedItem = z.infer<typeof itemSchema>;

const changeSchema = z.object({
  at: instant,
  km: z.number(),
  action: z.enum(['on', 'off']),
  item: garmentSchema,
  /** Rain is only possible: the item stays in a pocket unless it comes. */
  ifRain: z.literal(true).optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const recommendationSchema = z.object({
  items: z.array(itemSchema),
  changes: z.array(changeSchema),
  cautions: z.array(z.object({ kind: z.string(), message: z.string(), cause: hazardSchema })),
});
export type Recommendation = z.infer<typeof recommendationSchema>;
