import type { Connection } from '@cwg/contracts';

export interface PlatformTables {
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
