import type { Direction, Route, Visibility } from '@cwg/contracts';
import type { Kysely } from 'kysely';

// Instants are ISO 8601 text in UTC and flags are 0 or 1, which both databases read alike.
export interface Tables {
  users: {
    id: string;
    email: string | null;
    password_hash: string | null;
    /** JSON. */
    preferences: string;
    trial_started_at: string | null;
    created_at: string;
  };
  /** Outlives accounts, and so holds nothing about a person. */
  devices: {
    id: string;
    week_ends_at: string;
    forecasts_used: number;
    trial_used: number;
  };
  sessions: {
    token_hash: string;
    user_id: string;
    device_id: string;
    time_zone: string;
    created_at: string;
  };
  subscriptions: {
    user_id: string;
    store: 'local';
    period_end: string;
  };
  routes: {
    id: string;
    user_id: string;
    source: Route['source'];
    platform: string | null;
    connection_id: string | null;
    external_id: string | null;
    name: string;
    distance_km: number;
    /** Null when the route has no heights. */
    elevation_gain_m: number | null;
    hill_factor_forward: number;
    hill_factor_reverse: number;
    visibility: Visibility;
    created_at: string;
    deleted_at: string | null;
  };
  route_layouts: {
    route_id: string;
    direction: Direction;
    /** JSON. */
    layout: string;
  };
  route_tracks: {
    route_id: string;
    /** JSON. */
    course: string;
    /** JSON: the index of the first point of each unbroken piece. */
    piece_starts: string;
    points: Buffer;
  };
  forecasts: {
    id: string;
    user_id: string;
    route_id: string;
    idempotency_key: string | null;
    /** JSON: the request, to tell a retry from a reused key. */
    request: string;
    start_at: string;
    fetched_at: string;
    /** JSON: the little that a route's patterns are worked out from. */
    digest: string;
    /** JSON: the forecast as it was first answered, without `stale`. */
    body: string;
  };
}

export type Database = Kysely<Tables>;

export function instant(time: number): string {
  return new Date(time).toISOString();
}
