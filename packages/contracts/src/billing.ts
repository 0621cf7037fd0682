import { z } from 'zod';

export const TRIAL_DAYS = 14;

export const priceSchema = z.object({
  amount: z.number(),
  currency: z.string(),
  /** `local` is the stand-in store, which takes no money. */
  store: z.literal('local'),
});
export type Price = z.infer<typeof priceSchema>;

const entitlementSchema = z.object({
  source: z.enum(['trial', 'subscription']),
  status: z.enum(['active', 'expired', 'cancelled']),
  periodEnd: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementResponseSchema = z.object({ entitlement: entitlementSchema.nullable() });
