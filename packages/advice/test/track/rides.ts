import { cleanTrack, lengthKm, surveyPieces, Track } from '../../src';

const KM_PER_DEGREE = 111.19508;
export const MORNING = Date.parse('2026-05-01T08:00:00Z');
export const HOUR_MS = 3_600_000;
export const HOME = { lat: 46, lon: 8 };

export function moved(point, km, headingDeg = 0) {
  const angle = (headingDeg * Math.PI) / 180;
  const east = (km * Math.sin(angle)) / Math.cos((point.lat * Math.PI) / 180);
  const lon = point.lon + east / KM_PER_DEGREE;
  return {
    ...point,
    lat: point.lat + (km * Math.cos(angle)) / KM_PER_DEGREE,
    lon: lon - 360 * Math.round(lon / 360),
  };
}

const valueAt = (value, km) => (typeof value === 'function' ? value(km) : value);

/** Points `{ lat, lon, eleM, time }`. Heading, height and speed are numbers or functions of km. */
export function ride({
  km = 20,
  stepKm = 0.05,
  from = HOME,
  heading = 0,
  eleM = 400,
  kmh = 25,
  startAt = MORNING,
} = {}) {
  const points = [{ lat: from.lat, lon: from.lon, eleM: valueAt(eleM, 0), time: startAt }];
  const steps = Math.round(km / stepKm);
  for (let step = 0; step < steps; step++) {
    const middleKm = (step + 0.5) * stepKm;
    const last = points.at(-1);
    points.push({
      ...moved(last, stepKm, valueAt(heading, middleKm)),
      eleM: valueAt(eleM, (step + 1) * stepKm),
      time: last.time + (stepKm / valueAt(kmh, middleKm)) * HOUR_MS,
    });
  }
  return points;
}

/** A ride that goes on from another's last point, without repeating it. */
export function onFrom(points, options) {
  const last = points.at(-1);
  return [...points, ...ride({ from: last, startAt: last.time, ...options }).slice(1)];
}

/** A circle that ends on its first point. */
export function loop({ km = 10, heading = 0, ...options } = {}) {
  const points = ride({ km, heading: (at) => heading + (360 * at) / km, ...options });
  const { lat, lon } = points[0];
  return points.with(-1, { ...points.at(-1), lat, lon });
}

export const untimed = (points) => points.map((point) => ({ ...point, time: NaN }));
export const later = (points, ms) => points.map((point) => ({ ...point, time: point.time + ms }));

/** A track of lines, each a list of points or `{ name, segments }`. */
export function fileOf(...lines) {
  const track = new Track();
  for (const line of lines) {
    const { name = '', segments } = Array.isArray(line) ? { segments: [line] } : line;
    track.startLine(name);
    for (const points of segments) {
      track.leaveGap();
      for (const { lat, lon, eleM, time } of points) track.add(lat, lon, eleM, time);
    }
  }
  return track;
}

export function outcomeOf(track, asked = undefined) {
  const { pieces, notices, name, choice, taken } = cleanTrack(track, asked);
  return {
    ...surveyPieces(pieces),
    km: Math.round(lengthKm(pieces) * 100) / 100,
    kinds: notices.map(({ kind }) => kind),
    ...{ notices, name, choice, taken },
  };
}

export const cleaned = (...lines) => outcomeOf(fileOf(...lines));
