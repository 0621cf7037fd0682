import type { Migration } from 'kysely';
import * as firstSchema from './0001-first-schema';
import * as platforms from './0002-platforms';

/** Run in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-first-schema': firstSchema,
  '0002-platforms': platforms,
};
