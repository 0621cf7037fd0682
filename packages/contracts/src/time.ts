export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds as the ISO 8601 text in which instants travel and are stored. */
export function instantOf(time: number): string {
  return new Date(time).toISOString();
}
