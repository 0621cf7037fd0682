import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Real model output with ecCodes' values. It lies beside the repository, not in it. */
export const samplePath = (name: string): string =>
  fileURLToPath(new URL(`../../../../../shared/grib/${name}`, import.meta.url));

export const hasSamples = existsSync(samplePath('expected.json'));

export const readExpected = () =>
  hasSamples ? JSON.parse(readFileSync(samplePath('expected.json'), 'utf8')).files : {};
