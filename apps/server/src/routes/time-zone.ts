import type { LatLon } from '@cwg/advice';
import lookUpZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';

function knownToIntl(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Intl takes some 40 ms to load its data, which no request should wait for.
knownToIntl('UTC');

/** The zone itself where it is known, else one on the same clock, else the longitude's hour. */
export function usableZone(zone: string, lon: number, isKnown = knownToIntl): string {
  const rules = moment.tz.zone(zone);
  if (rules && isKnown(zone)) return zone;
  const seasons = [0, 3, 6, 9].map((months) => moment().add(months, 'months').valueOf());
  const keepsSameTime = (name: string): boolean =>
    seasons.every((time) => moment.tz.zone(name)!.utcOffset(time) === rules?.utcOffset(time));
  const twin = moment.tz.names().find((name) => keepsSameTime(name) && isKnown(name));
  const hoursWest = Math.round(-lon / 15);
  return twin ?? `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** The map of zones, moment and the runtime are released apart, so each may lack the newest zone. */
export function timeZoneAt({ lat, lon }: LatLon): string {
  return usableZone(lookUpZone(lat, lon), lon);
}
