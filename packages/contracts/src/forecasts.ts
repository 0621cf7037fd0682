import { z } from 'zod';
import { avoidedSchema, showerSchema } from './causes';
import { knownGarmentsSchema } from './garments';
import { preferencesSchema } from './preferences';
import { ifReadable, recommendationSchema } from './recommendation';
import { directionSchema, effortSchema, feltSchema, pauseSchema } from './ride-requests';
import { HOUR_MS } from './time';

const STALE_AFTER_MS = 3 * HOUR_MS;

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
  gustKmh: z.number().optional(),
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

/** The weather as the rider will meet it, on the ride clock. */
const outlookSchema = z.object({
  /** Pairs of km and real-feel, while pedalling. */
  feels: z.array(z.tuple([z.number(), z.number()])),
  /** The lowest real-feel on a long descent. */
  descentC: z.number().optional(),
  showers: z.array(showerSchema),
  precipProbPct: z.number(),
  /** Whether the clock and the segments' ETAs are over 15 minutes apart anywhere. */
  offTimetable: z.boolean(),
});
export type Outlook = z.infer<typeof outlookSchema>;

/** The ride out or the ride home. Forecasts made by 0.1.0 lack the optional fields. */
const legSchema = z.object({
  startAt: z.string(),
  finishAt: z.string().optional(),
  start: conditionsSchema,
  segments: z.array(segmentSchema),
  samples: z.array(conditionsSchema.extend({ segmentIndex: z.number() })),
  /** For each segment, its unbroken pieces of road as encoded polylines. */
  outline: z.array(z.array(z.string())),
  outlook: ifReadable(outlookSchema),
});
export type ForecastLeg = z.infer<typeof legSchema>;

export function finishOf({
  finishAt,
  segments,
}: Pick<ForecastLeg, 'finishAt' | 'segments'>): string {
  return finishAt ?? segments.at(-1)!.etaAt;
}

const betterStartSchema = z.object({
  startAt: z.string(),
  message: z.string(),
  avoids: ifReadable(avoidedSchema),
});
export type BetterStart = z.infer<typeof betterStartSchema>;

/** `skipped` is a ride that was called off. */
const feedbackSchema = z.enum([...feltSchema.options, 'skipped']);
export type Feedback = z.infer<typeof feedbackSchema>;

export const forecastSchema = legSchema.extend({
  id: z.string(),
  userId: z.string(),
  routeId: z.string(),
  routeName: z.string(),
  deviceId: z.string(),
  /** The route's own. */
  timeZone: z.string().optional(),
  durationMin: z.number(),
  /** The duration came from the rider's speed, and was not typed. */
  durationIsDefault: z.boolean().optional(),
  distanceKm: z.number(),
  effort: effortSchema,
  direction: directionSchema,
  joinKm: z.number().optional(),
  stops: z.array(pauseSchema).optional(),
  /** Equal for two forecasts whose advice read the same preferences. */
  preferencesKey: z.string().optional(),
  createdAt: z.string(),
  fetchedAt: z.string(),
  stale: z.boolean(),
  weather: weatherOriginSchema,
  rideHome: legSchema.optional(),
  betterStart: betterStartSchema.optional(),
  recommendation: recommendationSchema,
  feedback: ifReadable(feedbackSchema.nullable()),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const forecastPageSchema = z.object({
  forecasts: z.array(forecastSchema),
  nextCursor: z.string().nullable(),
});
export type ForecastPage = z.infer<typeof forecastPageSchema>;

/** All of a rider's forecasts, newest first, with only the fields that can change. */
export const forecastIndexSchema = z.object({
  forecasts: z.array(forecastSchema.pick({ id: true, feedback: true })),
});
export type ForecastIndex = z.infer<typeof forecastIndexSchema>;

export const nextRideSchema = z.object({
  forecast: forecastSchema.nullable(),
  /** The planned rides after that one, soonest first. */
  laterIds: z.array(z.string()),
  /** The last ride, while the rider has not said how it felt. */
  unrated: forecastSchema.nullable(),
});
export type NextRide = z.infer<typeof nextRideSchema>;

export const feedbackResponseSchema = z.object({ preferences: preferencesSchema });

export const patternSchema = z.object({
  routeId: z.string(),
  routeName: z.string().default(''),
  forecastCount: z.number(),
  averageStartTempC: z.number(),
  rainyCount: z.number(),
  topItems: knownGarmentsSchema,
});
export type Pattern = z.infer<typeof patternSchema>;

export const patternListSchema = z.object({ patterns: z.array(patternSchema) });
