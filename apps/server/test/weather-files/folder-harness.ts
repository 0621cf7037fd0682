import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@cwg/contracts';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { Decoder } from '../../src/weather/files/decoding/decoder';
import { FOLDER_DEFAULTS, openFolderWeather } from '../../src/weather/files/folder-weather';
import { findRideWeather } from '../../src/weather/files/reading/ride-weather';
import { whyUnavailable } from '../../src/weather/files/reading/why-unavailable';
import { bucketStart, hoursFrom, writeRun } from './generated-run';

export const ISSUED = Date.parse('2026-06-21T00:00:00Z');
export const HOME = { lat: 47, lon: 8 };
/** 45°N to 50°N and 5°E to 10°E. */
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

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

/** The source as the server opens it. It is not scanned on a timer unless the options say so. */
export async function serveFolder(dir, { dataDir = tempFolder(), ...options } = {}) {
  const logged = [];
  const log = pino({ level: 'warn' }, { write: (line) => logged.push(JSON.parse(line)) });
  const settings = { rescanMs: 3_600_000, patienceMs: 50_000, ...options };
  const source = await openFolderWeather(dir, dataDir, log, settings);
  onTestFinished(() => source.close());
  return { source, dataDir, logged, ...asking(source) };
}

/**
 * The same decoder and readers on the test's own thread, which saves compiling another for each
 * test. `published` has the runs as they were at each step, and `scan` reads the folder again.
 */
export async function openFolder(dir, { dataDir = tempFolder(), ...limits } = {}) {
  const byKey = new Map();
  const published = [];
  const faults = [];
  const decoder = new Decoder({ ...FOLDER_DEFAULTS, ...limits, dir, dataDir }, (report) => {
    if (report.kind === 'run') byKey.set(report.run.key, report.run);
    if (report.kind === 'runs') published.push(report.keys.map((key) => byKey.get(key)));
    if (report.kind === 'scanned') faults.splice(0, Infinity, ...report.faults);
  });
  await decoder.scan();
  const source = {
    async forRide(ride) {
      const runs = published.at(-1);
      return (await findRideWeather(runs, ride)) ?? Promise.reject(whyUnavailable(runs, ride));
    },
  };
  return { source, dataDir, published, faults, scan: () => decoder.scan(), ...asking(source) };
}

/** Hours count from `start`. */
export function asking(source, start = ISSUED) {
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
  return { ride, forecast };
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
