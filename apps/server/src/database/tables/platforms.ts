import type { Connection } from '@cwg/contracts';
import type { Generated } from 'kysely';

export interface PlatformTables {
  /** A visit to a platform's approval page, until the app can no longer repeat its redeeming. */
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
    /** Set while a server exchanges the code. */
    claimed_until: string | null;
    /** Sealed: how that ended. */
    outcome: string | null;
  };
  /** The account that an athlete opens. Every connection's athlete is here, with its user. */
  ways_in: {
    platform: string;
    athlete_id: string;
    user_id: string;
  };
  connections: {
    id: string;
    user_id: string;
    platform: string;
    athlete_id: string;
    /** A disconnected row is never shown. It remembers whose routes were kept, and their versions. */
    status: Connection['status'] | 'disconnected';
    refused: Generated<number>;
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
    /** Null when the lease is not for a sync. */
    progress_done: number | null;
    progress_total: number | null;
    /** When all the rides were last read. */
    history_read_at: string | null;
    /** How far a reading of them got before a rate limit paused it. */
    history_pages: Generated<number>;
    /** The end of the day for which `reads` counts this connection's part of an allowance. */
    reads_day: string | null;
    reads: Generated<number>;
    /** Webhook events that say access was revoked, and that are still to be confirmed. */
    revocation_reports: Generated<number>;
    next_check_at: string | null;
  };
  /** What is left of a platform's limits on all our riders together. */
  allowances: {
    platform: string;
    quarter_ends_at: string;
    quarter_limit: number;
    quarter_left: number;
    day_ends_at: string;
    day_limit: number;
    day_left: number;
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
    /** Not yet seen in the listing that is being read. */
    in_doubt: number;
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
