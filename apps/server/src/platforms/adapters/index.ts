import type { PlatformAdapter } from './adapter';
import { intervals } from './intervals';
import { komoot } from './komoot';
import { rideWithGps } from './ride-with-gps';
import { strava } from './strava';

/** Every platform, in the order that the app shows them. */
export const ADAPTERS: PlatformAdapter[] = [strava, rideWithGps, komoot, intervals];
