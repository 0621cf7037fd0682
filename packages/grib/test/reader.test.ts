import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DamagedGrib, GribError, MAX_GRID_NODES } from '../src';
import { encodeMessage, hasSamples, samplePath } from './support';
import { readAll } from './support/read-bytes';

const PACKINGS = ['simple', 'complex', 'differenced-1', 'differenced-2'];
const grid = { columns: 8, rows: 5, firstLat: -10, firstLon: 359, latStep: 0.5, lonStep: 0.5 };
const ramp = Array.from({ length: 40 }, (_, node) => ((node * node) % 23) - 7);
const holed = ramp.map((value, node) => (node % 3 === 0 ? NaN : value));
const field = (changes = {}) => ({
  referenceTime: Date.parse('2026-03-01T06:00:00Z'),
  grid,
  code: [0, 0],
  level: [103, 2],
  start: 3,
  values: ramp,
  decimalScale: 0,
  ...changes,
});
const readOne = async (changes) => (await readAll(encodeMessage(field(changes))))[0];

describe('values', () => {
  const runs = fc.array(
    fc.tuple(
      fc.oneof(fc.integer({ min: -99_999, max: 99_999 }), fc.constant(NaN)),
      fc.integer({ min: 1, max: 25 }),
    ),
    { minLength: 1, maxLength: 40 },
  );

  test.each(PACKINGS)('%s packing gives back what was packed', async (packing) => {
    await fc.assert(
      fc.asyncProperty(runs, fc.boolean(), async (pairs, withBitmap) => {
        const pattern = pairs.flatMap(([value, times]) => Array(times).fill(value));
        const values = ramp.map((_, node) => pattern[node % pattern.length]);
        const bitmap = withBitmap || packing === 'simple' ? 'own' : undefined;
        expect([...(await readOne({ values, packing, bitmap })).values]).toEqual(values);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('codes of 32 bits keep their top bit', async () => {
    const values = ramp.map((_, node) => (node % 2) * 2 ** 31 + node * 256);
    expect([...(await readOne({ values })).values]).toEqual(values);
  });

  test('a negative decimal scale multiplies', async () => {
    const values = ramp.map((value) => value * 100);
    expect([...(await readOne({ values, decimalScale: -2 })).values]).toEqual(values);
  });

  test('a second field in a message can reuse the bitmap of the first', async () => {
    const doubled = holed.map((value) => value * 2);
    const fields = await readAll(
      encodeMessage(
        field({ values: holed, bitmap: 'own' }),
        field({ values: doubled, bitmap: 'previous' }),
      ),
    );
    expect(fields.map(({ values }) => [...values])).toEqual([holed, doubled]);
  });
});

describe('headers', () => {
  test('a southern grid across the zero meridian keeps its place', async () => {
    expect((await readOne()).grid).toEqual(grid);
  });

  test.each([
    [0, 180, 90, 3, 4.5],
    [2, 1, 1, 24, 48],
    [11, 2, 1, 12, 18],
  ])('time unit %i is turned into hours', async (timeUnit, start, length, startHour, endHour) => {
    expect(await readOne({ timeUnit, start, window: { length, statistic: 1 } })).toMatchObject({
      startHour,
      endHour,
      statistic: 'accumulation',
    });
  });

  test.each([
    [{ claim: { grid: 30 } }, 'Lambert conformal grid (template 3.30)'],
    [{ claim: { product: 1 } }, 'ensemble member product (template 4.1)'],
    [{ claim: { packing: 42 } }, 'CCSDS packing (template 5.42)'],
    [{ claim: { scanningMode: 128 } }, 'scanning mode 128'],
    [{ timeUnit: 3 }, 'time unit 3'],
    [
      { grid: { ...grid, columns: MAX_GRID_NODES / 2 + 1, rows: 2 } },
      `a grid of more than ${MAX_GRID_NODES} nodes`,
    ],
  ])('%j is refused by name, and the next field is still read', async (changes, feature) => {
    const bytes = Buffer.concat([encodeMessage(field(changes)), encodeMessage(field())]);
    const [refused, usable] = await readAll(bytes);
    expect(refused.refused).toBe(`${feature} is not supported`);
    expect([...usable.values]).toEqual(ramp);
  });

  test('a bulletin heading and a closing newline are passed over', async () => {
    const parts = ['YTPA85 KWBC 010600\r\r\n', encodeMessage(field()), '\n'];
    expect(await readAll(Buffer.concat(parts.map((part) => Buffer.from(part))))).toHaveLength(1);
  });
});

describe('damage', () => {
  const messages = PACKINGS.flatMap((packing) => [
    encodeMessage(field({ packing, values: holed, bitmap: 'own' })),
    encodeMessage(field({ packing, window: { length: 3, statistic: 1 } })),
  ]);

  test('a file cut anywhere inside a message is damaged', async () => {
    const [first, second] = messages;
    for (let length = 1; length < second.length; length++) {
      const bytes = Buffer.concat([first, second.subarray(0, length)]);
      await expect(readAll(bytes)).rejects.toThrow(DamagedGrib);
    }
  });

  test.each([
    ['the file is empty', Buffer.alloc(0)],
    ['not a GRIB file', Buffer.from('<html>404 Not Found</html>')],
    ['not a GRIB file', Buffer.from('These GRIB files come from NOAA.')],
    ['half-copied', Buffer.concat([messages[0], Buffer.alloc(4096)])],
  ])('says "%s"', async (reason, bytes) => {
    await expect(readAll(bytes)).rejects.toThrow(reason);
  });

  /** Damaged bytes give a GribError, or no more values than the grid had before. */
  async function survivesDamage(original, numRuns) {
    const nodes = (await readAll(original))[0].values.length;
    const position = fc.oneof(
      fc.nat(Math.min(260, original.length - 1)),
      fc.nat(original.length - 1),
    );
    const edit = fc.tuple(position, fc.oneof(fc.constantFrom(0, 127, 128, 255), fc.nat(255)));
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 4 }), async (edits) => {
        const bytes = Buffer.from(original);
        for (const [at, byte] of edits) bytes[at] = byte;
        const outcome = await readAll(bytes).catch((error) => error);
        if (!Array.isArray(outcome)) expect(outcome).toBeInstanceOf(GribError);
        else for (const { values } of outcome) expect(values?.length ?? nodes).toBe(nodes);
      }),
      { seed: 2, numRuns },
    );
  }

  test('seeded damage to generated messages is survived', async () => {
    for (const message of messages) await survivesDamage(message, 1000);
  });

  test.skipIf(!hasSamples).each([
    ['gfs-global-2p5-2011100800-f072.grib2', 150],
    ['gfs-crop-t2m-2026072918-f000.grib2', 300],
    ['gfs-global-constant.grib2', 100],
    ['gfs-global-bitmap.grib2', 30],
    ['gfs-global-inband-missing.grib2', 30],
  ])('seeded damage to %s is survived', async (name, numRuns) => {
    await survivesDamage(readFileSync(samplePath(name)), numRuns);
  });
});
