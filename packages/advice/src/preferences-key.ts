import { GARMENTS } from '@cwg/contracts';
import { SPEED_FIELD } from './clock/duration';
import type { Rider } from './ride';

/** The preferences that the advice reads, as text that differs when they do. */
export function preferencesKey({ effort, preferences }: Rider): string {
  const lacking = GARMENTS.filter((garment) => !preferences.ownedItems.includes(garment));
  return [preferences.comfortOffsetC, preferences[SPEED_FIELD[effort]], ...lacking].join(' ');
}
