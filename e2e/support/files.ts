import { gpxFile, northbound, trackPoints } from '../../apps/server/test/support/gpx';

const track = (name, points) =>
  `<trk><name>${name}</name><trkseg>${trackPoints(points)}</trkseg></trk>`;
const southbound = (km) => northbound(km).map(([lat, ...rest]) => [94 - lat, ...rest]);

/** An event's file, whose rides leave from one start. */
export const TWO_RIDES = gpxFile(track('Short', northbound(20)) + track('Long', southbound(60)));
