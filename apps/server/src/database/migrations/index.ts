import type { Migration } from 'kysely';
import * as firstSchema from './0001-first-schema';
import * as platforms from './0002-platforms';
import * as routeCleaning from './0003-route-cleaning';
import * as sessions from './0004-sessions';
import * as waysIn from './0005-ways-in';
import * as rideDays from './0006-ride-days';
import * as newGarments from './0007-new-garments';

/** Run in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-first-schema': firstSchema,
  '0002-platforms': platforms,
  '0003-route-cleaning': routeCleaning,
  '0004-sessions': sessions,
  '0005-ways-in': waysIn,
  '0006-ride-days': rideDays,
  '0007-new-garments': newGarments,
};
