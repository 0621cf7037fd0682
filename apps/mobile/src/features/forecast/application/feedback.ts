import type { Feedback } from '@cwg/contracts';
import { preferencesSaved } from '@/features/preferences/application/preferences';
import { changeMe } from '@/features/session/application/me';
import { requestFeedback } from '../data/forecasts-api';
import { forecastList } from './forecasts';
import { unplan } from './planned-rides';

/** Says how a ride felt, or that it is off. The server counts a ride once, so a retry is safe. */
export async function giveFeedback(id: string, feedback: Feedback): Promise<void> {
  await preferencesSaved();
  changeMe({ preferences: await requestFeedback(id, feedback) });
  forecastList.change(
    (forecasts) =>
      forecasts && forecasts.map((one) => (one.id === id ? { ...one, feedback } : one)),
  );
  unplan((forecast) => forecast.id === id);
}
