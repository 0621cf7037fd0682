import type { Direction, Route, Visibility } from '@cwg/contracts';
import type { Generated } from 'kysely';

export interface RouteTables {
  routes: {
    id: string;
    user_id: string;
    source: Route['source'];
    platform: string | null;
    connection_id: string | null;
    external_id: string | null;
    /** Whose route it is on the platform. Null for a file, and where 0.1.0 did not record it. */
    athlete_id: string | null;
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
    /** As recorded, before any cleaning. */
    points: Buffer;
  };
  /** Missing for a route that 0.1.0 stored, until it is next used. */
  route_surveys: {
    route_id: string;
    /** Of the code that made the course, the layouts and the route's figures. */
    version: number;
    time_zone: string;
    /** JSON. */
    notices: string;
    /** A hash of the recorded places and heights, by which a second import is known. */
    fingerprint: string;
  };
}
