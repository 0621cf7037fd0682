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
  /**
   * The whole hours with `from` ≤ hour ≤ `to`, in order and with none missing in between. Those of
   * the ride's extent are all there; those around it, as far as the source has them.
   */
  getHourlyPointForecast(
    lat: number,
    lon: number,
    from: number,
    to: number,
  ): PointForecast | Promise<PointForecast>;
}

/** How fresh a source's newest usable run is, and the last hour that any of its runs covers. */
export interface WeatherReach {
  issuedAt: number;
  until: number;
}

export interface WeatherSource {
  forRide(extent: RideExtent): Promise<RideWeather>;
  /** Null while it has nothing to serve. Made-up weather has no age, and so no such method. */
  reach?(): WeatherReach | null;
  close?(): Promise<void>;
}

/** A failure whose message is fit to show to a rider. It never holds coordinates. */
export class WeatherUnavailable extends Error {}
