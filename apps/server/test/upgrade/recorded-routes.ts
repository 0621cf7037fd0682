import { gpxFile, gpxOf, northbound, trackPoints } from '../support/gpx';

/** Level for 5 km, up 900 m in 15 km, down again in 12 km, then level. */
const overPass = (km) =>
  Math.round(400 + 900 * Math.max(0, Math.min((km - 5) / 15, (32 - km) / 12)));

const hilly = gpxOf(northbound(60, 300, overPass), 'Over the pass');
const twoPieces = [northbound(30, 60).slice(0, 21), northbound(30, 60).slice(40)];

/** The files that 0.1.0 imported, and for whom. */
export const ROUTE_FILES = {
  hilly: { rider: 'everything', gpx: hilly },
  flat: { rider: 'everything', gpx: gpxOf(northbound(42, 84), 'Flat 42') },
  strayFix: {
    rider: 'everything',
    gpx: gpxOf(northbound(20, 200).toSpliced(90, 0, [47.08, 8.6, 400]), 'Stray fix'),
  },
  zeroHeights: {
    rider: 'everything',
    gpx: gpxOf(
      northbound(20, 40, () => 0),
      'Zero heights',
    ),
  },
  twoPieces: {
    rider: 'everything',
    gpx: gpxFile(
      `<trk><name>Two pieces</name><trkseg>${twoPieces.map((piece) => trackPoints(piece)).join('</trkseg><trkseg>')}</trkseg></trk>`,
    ),
  },
  deleted: { rider: 'everything', gpx: gpxOf(northbound(15, 30), 'Côte &amp; Tür') },
  partialHilly: { rider: 'partial', gpx: hilly },
};
