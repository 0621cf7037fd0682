import { z } from 'zod';
import { GARMENTS, garmentSchema } from './garments';

export const SPEED_RANGE_KMH = { min: 5, max: 60 } as const;

const speedRule = `A speed must be between ${SPEED_RANGE_KMH.min} and ${SPEED_RANGE_KMH.max} km/h.`;
const speed = z
  .number({ message: speedRule })
  .min(SPEED_RANGE_KMH.min, speedRule)
  .max(SPEED_RANGE_KMH.max, speedRule);

const offsetRule = 'The comfort offset must be a whole number from −3 to 3.';

export const unitsSchema = z.enum(['metric', 'imperial'], {
  message: 'Units must be metric or imperial.',
});
export type Units = z.infer<typeof unitsSchema>;

export const preferencesSchema = z.object({
  comfortOffsetC: z
    .number({ message: offsetRule })
    .int(offsetRule)
    .min(-3, offsetRule)
    .max(3, offsetRule),
  speedEasyKmh: speed,
  speedModerateKmh: speed,
  speedHardKmh: speed,
  units: unitsSchema,
  ownedItems: z.array(garmentSchema).transform((items) => [...new Set(items)]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesPatchSchema = preferencesSchema.partial().extend({
  /** Single ticks, so that two devices do not overwrite each other's. */
  addItems: z.array(garmentSchema).optional(),
  removeItems: z.array(garmentSchema).optional(),
});
export type PreferencesPatch = z.infer<typeof preferencesPatchSchema>;

export function patchedPreferences(
  stored: Preferences,
  { addItems = [], removeItems = [], ...fields }: PreferencesPatch,
): Preferences {
  const owned = new Set([...(fields.ownedItems ?? stored.ownedItems), ...addItems]);
  const ownedItems = [...owned].filter((item) => !removeItems.includes(item));
  return { ...stored, ...fields, ownedItems };
}

export const DEFAULT_PREFERENCES: Preferences = {
  comfortOffsetC: 0,
  speedEasyKmh: 20,
  speedModerateKmh: 25,
  speedHardKmh: 30,
  units: 'metric',
  ownedItems: GARMENTS,
};
