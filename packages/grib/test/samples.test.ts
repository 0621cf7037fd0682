import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasSamples, readExpected, samplePath } from './support';
import { readAll } from './support/read-bytes';

const REFUSED = {
  'refuse-grib1-gfs-2013021406.grb': 'GRIB1',
  'refuse-jpeg2000.grib2': 'JPEG 2000 packing',
  'refuse-polar-grid.grib2': 'polar stereographic grid',
  'ecmwf-global-t2m-2026063000.grib2': 'CCSDS packing',
  'ecmwf-global-cloud-2026031000.grib2': 'CCSDS packing',
  'gefs-mean-france-2020081506-f006.grib2': 'derived ensemble product',
};
const expected = readExpected();
const read = (name) => readAll(readFileSync(samplePath(name)));

describe.skipIf(!hasSamples)('real files', () => {
  test.each(Object.entries(REFUSED))('%s is refused as %s', async (name, feature) => {
    const fields = await read(name);
    expect(fields).toHaveLength(expected[name].fieldCount);
    for (const field of fields) expect(field.refused).toContain(feature);
  });

  test.for(Object.keys(expected).filter((name) => !REFUSED[name]))(
    '%s matches ecCodes',
    async (name) => {
      const file = expected[name];
      const fields = await read(name);
      expect(fields).toHaveLength(file.fieldCount);
      expect(fields.filter((field) => field.refused)).toEqual([]);

      for (const wanted of file.values) {
        const { grid, values, ...field } = fields[wanted.field];
        const [levelType, levelValue] = wanted.level.split(':').map(Number);
        expect(`${field.discipline}/${field.category}/${field.number}`).toBe(wanted.code);
        expect(field).toMatchObject({
          referenceTime: Date.parse(file.referenceTime),
          startHour: wanted.startHour,
          endHour: wanted.endHour,
          levelType,
        });
        // ecCodes reports pressure in hPa, and potential vorticity without its sign.
        if (levelType === 103) expect(field.levelValue).toBe(levelValue);
        expect([grid.columns, grid.rows]).toEqual([file.grid.ni, file.grid.nj]);

        file.nodes.forEach(({ lat, lon }, index) => {
          const row = Math.round((lat - grid.firstLat) / grid.latStep);
          const column = Math.round(((lon - grid.firstLon + 360) % 360) / grid.lonStep);
          const value = values[row * grid.columns + column];
          const truth = wanted.atNodes[index];
          if (truth === null) expect(value).toBeNaN();
          else expect(Math.abs(value - truth)).toBeLessThanOrEqual(1e-6 * Math.abs(truth) + 2e-5);
        });
      }
    },
  );

  test('a constant field without groups or data reads as its reference value', async () => {
    const fields = await read('gfs-global-2p5-2011100800-f072.grib2');
    const icePellets = fields.find((field) => field.category === 1 && field.number === 194);
    expect(new Set(icePellets.values)).toEqual(new Set([0]));
  });
});
