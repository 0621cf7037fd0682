import { z } from 'zod';
import { preferencesSchema, unitsSchema } from './preferences';

const passwordSchema = z
  .string({ message: 'Enter a password.' })
  .min(8, 'Use a password of at least 8 characters.')
  .max(256, 'Use a password of at most 256 characters.');

export const credentialsSchema = z.object({
  email: z
    .string({ message: 'Enter your e-mail address.' })
    .trim()
    .toLowerCase()
    .max(254, 'That e-mail address is too long.')
    .email('Enter an e-mail address like name@example.com.'),
  password: passwordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const deviceSchema = z.object({
  deviceId: z.string().uuid('The device id must be a UUID.').toLowerCase(),
  timeZone: z.string().max(64),
  /** The units that a new account starts with. */
  units: unitsSchema.optional(),
});
export type Device = z.infer<typeof deviceSchema>;

export const signInRequestSchema = credentialsSchema.merge(deviceSchema).extend({
  /** Whether an unknown address makes a new account, as it does when this is left out. */
  create: z.boolean().optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

const currentPasswordRule = 'Enter your current password.';
export const passwordChangeSchema = z.object({
  currentPassword: z
    .string({ message: currentPasswordRule })
    .min(1, currentPasswordRule)
    .max(256, currentPasswordRule),
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const RESET_CODE_HOURS = 24;

const codeRule = 'Enter the reset code that you were given.';
/** `password` is the new one. */
export const passwordResetSchema = credentialsSchema.extend({
  code: z.string({ message: codeRule }).trim().min(1, codeRule).max(64, codeRule),
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordResetRequestSchema = passwordResetSchema.merge(deviceSchema);

export const accountDeletionQuerySchema = z.object({
  /** Lets a retry learn that the account is gone, although its token went with it. */
  userId: z.string().uuid('The user id must be a UUID.').toLowerCase().optional(),
});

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
