import { WeatherUnavailable, type RideExtent } from '../../weather-source';
import { locate } from '../runs/grid-geometry';
import { formatUtc, isUsable, spanOf, type Run } from '../runs/runs';

/** Says why none of the runs gave a forecast for the ride. */
export function whyUnavailable(runs: readonly Run[], ride: RideExtent): WeatherUnavailable {
  const usable = runs.filter(isUsable);
  if (usable.length === 0) {
    return new WeatherUnavailable(
      'There is no usable weather forecast right now. Try again later.',
    );
  }

  const local = usable.filter((run) =>
    ride.places.every(({ lat, lon }) => locate(run.grid, lat, lon)),
  );
  if (local.length === 0) {
    return new WeatherUnavailable('This route goes outside the area that the forecast covers.');
  }

  const { from, until } = spanOf(local);
  if (ride.to > until) {
    return new WeatherUnavailable(
      `This ride goes past the end of the forecast (${formatUtc(until)}). Choose an earlier start.`,
    );
  }
  if (ride.from < from) {
    return new WeatherUnavailable(
      `This ride starts before the forecast begins (${formatUtc(from)}). Choose a later start.`,
    );
  }
  return new WeatherUnavailable('The forecast has a gap during this ride. Try again later.');
}
