import { patternListSchema, type Pattern } from '@cwg/contracts';
import { fetchAs } from '@/infrastructure/http';

export async function fetchPatterns(): Promise<Pattern[]> {
  return (await fetchAs(patternListSchema, { url: '/forecasts/patterns' })).patterns;
}
