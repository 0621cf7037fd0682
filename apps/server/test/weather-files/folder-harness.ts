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

  const timeOf = (hour) => start + hour * HOUR_MS;
  /** A ride over some hours, and a way to ask for any hours at its first place. */
  async function ride(first, last, place = HOME, ...otherPlaces) {
    const places = [place, ...otherPlaces];
    const weather = await source.forRide({ places, from: timeOf(first), to: timeOf(last) });
    return async (from, to) => {
      const { lat, lon } = place;
      const point = await weather.getHourlyPointForecast(lat, lon, timeOf(from), timeOf(to));
      return {
        ...point,
        issuedAt: Date.parse(weather.origin.issuedAt),
        hourNumbers: point.hours.map(({ time }) => (time - start) / HOUR_MS),
        /** One value of each hour, to two decimals. */
        each: (key) => point.hours.map((hour) => Math.round(hour[key] * 100) / 100 + 0),
      };
    };
  }
  const forecast = async (first, last, ...places) =>
    (await ride(first, last, ...places))(first, last);
  return { source, logged, ride, forecast };
}

export const OLDER = at(-6);
export const olderRun = (changes = {}) =>
  run({ issuedAt: OLDER, hours: hoursFrom(0, 24), temperature: 278.15, ...changes });
export const without = (...missing) => hoursFrom(0, 12).filter((hour) => !missing.includes(hour));

/** An older run of 5 °C, and a newer one of 10 °C. */
export function twoRuns(newer = {}, older = {}) {
  const dir = tempFolder();
  writeRun(join(dir, 'gfs.20260620/18'), olderRun(older));
  return { dir, paths: writeRun(join(dir, 'gfs.20260621/00'), run(newer)) };
}

export function openRun(changes) {
  const dir = tempFolder();
  writeRun(dir, run(changes));
  return openFolder(dir);
}
