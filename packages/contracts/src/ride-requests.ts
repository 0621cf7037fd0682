import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from './time';

export const HORIZON_MS = 7 * DAY_MS;
export const START_GRACE_MS = 15 * MINUTE_MS;
export const MAX_DURATION_MIN = 10 * 24 * 60;
export const MAX_STOPS = 10;
export const MAX_STOP_MIN = 24 * 60;

export const effortSchema = z.enum(['easy', 'moderate', 'hard'], {
  message: 'Effort must be easy, moderate or hard.',
});
export type Effort = z.infer<typeof effortSchema>;

export const directionSchema = z.enum(['forward', 'reverse'], {
  message: 'Direction must be forward or reverse.',
});
export type Direction = z.infer<typeof directionSchema>;

function wholeMinutes(most: number, rule: string): z.ZodNumber {
  return z.number({ message: rule }).int(rule).min(1, rule).max(most, rule);
}

export const durationSchema = wholeMinutes(
  MAX_DURATION_MIN,
  'The duration must be whole minutes, from 1 minute to 10 days.',
);

function instantSchema(name: string): z.ZodType<string> {
  const rule = `${name} must be an ISO 8601 time with its offset, such as 2027-01-09T09:00:00Z.`;
  return z
    .string()
    .datetime({ offset: true, message: rule })
    .refine((text) => !Number.isNaN(Date.parse(text)), rule);
}

const placeRule = 'A stop must be some way past the start.';
/** A planned stop, such as a café, `km` along the ride. */
export const pauseSchema = z.object({
  km: z.number({ message: placeRule }).positive(placeRule),
  minutes: wholeMinutes(MAX_STOP_MIN, 'A stop lasts whole minutes, from 1 minute to 24 hours.'),
});
export type Pause = z.infer<typeof pauseSchema>;

export const forecastRequestSchema = z.object({
  routeId: z.string(),
  startAt: instantSchema('The start'),
  effort: effortSchema,
  direction: directionSchema,
  /** Riding time, without the stops. */
  durationMin: durationSchema.optional(),
  /** Where the rider joins the route, in km from its own start whichever way it is ridden. */
  joinKm: z.number().min(0).optional(),
  stops: z.array(pauseSchema).max(MAX_STOPS, `A ride has at most ${MAX_STOPS} stops.`).optional(),
  /** When the ride home starts. */
  returnAt: instantSchema('The ride home’s start').optional(),
});
export type ForecastRequest = z.infer<typeof forecastRequestSchema>;

/** What is wrong with a start time, or null. */
export function startTimeProblem(startAt: number, now: number): string | null {
  if (startAt < now - START_GRACE_MS) return 'That start time has passed. Pick a time from now on.';
  if (startAt > now + HORIZON_MS) return 'Forecast available up to 7 days ahead';
  return null;
}

export const feltSchema = z.enum(['cold', 'right', 'warm'], {
  message: 'Say whether it felt cold, right or warm.',
});
export type Felt = z.infer<typeof feltSchema>;

export const feedbackRequestSchema = z.object({ felt: feltSchema });
