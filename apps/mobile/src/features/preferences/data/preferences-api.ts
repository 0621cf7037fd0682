import { preferencesSchema, type Preferences, type PreferencesPatch } from '@cwg/contracts';
import { fetchAs } from '@/infrastructure/http';

export function savePreferences(data: PreferencesPatch): Promise<Preferences> {
  return fetchAs(preferencesSchema, { method: 'patch', url: '/preferences', data });
}
