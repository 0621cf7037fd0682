import type { LatLon, PointForecast } from '@cwg/advice';
import type { WeatherOrigin } from '@cwg/contracts';

/** Where and when a ride needs weather. Times are epoch milliseconds on whole hours. */
export interface RideExtent {
  places: readonly LatLon[];
  from: number;
  to: number;
}

/** One consistent view of the weather: every call reads the same fixture or model run. */
export interface RideWeather {
  origin: WeatherOrigin;
  /** Every whole hour with `from` ≤ hour ≤ `to`, in order. */
  getHourlyPointForecast(
    lat: number,
    lon: number,
    from: number,
    to: number,
  ): PointForecast | Promise<PointForecast>;
}

export interface WeatherSource {
  forRide(extent: RideExtent): Promise<RideWeather>;
  close?(): Promise<void>;
}

/** A failure whose message is fit to show to a rider. It never holds coordinates. */
export class WeatherUnavailable extends Error {}
