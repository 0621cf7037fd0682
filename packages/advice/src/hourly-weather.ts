export interface WeatherHour {
  /** Epoch milliseconds. */
  time: number;
  tempC: number;
  windKmh: number;
  windFromDeg: number;
  /** Absent where the source does not know it. */
  gustKmh?: number;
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
  /** Each hour's rain and chance hold for half past that hour, as amounts over a window do. */
  rainIsAtHalfPast?: true;
}
