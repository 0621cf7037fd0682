export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export interface WeatherHour {
  /** Epoch milliseconds. */
  time: number;
  tempC: number;
  windKmh: number;
  windFromDeg: number;
  precipProbPct: number;
  precipMmH: number;
  /** Null where the source does not know it. */
  humidityPct: number | null;
  uvIndex: number;
}

export interface PointForecast {
  hours: WeatherHour[];
  /** The height that the temperatures hold for, where the source knows it. */
  elevationM?: number;
}
