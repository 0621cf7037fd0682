import { open } from 'node:fs/promises';
import { HOUR_MS } from '@cwg/contracts';
import {
  DamagedGrib,
  decodeField,
  fileSource,
  GribError,
  scanFields,
  UnsupportedGrib,
  valueStep,
  type ByteSource,
  type GribField,
} from '@cwg/grib';
import type { Field, RunOrigin, Slice } from '../runs/fields';
import { QUANTITIES, quantityOf } from '../runs/quantities';
import { unreadableReason, versionOf, type FileVersion } from './list-files';

export interface FileField extends Field {
  file: FileVersion;
  grib: GribField;
}

export interface DecodedField {
  values: Float32Array;
  /** Where every value is missing, the lowest is above the highest. */
  lowest: number;
  highest: number;
}

export interface FileIndex {
  slices: Slice<FileField>[];
  /** Why other fields of the file could not be read, each reason once. Empty if all could. */
  refusal: string;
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

const MAX_FIELDS_PER_FILE = 20_000;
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
      if (versionOf(file.path, await handle.stat()).stamp === file.stamp) return result;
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

/** Reads the headers only. Throws a FileFailure, also for a file with nothing of use. */
export async function indexFile(file: FileVersion): Promise<FileIndex> {
  const fields: FileField[] = [];
  const refusals = new Set<string>();
  await withFile(file, async (source) => {
    for await (const grib of scanFields(source)) {
      if (grib instanceof UnsupportedGrib) {
        if (refusals.size < MAX_REFUSALS) refusals.add(grib.message);
        continue;
      }
      const quantity = quantityOf(grib);
      const isEmptyWindow = grib.statistic !== 'instant' && grib.endHour <= grib.startHour;
      if (!quantity || isEmptyWindow || !isOnForecastHours(grib)) continue;
      const { startHour, endHour, packing } = grib;
      const isUnstated = grib.statistic === 'unstated';
      const precision = packing.bits === 0 ? 0 : valueStep(packing);
      fields.push({ file, grib, quantity, startHour, endHour, isUnstated, precision });
      if (fields.length > MAX_FIELDS_PER_FILE) {
        throw new UnsupportedGrib(`a file of more than ${MAX_FIELDS_PER_FILE} weather fields`);
      }
    }
  });
  const refusal = [...refusals].join('; ');
  if (fields.length === 0) {
    throw new FileFailure(file, refusal || 'it holds none of the fields that are used', true);
  }
  return { slices: slicesOf(fields), refusal };
}

function originOf({ centre, referenceTime, grid }: GribField): RunOrigin {
  const key = [centre, referenceTime, ...Object.values(grid)].join();
  return { key, centre, issuedAt: referenceTime, grid };
}

/** Leaves out what says nothing new, such as GFS's run totals beside its buckets. */
function slicesOf(fields: readonly FileField[]): Slice<FileField>[] {
  const slices = new Map<string, Slice<FileField>>();
  const runsWithTerrain = new Set<string>();
  for (const field of fields) {
    const origin = originOf(field.grib);
    if (field.quantity === 'terrain') {
      if (runsWithTerrain.has(origin.key)) continue;
      runsWithTerrain.add(origin.key);
    }
    const key = `${origin.key} ${field.endHour}`;
    const slice = slices.get(key) ?? { origin, fields: [] };
    slices.set(key, slice);
    const twin = slice.fields.findIndex((other) => subjectOf(other) === subjectOf(field));
    if (twin < 0) slice.fields.push(field);
    // The shorter window wins, and an instant is the shortest.
    else if (field.startHour >= slice.fields[twin]!.startHour) slice.fields[twin] = field;
  }
  return [...slices.values()];
}

const subjectOf = ({ quantity }: Field): string => (quantity === 'meanCloud' ? 'cloud' : quantity);

/** One value per node of the field's grid, NaN where it is missing. */
export function readField({ file, quantity, grib }: FileField): Promise<DecodedField> {
  return withFile(file, async (source) => {
    const decoded = withRange(await decodeField(grib, source));
    // GRIB has no checksum, so this is the only guard against damage inside the numbers.
    const { label, plausible } = QUANTITIES[quantity];
    if (decoded.lowest < plausible[0] || decoded.highest > plausible[1]) {
      throw new DamagedGrib(`it holds impossible values of ${label}`);
    }
    return decoded;
  });
}

function withRange(values: Float32Array): DecodedField {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let node = 0; node < values.length; node++) {
    const value = values[node]!;
    if (value < lowest) lowest = value;
    if (value > highest) highest = value;
  }
  return { values, lowest, highest };
}
