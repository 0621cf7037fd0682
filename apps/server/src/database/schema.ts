import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { ForecastTables } from './tables/forecasts';
import type { PlatformTables } from './tables/platforms';
import type { RouteTables } from './tables/routes';

// Instants are ISO 8601 text in UTC and flags are 0 or 1, which both databases read alike.
export type Tables = AccountTables & RouteTables & ForecastTables & PlatformTables;

export type Database = Kysely<Tables>;
