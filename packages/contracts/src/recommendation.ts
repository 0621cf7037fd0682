import { z } from 'zod';
import { causeSchema, hazardSchema, remarkSchema } from './causes';
import { slotSchema } from './garments';

// A forecast may come from an older or a newer release than the app that reads it. So garments are
// plain names here, and a cause that cannot be read is dropped in favour of the stored words.

export function ifReadable<Schema extends z.ZodTypeAny>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const flag = z.literal(true).optional();

const weightSchema = z.enum(['winter', 'deep-winter']);
export type Weight = z.infer<typeof weightSchema>;

const itemSchema = z.object({
  slot: slotSchema.catch('accessories'),
  item: z.string(),
  reason: z.string(),
  packOnly: z.boolean(),
  basis: z.enum(['core', 'extra']).catch('extra'),
  note: z.string().optional(),
  replaces: z.string().optional(),
  /** These do its job, so it is neither worn nor carried. */
  coveredBy: z.array(z.string()).optional(),
  weight: ifReadable(weightSchema),
  /** Only the ride home needs it. */
  rideHome: flag,
  cause: ifReadable(causeSchema),
  remarks: ifReadable(z.array(remarkSchema)),
});
export type RecommendedItem = z.infer<typeof itemSchema>;

const changeSchema = z.object({
  at: z.string(),
  km: z.number(),
  action: z.enum(['on', 'off']),
  item: z.string(),
  /** The item stays in a pocket unless it is wanted. */
  ifRain: flag,
  /** A shell that follows a shower, which makes no stop of its own. */
  forRain: flag,
  forDescent: flag,
  /** It goes on for a descent, and the cold or the rain keeps it on beyond the bottom. */
  staysOn: flag,
  landmark: ifReadable(z.enum(['top', 'bottom', 'pause'])),
  /** On the ride home, from whose start `km` then counts. */
  rideHome: flag,
});
export type Change = z.infer<typeof changeSchema>;

const cautionSchema = z.object({
  kind: z.string(),
  message: z.string(),
  againstRiding: flag,
  rideHome: flag,
  cause: ifReadable(hazardSchema),
});
export type Caution = z.infer<typeof cautionSchema>;

export const recommendationSchema = z.object({
  items: z.array(itemSchema),
  changes: z.array(changeSchema),
  cautions: z.array(cautionSchema),
  /** At some point more is off the body than pockets hold. */
  takeBag: flag,
});
export type Recommendation = z.infer<typeof recommendationSchema>;
