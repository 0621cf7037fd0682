import { accountStrings } from './account';
import { adviceStrings } from './advice';
import { commonStrings } from './common';
import { forecastStrings } from './forecast';
import { ridesStrings } from './rides';

/**
 * Every visible string of the app. The advice's own sentences are in `@cwg/advice`, which the
 * server shares.
 */
export const strings = {
  ...commonStrings,
  ...accountStrings,
  ...ridesStrings,
  ...forecastStrings,
  ...adviceStrings,
};
