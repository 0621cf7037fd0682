import { z } from 'zod';
import { deviceSchema } from './accounts';

/** A platform's id, such as `strava`. The server's list of adapters says which exist. */
export const platformSchema = z.string();

export const platformListSchema = z.object({
  platforms: z.array(
    z.object({
      platform: platformSchema,
      name: z.string(),
      /** False when the operator has given no credentials for it. */
      configured: z.boolean(),
      /** The words that the platform's terms ask for wherever its data is shown. */
      credit: z.string().nullable().default(null),
    }),
  ),
});
export type PlatformList = z.infer<typeof platformListSchema>;

const connectionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  platform: platformSchema,
  /** `revoked`: the rider withdrew access on the platform, and what came from it is deleted. */
  status: z.enum(['connected', 'expired', 'revoked']),
  /** Still connected, but the platform refused the last sync, which reconnecting may mend. */
  refused: z.boolean().default(false),
  externalAthleteId: z.string(),
  /** When the last complete sync ended. */
  lastSyncAt: z.string().nullable(),
  /** Set while a sync runs. `total` is null until the listing is in. */
  progress: z.object({ done: z.number(), total: z.number().nullable() }).nullable(),
  /** What stopped the last sync, or what it left out, fit to show to a rider. */
  problem: z.string().nullable(),
  /** Set when `problem` stopped the last sync. A paused one carries on by itself. */
  unfinished: z.enum(['failed', 'paused']).nullable().default(null),
});
export type Connection = z.infer<typeof connectionSchema>;

export function needsReconnect({ status, refused }: Connection): boolean {
  return status !== 'connected' || refused;
}

export const connectionsSchema = platformListSchema.extend({
  connections: z.array(connectionSchema),
  /** Over the rider's synced outdoor rides. */
  averageSpeedKmh: z.number().nullable(),
});
export type Connections = z.infer<typeof connectionsSchema>;

export const authorizationRequestSchema = z.object({
  /** Which of the server's two known links the browser returns through. */
  returnTo: z.enum(['app', 'web']).default('app'),
});

export const authorizationSchema = z.object({
  url: z.string(),
  /** Stays in the app that began the flow; the one-time code is worthless without it. */
  verifier: z.string(),
});
export type Authorization = z.infer<typeof authorizationSchema>;

export const redeemRequestSchema = z.object({
  code: z.string().max(200),
  verifier: z.string().max(200),
});
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

export const platformSignInRequestSchema = redeemRequestSchema.merge(deviceSchema);

export const disconnectQuerySchema = z.object({
  routes: z.enum(['keep', 'delete'], {
    message: 'Say what to do with the imported routes: routes=keep or routes=delete.',
  }),
});

export const syncRequestSchema = z.object({
  /** Sync only connections whose last sync was over 6 hours ago, or did not finish. */
  ifDue: z.boolean().default(false),
});

/** All that opens an account. */
export const waysInSchema = z.object({
  /** The address that signs in with a password, if the account has one. */
  email: z.string().nullable(),
  platforms: z.array(
    z.object({
      platform: platformSchema,
      name: z.string(),
      athleteId: z.string(),
      /** Whether removing it would also end a connection. */
      connected: z.boolean(),
      /** False for the last way in. */
      removable: z.boolean(),
    }),
  ),
});
export type WaysIn = z.infer<typeof waysInSchema>;
