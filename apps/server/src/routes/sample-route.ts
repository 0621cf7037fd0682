import { Track } from '@cwg/advice';

const POINTS = 1200;
const CENTRE = { lat: 47.9, lon: 7.85 };

export const SAMPLE_ROUTE_NAME = 'Sample hill loop';

/** A made-up loop of about 45 km with one long climb and its descent, for the demo. */
export function sampleTrack(): Track {
  const track = new Track();
  for (let index = 0; index <= POINTS; index++) {
    const share = index / POINTS;
    const angle = 2 * Math.PI * share;
    const radius =
      0.052 +
      0.012 * Math.sin(3 * angle + 1) +
      0.004 * Math.sin(7 * angle) +
      0.001 * Math.sin(23 * angle);
    const hill = 480 * Math.exp(-(((share - 0.55) / (share < 0.55 ? 0.16 : 0.09)) ** 2));
    track.add(
      CENTRE.lat - radius * Math.cos(angle),
      CENTRE.lon - 1.6 * radius * Math.sin(angle),
      260 + hill + 12 * Math.sin(9 * angle),
    );
  }
  return track;
}
