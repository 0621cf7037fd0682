export interface ForecastTables {
  forecasts: {
    id: string;
    user_id: string;
    route_id: string;
    route_name: string;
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
