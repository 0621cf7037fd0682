import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@cwg/contracts';
import { downloadStep, runName, threeDigits } from './download-step';
import type { FetchSettings } from './settings';

const CYCLE_MS = 6 * HOUR_MS;
/** No run is complete sooner than this after its start. */
const LEAST_AGE_MS = 4 * HOUR_MS;
const CYCLES_TO_TRY = 3;
/** The week that riders can plan, the run's age and the ride's length. */
const LAST_HOUR = 192;
const HOURS = Array.from({ length: LAST_HOUR + 1 }, (_, hour) => hour).filter(
  (hour) => hour <= 120 || hour % 3 === 0,
);

/** A run's folder, or the hidden one of a fetch that was killed. Nothing else is ever deleted. */
const RUN_OR_LEFTOVER = /^(?:(\d{10})|\.(\d{10})-\d+)$/;

const stepPath = (runDir: string, hour: number): string => join(runDir, `f${threeDigits(hour)}`);
const isComplete = (runDir: string): boolean =>
  HOURS.every((hour) => existsSync(stepPath(runDir, hour)));

/** Brings the newest complete run into the folder and deletes old ones. Returns what to tell. */
export async function fetchNewestRun(settings: FetchSettings, now: number): Promise<string> {
  const newest = Math.floor((now - LEAST_AGE_MS) / CYCLE_MS) * CYCLE_MS;
  for (let back = 0; back < CYCLES_TO_TRY; back++) {
    const issuedAt = newest - back * CYCLE_MS;
    const name = runName(issuedAt);
    const runDir = join(settings.WEATHER_DIR, name);
    const wasThere = isComplete(runDir);
    if (!wasThere && !(await fetchRun(settings, issuedAt, runDir))) continue;
    await deleteOldRuns(settings.WEATHER_DIR, name);
    return wasThere ? `Run ${name} is still the newest.` : `Fetched run ${name}.`;
  }
  throw new Error(
    `None of the last ${CYCLES_TO_TRY} runs is published. If NOAA has renamed its files, set GFS_URL.`,
  );
}

/** False where the run is not complete yet. Steps that are already in the folder are kept. */
async function fetchRun(
  settings: FetchSettings,
  issuedAt: number,
  runDir: string,
): Promise<boolean> {
  // The server does not look into a folder whose name starts with a dot.
  const hidden = join(settings.WEATHER_DIR, `.${runName(issuedAt)}-${process.pid}`);
  await mkdir(hidden, { recursive: true });
  try {
    // NOAA publishes in order, so the last step tells whether the whole run is there.
    const last = { issuedAt, hour: LAST_HOUR };
    const lastPath = stepPath(hidden, LAST_HOUR);
    if (!(await downloadStep(settings, last, lastPath, { mayBeAbsent: true }))) return false;
    await mkdir(runDir, { recursive: true });
    for (const hour of HOURS) {
      const [from, to] = [stepPath(hidden, hour), stepPath(runDir, hour)];
      if (existsSync(to)) continue;
      if (hour !== LAST_HOUR) await downloadStep(settings, { issuedAt, hour }, from);
      await rename(from, to);
    }
    return true;
  } finally {
    await rm(hidden, { recursive: true, force: true });
  }
}

/** Keeps the complete run before the newest, for the hours before the newest began. */
async function deleteOldRuns(dir: string, newest: string): Promise<void> {
  const names = (await readdir(dir)).sort();
  const older = names.filter((name) => {
    const [, run, hiddenRun] = RUN_OR_LEFTOVER.exec(name) ?? [];
    return (run ?? hiddenRun ?? newest) < newest;
  });
  const previous = older.findLast((name) => isComplete(join(dir, name)));
  for (const name of older) {
    if (name !== previous) await rm(join(dir, name), { recursive: true, force: true });
  }
}
