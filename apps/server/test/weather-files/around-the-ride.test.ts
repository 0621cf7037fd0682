import { describe, expect, test } from 'vitest';
import { GRID, ISSUED, openFolder, openRun, steadyRain, twoRuns, without } from './folder-harness';
import { hoursFrom } from './generated-run';

const COARSE = { ...GRID, latStep: 0.5, lonStep: 0.5 };
const OTHER_CROP = { ...GRID, firstLat: 46, firstLon: 6.5 };
const STRANGERS = [
  ['a coarser grid', { grid: COARSE }],
  ['another producer', { format: { centre: 98 } }],
];

describe('the hours around a ride', () => {
  test('come from its own run as far as that has them, with no borrowed rain', async () => {
    const ask = await (await openRun()).ride(4, 6);
    expect((await ask(-12, 20)).hourNumbers).toEqual(hoursFrom(0, 11));
    expect((await ask(8, 9)).hourNumbers).toEqual([8, 9]);
    expect((await ask(30, 35)).hourNumbers).toEqual([]);
  });

  test('stop at a hole on either side', async () => {
    const ask = await (await openRun({ hours: without(2, 10) })).ride(5, 6);
    expect((await ask(-3, 15)).hourNumbers).toEqual(hoursFrom(3, 8));
  });

  test.each([
    ['the same crop', GRID],
    ['another crop', OTHER_CROP],
  ])('before the first step come from an older run on %s', async (_, grid) => {
    const { ride } = await openFolder(twoRuns({}, { grid, rainBucket: steadyRain(2) }).dir);
    const { each, hourNumbers, issuedAt } = await (await ride(1, 2))(-15, 2);
    expect([issuedAt, hourNumbers]).toEqual([ISSUED, hoursFrom(-6, 2)]);
    expect(each('tempC')).toEqual([5, 5, 5, 5, 5, 5, 10, 10, 10]);
    expect(each('precipMmH')).toEqual([2, 2, 2, 2, 2, 2, 0, 0, 0]);
  });

  test('after the last step of an arriving run come from the older one', async () => {
    const { dir } = twoRuns({ hours: hoursFrom(0, 4) }, { rainBucket: steadyRain(2) });
    const ask = await (await openFolder(dir)).ride(1, 2);
    expect((await ask(2, 6)).each('precipMmH')).toEqual([0, 0, 2, 2, 2]);
  });

  test.each(STRANGERS)('do not come from %s, whose heights differ', async (_, older) => {
    const ask = await (await openFolder(twoRuns({}, older).dir)).ride(1, 2);
    expect((await ask(-5, 2)).hourNumbers).toEqual([0, 1, 2]);
  });
});

describe('terrain', () => {
  const terrain = (lat) => (lat - 45) * 400;
  const elevation = async (newer, older) => {
    const { forecast } = await openFolder(twoRuns(newer, older).dir);
    const { issuedAt, elevationM } = await forecast(1, 2);
    expect(issuedAt).toBe(ISSUED);
    return elevationM && Math.round(elevationM);
  };

  test("is the run's own where it has one", async () => {
    expect(await elevation({ terrain: 300 }, { terrain })).toBe(300);
  });

  test.each([
    ['an older run', {}],
    ['another crop', { grid: OTHER_CROP }],
    ['a file with no weather', { hours: [0], temperature: undefined, windU: undefined }],
  ])('comes from %s where the run lacks it', async (_, older) => {
    expect(await elevation({}, { terrain, ...older })).toBe(800);
  });

  test.each(STRANGERS)('does not come from %s', async (_, older) => {
    expect(await elevation({}, { terrain, ...older })).toBeUndefined();
  });
});
