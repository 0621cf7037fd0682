import { z } from 'zod';
import { platformSchema } from './connections';

export const MAX_GPX_BYTES = 100 * 1024 * 1024;
export const GPX_TOO_LARGE = 'That file is over 100 MB. Export the route with fewer points.';

export const visibilitySchema = z.enum(['public', 'followers', 'private']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** What an import left out or changed. The message is fit to show, whatever the kind. */
const routeNoticeSchema = z.object({ kind: z.string(), message: z.string() });
export type RouteNotice = z.infer<typeof routeNoticeSchema>;

export const routeSchema = z.object({
  id: z.string(),
  userId: z.string(),
  source: z.enum(['platform', 'gpx']),
  platform: platformSchema.nullable(),
  connectionId: z.string().nullable(),
  externalId: z.string().nullable(),
  name: z.string(),
  distanceKm: z.number(),
  elevationGainM: z.number(),
  /** False when the file had no heights, so that a gain of 0 means unknown. */
  hasElevation: z.boolean(),
  /** Riding time as a multiple of the same distance on the flat. */
  hillFactor: z.object({ forward: z.number(), reverse: z.number() }),
  visibility: visibilitySchema,
  createdAt: z.string(),
  // The server always sends these three. A route that 0.1.0 saved on a device lacks them.
  /** The IANA zone of the route's start. */
  timeZone: z.string().optional(),
  notices: z.array(routeNoticeSchema).optional(),
  /** When its latest forecast was made. */
  lastForecastAt: z.string().nullish(),
});
export type Route = z.infer<typeof routeSchema>;

/** The different rides in one file. Send the file again with `?track=` to take another. */
const trackChoiceSchema = z.object({
  chosen: z.number(),
  /** A name is empty where the file gives none. */
  options: z.array(z.object({ track: z.number(), name: z.string(), distanceKm: z.number() })),
});
export type TrackChoice = z.infer<typeof trackChoiceSchema>;

/** The answer to an import: the route, and what holds for this call only. */
export const importedRouteSchema = routeSchema.extend({
  /** The rider had this route before the call, and no second one was made. */
  alreadyImported: z.boolean().optional(),
  choice: trackChoiceSchema.optional(),
});
export type ImportedRoute = z.infer<typeof importedRouteSchema>;

export const routePageSchema = z.object({
  routes: z.array(routeSchema),
  nextCursor: z.string().nullable(),
});
export type RoutePage = z.infer<typeof routePageSchema>;

const coursePointSchema = z.object({
  km: z.number(),
  lat: z.number(),
  lon: z.number(),
  eleM: z.number().nullable(),
});
export type CoursePoint = z.infer<typeof coursePointSchema>;

/** A route thinned for planning: unbroken pieces of road, with true distance and filtered height. */
export const courseSchema = z.object({ pieces: z.array(z.array(coursePointSchema)) });
export type Course = z.infer<typeof courseSchema>;
