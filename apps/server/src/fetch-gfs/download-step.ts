import { stat, writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { instantOf, MINUTE_MS } from '@cwg/contracts';
import { versionOf } from '../weather/files/decoding/list-files';
import { indexFile, readField } from '../weather/files/decoding/weather-file';
import { ESSENTIALS, QUANTITIES } from '../weather/files/runs/quantities';
import type { FetchSettings } from './settings';

export interface Step {
  issuedAt: number;
  hour: number;
}

const VARIABLES = ['TMP', 'UGRD', 'VGRD', 'GUST', 'APCP', 'RH', 'TCDC', 'TOZNE'];
const LEVELS = [
  '2_m_above_ground',
  '10_m_above_ground',
  'surface',
  'entire_atmosphere',
  // The filter's own spelling of the level that ozone is on.
  'entire_atmosphere_%5C%28considered_as_a_single_layer%5C%29',
];
/** The wait before each try, in pauses. NOAA counts requests by the minute. */
const WAITS = [1, 5, 20, 60, 180];
const TIMEOUT_MS = 5 * MINUTE_MS;

/** As 2027010618. */
export const runName = (issuedAt: number): string =>
  instantOf(issuedAt).replace(/\D/g, '').slice(0, 10);

export const threeDigits = (hour: number): string => String(hour).padStart(3, '0');

function urlOf({ GFS_URL, GFS_AREA }: FetchSettings, { issuedAt, hour }: Step): string {
  const url = GFS_URL.replaceAll('{date}', runName(issuedAt).slice(0, 8))
    .replaceAll('{cycle}', runName(issuedAt).slice(8))
    .replaceAll('{hour}', threeDigits(hour));
  const variables = hour === 0 ? [...VARIABLES, 'HGT'] : VARIABLES;
  const query = [
    ...variables.map((name) => `var_${name}=on`),
    ...LEVELS.map((name) => `lev_${name}=on`),
  ];
  if (GFS_AREA) {
    const [south, north, west, east] = GFS_AREA;
    query.push(`subregion=&bottomlat=${south}&toplat=${north}&leftlon=${west}&rightlon=${east}`);
  }
  return url + (url.includes('?') ? '&' : '?') + query.join('&');
}

/**
 * Saves a step at `path`, and checks it as the server will. False if `mayBeAbsent` and it is not
 * published yet. Throws when the last try has failed.
 */
export async function downloadStep(
  settings: FetchSettings,
  step: Step,
  path: string,
  { mayBeAbsent = false } = {},
): Promise<boolean> {
  const url = urlOf(settings, step);
  let reason = '';
  for (const pauses of WAITS) {
    await setTimeout(pauses * settings.GFS_PAUSE_MS);
    try {
      // NOAA throttles with a redirect to a page of text.
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const { status, body } = await fetch(url, { redirect: 'manual', signal });
      if (status !== 200) {
        await body?.cancel();
        if (mayBeAbsent && (status === 403 || status === 404)) return false;
        throw new Error(`status ${status}`);
      }
      await writeFile(path, body ?? '');
      await check(path, step);
      return true;
    } catch (error) {
      const { message, cause } = error as Error;
      reason = cause instanceof Error ? `${message} (${cause.message})` : message;
    }
  }
  throw new Error(`Gave up after ${WAITS.length} tries: ${reason}\n${url}`);
}

async function check(path: string, { issuedAt, hour }: Step): Promise<void> {
  const { slices } = await indexFile(versionOf(path, await stat(path)));
  const fields = slices
    .filter(({ origin }) => origin.issuedAt === issuedAt)
    .flatMap((slice) => slice.fields.filter(({ endHour }) => endHour === hour));
  for (const quantity of ESSENTIALS) {
    const isDue = quantity !== 'rain' || hour > 0;
    if (isDue && !fields.some((field) => field.quantity === quantity)) {
      throw new Error(`it lacks the ${QUANTITIES[quantity].label} of that run and hour`);
    }
  }
  for (const field of fields) await readField(field);
}
