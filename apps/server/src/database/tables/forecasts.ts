import type { Feedback } from '@cwg/contracts';

export interface ForecastTables {
  forecasts: {
    id: string;
    user_id: string;
    route_id: string;
    idempotency_key: string | null;
    /** JSON: the request, to tell a retry from a reused key. */
    request: string;
    start_at: string;
    fetched_at: string;
    /** JSON: the little that patterns and planned rides are worked out from. */
    digest: string;
    /** JSON: the forecast as it was first answered. */
    body: string;
  };
  /** The plan that the rider means: a route's latest forecast for a day. */
  planned_rides: {
    user_id: string;
    /** YYYY-MM-DD where the route is. */
    day: string;
    route_id: string;
    forecast_id: string;
    start_at: string;
    /** The start and the finish of the ride home, where there is one. */
    last_start_at: string;
    ends_at: string;
  };
  ride_feedback: {
    user_id: string;
    forecast_id: string;
    feedback: Feedback;
    /** What the answer did to the comfort offset, for a later answer to undo. */
    offset_step: number;
  };
}
