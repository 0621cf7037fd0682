import { WeatherUnavailable, type RideExtent } from '../weather-source';
import { locate } from './grid-geometry';
import { forecastHours, formatUtc, timeOf, type Run } from './runs';

/** Says why none of the runs gave a forecast for the ride. */
export function whyUnavailable(runs: readonly Run[], ride: RideExtent): WeatherUnavailable {
  const usable = runs.flatMap((run) => {
    const hours = forecastHours(run);
    return hours ? [{ run, from: timeOf(run, hours[0]), to: timeOf(run, hours[1]) }] : [];
  });
  if (usable.length === 0) {
    return new WeatherUnavailable(
      'There is no usable weather forecast right now. Try again later.',
    );
  }

  const local = usable.filter(({ run }) =>
    ride.places.every(({ lat, lon }) => locate(run.grid, lat, lon)),
  );
  if (local.length === 0) {
    return new WeatherUnavailable('This route goes outside the area that the forecast covers.');
  }

  const last = local.reduce((latest, { to }) => Math.max(latest, to), -Infinity);
  if (ride.to > last) {
    return new WeatherUnavailable(
      `This ride goes past the end of the forecast (${formatUtc(last)}). Choose an earlier start.`,
    );
  }
  const first = local.reduce((earliest, { from }) => Math.min(earliest, from), Infinity);
  if (ride.from < first) {
    return new WeatherUnavailable(
      `This ride starts before the forecast begins (${formatUtc(first)}). Choose a later start.`,
    );
  }
  return new WeatherUnavailable('The forecast has a gap during this ride. Try again later.');
}
