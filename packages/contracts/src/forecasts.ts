import { z } from 'zod';
import { garmentSchema } from './garments';
import { recommendationSchema } from './recommendation';
import { MINUTE_MS } from './time';

export const HORIZON_MS = 7 * 24 * 60 * MINUTE_MS;
export const START_GRACE_MS = 15 * MINUTE_MS;
export const MAX_DURATION_MIN = 10 * 24 * 60;
const STALE_AFTER_MS = 3 * 60 * MINUTE_MS;

export const effortSchema = z.enum(['easy', 'moderate', 'hard'], {
  message: 'Effort must be easy, moderate or hard.',
});
export type Effort = z.infer<typeof effortSchema>;

export const directionSchema = z.enum(['forward', 'reverse'], {
  message: 'Direction must be forward or reverse.',
});
export type Direction = z.infer<typeof directionSchema>;

const durationRule = 'The duration must be whole minutes, from 1 minute to 10 days.';
export const durationSchema = z
  .number({ message: durationRule })
  .int(durationRule)
  .min(1, durationRule)
  .max(MAX_DURATION_MIN, durationRule);

const startRule =
  'The start must be an ISO 8601 time with its offset, such as 2027-01-09T09:00:00Z.';

export const forecastRequestSchema = z.object({
  routeId: z.string(),
  startAt: z
    .string()
    .datetime({ offset: true, message: startRule })
    .refine((text) => !Number.isNaN(Date.parse(text)), startRule),
  effort: effortSchema,
  direction: directionSchema,
  durationMin: durationSchema.optional(),
  /** Where the rider joins the route, in km from its own start whichever way it is ridden. */
  joinKm: z.number().min(0).optional(),
});
export type ForecastRequest = z.infer<typeof forecastRequestSchema>;

/** What is wrong with a start time, or null. */
export function startTimeProblem(startAt: number, now: number): string | null {
  if (startAt < now - START_GRACE_MS) return 'That start time has passed. Pick a time from now on.';
  if (startAt > now + HORIZON_MS) return 'Forecast available up to 7 days ahead';
  return null;
}

export function isStale(fetchedAt: string, now: number): boolean {
  return now - Date.parse(fetchedAt) > STALE_AFTER_MS;
}

const segmentSchema = z.object({
  index: z.number(),
  startKm: z.number(),
  endKm: z.number(),
  lat: z.number(),
  lon: z.number(),
  etaAt: z.string(),
  bearingDeg: z.number(),
});
export type Segment = z.infer<typeof segmentSchema>;

const conditionsSchema = z.object({
  tempC: z.number(),
  feelsLikeC: z.number(),
  windKmh: z.number(),
  windFromDeg: z.number(),
  precipProbPct: z.number(),
  precipMmH: z.number(),
  humidityPct: z.number().nullable(),
  uvIndex: z.number(),
  headwindKmh: z.number(),
  effectiveC: z.number(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

const weatherOriginSchema = z.object({
  source: z.enum(['sample', 'fixture', 'files']),
  issuedAt: z.string().optional(),
});
export type WeatherOrigin = z.infer<typeof weatherOriginSchema>;

export const forecastSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId: z.string(),
  routeName: z.string(),
  deviceId: z.string(),
  startAt: z.string(),
  durationMin: z.number(),
  distanceKm: z.number(),
  effort: effortSchema,
  direction: directionSchema,
  createdAt: z.string(),
  fetchedAt: z.string(),
  stale: z.boolean(),
  weather: weatherOriginSchema,
  start: conditionsSchema,
  segments: z.array(segmentSchema),
  samples: z.array(conditionsSchema.extend({ segmentIndex: z.number() })),
  /** For each segment, its unbroken pieces of road as encoded polylines. */
  outline: z.array(z.array(z.string())),
  recommendation: recommendationSchema,
});
export type Forecast = z.infer<typeof forecastSchema>;

export const forecastPageSchema = z.object({
  forecasts: z.array(forecastSchema),
  nextCursor: z.string().nullable(),
});
export type ForecastPage = z.infer<typeof forecastPageSchema>;

/** All of a rider's forecasts, newest first, with only the fields that can change. */
export const forecastIndexSchema = z.object({
  forecasts: z.array(forecastSchema.pick({ id: true })),
});
export type ForecastIndex = z.infer<typeof forecastIndexSchema>;

export const nextRideSchema = z.object({ forecast: forecastSchema.nullable() });

export const patternSchema = z.object({
  routeId: z.string(),
  routeName: z.string().default(''),
  forecastCount: z.number(),
  averageStartTempC: z.number(),
  rainyCount: z.number(),
  topItems: z.array(garmentSchema),
});
export type Pattern = z.infer<typeof patternSchema>;

export const patternListSchema = z.object({ patterns: z.array(patternSchema) });
