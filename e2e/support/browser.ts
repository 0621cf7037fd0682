import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** In the zone of the generated routes. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Zurich',
};

/** CHROMIUM, or one on PATH, or else Playwright's own download. */
export function chromiumOptions() {
  const onPath = (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, 'chromium'));
  return { executablePath: process.env.CHROMIUM ?? onPath.find((path) => existsSync(path)) };
}
