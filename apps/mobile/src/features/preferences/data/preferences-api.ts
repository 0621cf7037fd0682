import { preferencesSchema, type Preferences } from '@cwg/contracts';
import { fetchAs } from '@/infrastructure/http';

export function savePreferences(data: Partial<Preferences>): Promise<Preferences> {
  return fetchAs(preferencesSchema, { method: 'patch', url: '/preferences', data });
}
