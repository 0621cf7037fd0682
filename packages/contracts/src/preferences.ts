import { z } from 'zod';
import { GARMENTS, garmentSchema, knownGarmentsSchema } from './garments';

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

export const MAX_COMFORT_OFFSET_C = 3;

const settingsSchema = z.object({
  comfortOffsetC: z
    .number({ message: offsetRule })
    .int(offsetRule)
    .min(-MAX_COMFORT_OFFSET_C, offsetRule)
    .max(MAX_COMFORT_OFFSET_C, offsetRule),
  speedEasyKmh: speed,
  speedModerateKmh: speed,
  speedHardKmh: speed,
  units: unitsSchema,
});

export const preferencesSchema = settingsSchema.extend({
  ownedItems: knownGarmentsSchema,
  /** Garments that a release has added since the rider last ticked one. */
  newItems: knownGarmentsSchema.optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesPatchSchema = settingsSchema.partial().extend({
  ownedItems: z.array(garmentSchema).optional(),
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
  const newItems = fields.ownedItems || addItems.length > 0 ? undefined : stored.newItems;
  return { ...stored, ...fields, ownedItems, newItems };
}

export const DEFAULT_PREFERENCES: Preferences = {
  comfortOffsetC: 0,
  speedEasyKmh: 20,
  speedModerateKmh: 25,
  speedHardKmh: 30,
  units: 'metric',
  ownedItems: GARMENTS,
};
