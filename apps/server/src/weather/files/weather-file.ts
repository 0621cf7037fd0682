import { open } from 'node:fs/promises';
import { HOUR_MS } from '@cwg/contracts';
import {
  DamagedGrib,
  decodeField,
  fileSource,
  GribError,
  scanFields,
  UnsupportedGrib,
  type ByteSource,
  type GribField,
} from '@cwg/grib';
import { stampOf, unreadableReason, type FileVersion } from './list-files';
import { QUANTITIES, quantityOf, type Quantity } from './quantities';

export interface WeatherField {
  file: FileVersion;
  quantity: Quantity;
  grib: GribField;
}

export interface FileIndex {
  fields: WeatherField[];
  /** Why other fields of the file could not be read, each reason once. */
  refusals: string[];
}

/** A file that is damaged, unreadable, or no longer the version that was indexed. */
export class FileFailure extends Error {
  constructor(
    readonly file: FileVersion,
    reason: string,
    /** Whether the bytes are at fault, so that reading this version again cannot help. */
    readonly isLasting: boolean,
  ) {
    super(reason);
  }
}

export const MAX_FIELDS_PER_FILE = 20_000;
const MAX_REFUSALS = 5;
const MAX_LEAD_HOURS = 1000;

async function withFile<T>(
  file: FileVersion,
  read: (source: ByteSource) => Promise<T>,
): Promise<T> {
  try {
    const handle = await open(file.path);
    try {
      const result = await read(fileSource(handle, (await handle.stat()).size));
      // Checked after reading, which also catches a copy over the file in the meantime.
      if (stampOf(await handle.stat()) === file.stamp) return result;
    } finally {
      await handle.close();
    }
  } catch (error) {
    if (error instanceof GribError) throw new FileFailure(file, error.message, true);
    throw new FileFailure(file, unreadableReason(error), false);
  }
  throw new FileFailure(file, 'changed while it was being read', false);
}

const isOnForecastHours = ({ referenceTime, startHour, endHour }: GribField): boolean =>
  [referenceTime / HOUR_MS, startHour, endHour].every(Number.isInteger) &&
  startHour >= 0 &&
  endHour <= MAX_LEAD_HOURS;

export function indexFile(file: FileVersion): Promise<FileIndex> {
  return withFile(file, async (source) => {
    const fields: WeatherField[] = [];
    const refusals = new Set<string>();
    for await (const grib of scanFields(source)) {
      if (grib instanceof UnsupportedGrib) {
        if (refusals.size < MAX_REFUSALS) refusals.add(grib.message);
        continue;
      }
      const quantity = quantityOf(grib);
      const isEmptyWindow = grib.statistic !== 'instant' && grib.endHour <= grib.startHour;
      if (!quantity || isEmptyWindow || !isOnForecastHours(grib)) continue;
      if (fields.push({ file, quantity, grib }) > MAX_FIELDS_PER_FILE) {
        throw new UnsupportedGrib(`a file of more than ${MAX_FIELDS_PER_FILE} weather fields`);
      }
    }
    return { fields, refusals: [...refusals] };
  });
}

/** One value per node of the field's grid, NaN where it is missing. */
export function readValues({ file, quantity, grib }: WeatherField): Promise<Float32Array> {
  return withFile(file, async (source) => {
    const values = await decodeField(grib, source);
    // GRIB has no checksum, so this is the only guard against damage inside the numbers.
    const { label, plausible } = QUANTITIES[quantity];
    if (!allWithin(values, plausible[0], plausible[1])) {
      throw new DamagedGrib(`it holds impossible values of ${label}`);
    }
    return values;
  });
}

function allWithin(values: Float32Array, lowest: number, highest: number): boolean {
  for (let node = 0; node < values.length; node++) {
    if (values[node]! < lowest || values[node]! > highest) return false;
  }
  return true;
}
