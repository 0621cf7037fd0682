import type { Grid } from '../../src';
import { encodeValues, octets, packBits, type PackingName } from './encode-values';

export interface FieldSpec {
  referenceTime: number;
  centre?: number;
  grid: Grid;
  /** Category and number, in discipline 0. */
  code: readonly [number, number];
  level: readonly [type: number, value: number];
  /** The forecast time: an instant, or the start of the window. */
  start: number;
  window?: { length: number; statistic: number };
  /** Code table 4.4. Hours by default. */
  timeUnit?: number;
  values: readonly number[];
  decimalScale?: number;
  packing?: PackingName;
  /** How NaN is stored. Without a bitmap it needs complex packing. */
  bitmap?: 'own' | 'previous';
  /** Template numbers to state in place of the true ones. */
  claim?: { grid?: number; product?: number; packing?: number; scanningMode?: number };
}

function section(number: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([octets(body.length + 5, 4), Buffer.of(number), body]);
}

function dateOctets(time: number): Buffer {
  const [year, ...rest] = new Date(time).toISOString().split(/\D/, 6).map(Number);
  return Buffer.concat([octets(year!, 2), Buffer.from(rest)]);
}

function gridSection({ grid, claim }: FieldSpec): Buffer {
  const angle = (degrees: number): Buffer => octets(Math.round(degrees * 1e6), 4);
  return section(
    3,
    Buffer.of(0),
    octets(grid.columns * grid.rows, 4),
    Buffer.of(0, 0),
    octets(claim?.grid ?? 0, 2),
    Buffer.of(6),
    Buffer.alloc(15),
    octets(grid.columns, 4),
    octets(grid.rows, 4),
    Buffer.alloc(8),
    angle(grid.firstLat),
    angle(grid.firstLon),
    Buffer.of(48),
    angle(grid.firstLat + (grid.rows - 1) * grid.latStep),
    angle((grid.firstLon + (grid.columns - 1) * grid.lonStep) % 360),
    angle(grid.lonStep),
    angle(Math.abs(grid.latStep)),
    Buffer.of(claim?.scanningMode ?? (grid.latStep > 0 ? 64 : 0)),
  );
}

function productSection(field: FieldSpec): Buffer {
  const { window, timeUnit = 1 } = field;
  return section(
    4,
    octets(0, 2),
    octets(field.claim?.product ?? (window ? 8 : 0), 2),
    Buffer.of(...field.code, 2, 0, 96, 0, 0, 0, timeUnit),
    octets(field.start, 4),
    Buffer.of(field.level[0], 0),
    octets(field.level[1], 4),
    Buffer.of(255, 0, 0, 0, 0, 0),
    ...(window
      ? [
          dateOctets(field.referenceTime + (field.start + window.length) * 3_600_000),
          Buffer.of(1, 0, 0, 0, 0, window.statistic, 2, timeUnit),
          octets(window.length, 4),
          Buffer.of(255, 0, 0, 0, 0),
        ]
      : []),
  );
}

function valueSections(field: FieldSpec): Buffer[] {
  const { bitmap, values, packing = 'simple', decimalScale = 2 } = field;
  const packed = bitmap ? values.filter((value) => !Number.isNaN(value)) : values;
  const { description, data } = encodeValues(packed, packing, decimalScale);
  if (field.claim?.packing !== undefined) description[1] = octets(field.claim.packing, 2);
  const presence = (): number[] => values.map((value) => (Number.isNaN(value) ? 0 : 1));
  return [
    section(5, ...description),
    bitmap === 'own'
      ? section(
          6,
          Buffer.of(0),
          packBits(presence(), () => 1),
        )
      : section(6, Buffer.of(bitmap ? 254 : 255)),
    section(7, ...data),
  ];
}

const encoded = new WeakMap<FieldSpec['values'], { format: string; sections: Buffer[] }>();

/** Generated runs repeat the same large arrays over many steps. */
function valueSectionsOnce(field: FieldSpec): Buffer[] {
  const format = [field.packing, field.bitmap, field.decimalScale, field.claim?.packing].join();
  if (encoded.get(field.values)?.format !== format) {
    encoded.set(field.values, { format, sections: valueSections(field) });
  }
  return encoded.get(field.values)!.sections;
}

/** One GRIB2 message, for tests and benchmarks. Further fields share the first one's grid. */
export function encodeMessage(first: FieldSpec, ...others: FieldSpec[]): Buffer {
  const body = Buffer.concat([
    section(
      1,
      octets(first.centre ?? 7, 2),
      Buffer.of(0, 0, 2, 1, 1),
      dateOctets(first.referenceTime),
      Buffer.of(0, 1),
    ),
    gridSection(first),
    ...[first, ...others].flatMap((field) => [productSection(field), ...valueSectionsOnce(field)]),
    Buffer.from('7777'),
  ]);
  return Buffer.concat([
    Buffer.from('GRIB'),
    Buffer.of(0, 0, 0, 2, 0, 0),
    octets(body.length + 16, 6),
    body,
  ]);
}
