export interface AccountTables {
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
}
