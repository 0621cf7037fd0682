import type { Forecast } from '@cwg/contracts';
import { ignoring } from '@/infrastructure/failure';
import { requestForecastDeletion } from '../data/forecasts-api';
import { forecastList } from './forecasts';
import { unplan } from './planned-rides';

/** Takes forecasts that the server has deleted off the device. */
export function forgetForecasts(isGone: (forecast: Forecast) => boolean): void {
  forecastList.change((forecasts) => forecasts && forecasts.filter((one) => !isGone(one)));
  unplan(isGone);
}

export async function deleteForecast(id: string): Promise<void> {
  await requestForecastDeletion(id).catch(ignoring('not_found'));
  forgetForecasts((forecast) => forecast.id === id);
}
