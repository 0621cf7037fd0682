import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { ISSUED, OLDER, olderRun, openFolder, run, tempFolder } from './folder-harness';
import { writeRun } from './generated-run';

// A stand-in for the disk's free space: a test cannot fill a real disk.
vi.mock('node:fs/promises', async (original) => ({ ...(await original()), statfs: vi.fn() }));
const setDisk = (blocks, bavail) => statfs.mockResolvedValue({ bsize: 1e6, blocks, bavail });

test.each([
  ['250 MB of a large disk', 100_000, 250],
  ['a twentieth of a small one', 1000, 50],
])('the store leaves %s free, and the older run serves meanwhile', async (_, diskMb, spareMb) => {
  const dir = tempFolder();
  writeRun(join(dir, 'old'), olderRun());
  setDisk(diskMb, spareMb + 1);
  const { forecast, faults, scan } = await openFolder(dir);

  setDisk(diskMb, spareMb);
  writeRun(join(dir, 'new'), run());
  await scan();
  expect(faults).toMatchObject([{ outcome: 'unstored', reason: 'ENOSPC' }]);
  expect((await forecast(1, 2)).issuedAt).toBe(OLDER);

  setDisk(diskMb, spareMb + 1);
  await scan();
  expect([(await forecast(1, 2)).issuedAt, faults]).toEqual([ISSUED, []]);
});
