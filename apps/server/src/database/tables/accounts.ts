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
    /** Right to within an hour. */
    last_used_at: string;
  };
  /** The devices that an account last signed in on. They stay through a sign-out. */
  known_devices: {
    user_id: string;
    device_id: string;
    signed_in_at: string;
  };
  reset_codes: {
    user_id: string;
    code_hash: string;
    expires_at: string;
    /** A spent code is kept, to tell a retry of its reset from a wrong code. */
    spent: number;
  };
  subscriptions: {
    user_id: string;
    store: 'local';
    period_end: string;
  };
}
