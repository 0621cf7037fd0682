import { z } from 'zod';
import { preferencesSchema, unitsSchema } from './preferences';

export const credentialsSchema = z.object({
  email: z
    .string({ message: 'Enter your e-mail address.' })
    .trim()
    .toLowerCase()
    .max(254, 'That e-mail address is too long.')
    .email('Enter an e-mail address like name@example.com.'),
  password: z
    .string({ message: 'Enter a password.' })
    .min(8, 'Use a password of at least 8 characters.')
    .max(256, 'Use a password of at most 256 characters.'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const deviceSchema = z.object({
  deviceId: z.string().uuid('The device id must be a UUID.').toLowerCase(),
  timeZone: z.string().max(64),
  /** The units that a new account starts with. */
  units: unitsSchema.optional(),
});
export type Device = z.infer<typeof deviceSchema>;

export const signInRequestSchema = credentialsSchema.merge(deviceSchema);

export const userSchema = z.object({
  id: z.string(),
  /** Null for an account made by platform sign-in. */
  email: z.string().nullable(),
  createdAt: z.string(),
  plan: z.enum(['free', 'trial', 'pro']),
  trialEligible: z.boolean(),
  trialStartedAt: z.string().nullable(),
  trialEndsAt: z.string().nullable(),
  proExpiresAt: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const userResponseSchema = z.object({ user: userSchema });

const quotaSchema = z.object({ limit: z.number(), remaining: z.number(), resetsAt: z.string() });
export type Quota = z.infer<typeof quotaSchema>;

export const meSchema = z.object({
  user: userSchema,
  preferences: preferencesSchema,
  quota: quotaSchema,
  timeZone: z.string(),
  /** Whether the server runs the demo, which offers a sample route. */
  demo: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;
