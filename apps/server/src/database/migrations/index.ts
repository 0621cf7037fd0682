import type { Migration } from 'kysely';
import * as firstSchema from './0001-first-schema';

/** Run in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-first-schema': firstSchema,
};
