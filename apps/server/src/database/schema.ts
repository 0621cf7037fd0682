import type { Connection, Direction, Route, Visibility } from '@cwg/contracts';
import type { Generated, Kysely } from 'kysely';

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
    /** The rider deleted this synced route, so no sync brings it back. */
    dismissed: Generated<number>;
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
  /** A visit to a platform's approval page, until the app redeems it. */
  authorizations: {
    state_hash: string;
    platform: string;
    /** Null for a platform sign-in. */
    user_id: string | null;
    verifier_hash: string;
    expires_at: string;
    code_hash: string | null;
    /** Sealed: what the platform sent to the callback. */
    approval: string | null;
  };
  connections: {
    id: string;
    user_id: string;
    platform: string;
    athlete_id: string;
    /** A revoked row is kept only as the last way to sign in to its account. */
    status: Connection['status'];
    /** Sealed. */
    tokens: string | null;
    scope: string;
    last_sync_at: string | null;
    /** Null while the last sync is unfinished. */
    due_at: string | null;
    /** When the server takes up a sync that was paused or cut off. */
    resume_at: string | null;
    problem: string | null;
    lease_id: string | null;
    lease_until: string | null;
    progress_done: number | null;
    progress_total: number | null;
  };
  /** The version of each platform route whose geometry was last fetched, imported or not. */
  route_versions: {
    connection_id: string;
    external_id: string;
    version: string;
    unusable: number;
  };
  activities: {
    connection_id: string;
    external_id: string;
    route_id: string | null;
    started_at: string;
    duration_min: number;
    avg_speed_kmh: number;
  };
  /** Tokens still to be revoked. Outlives accounts, and so names no one. */
  revocations: {
    id: string;
    platform: string;
    /** A keyed hash, by which reconnecting calls the revocation off. */
    athlete_mark: string;
    /** Sealed. */
    tokens: string;
    created_at: string;
    retry_at: string;
  };
}

export type Database = Kysely<Tables>;
