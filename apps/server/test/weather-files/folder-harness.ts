import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@cwg/contracts';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { openFolderWeather } from '../../src/weather/files/folder-weather';
import { bucketStart, hoursFrom, writeRun } from './generated-run';

export const ISSUED = Date.parse('2026-06-21T00:00:00Z');
export const HOME = { lat: 47, lon: 8 };
/** 45°N to 50°N and 5°E to 10°E: more than one tile each way. */
export const GRID = {
  columns: 21,
  rows: 21,
  firstLat: 45,
  firstLon: 5,
  latStep: 0.25,
  lonStep: 0.25,
};

export const at = (hour) => ISSUED + hour * HOUR_MS;

/** Buckets that fill at a steady rate. */
export const steadyRain = (mmH) => (lat, lon, hour) => mmH * (hour - bucketStart(hour));

export const run = (changes = {}) => ({
  issuedAt: ISSUED,
  grid: GRID,
  hours: hoursFrom(0, 12),
  temperature: 283.15,
  windU: 0,
  windV: 0,
  rainBucket: 0,
  ...changes,
});

export function tempFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'cwg-weather-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** Hours count from `start`. The folder is not scanned again unless the options say so. */
export async function openFolder(dir, { start = ISSUED, ...options } = {}) {
  const logged = [];
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line)) });
  const source = await openFolderWeather(dir, dir, log, { rescanMs: 3_600_000, ...options });
  onTestFinished(() => source.close());

  async function forecast(first, last, place = HOME, ...otherPlaces) {
    const [from, to] = [start + first * HOUR_MS, start + last * HOUR_MS];
    const weather = await source.forRide({ places: [place, ...otherPlaces], from, to });
    const point = await weather.getHourlyPointForecast(place.lat, place.lon, from, to);
    return {
      ...point,
      issuedAt: Date.parse(weather.origin.issuedAt),
      /** One value of each hour, to two decimals. */
      each: (key) => point.hours.map((hour) => Math.round(hour[key] * 100) / 100 + 0),
    };
  }
  return { source, logged, forecast };
}

export function openRun(changes) {
  const dir = tempFolder();
  writeRun(dir, run(changes));
  return openFolder(dir);
}
