import { z } from 'zod';
import type { Grant, Tokens } from './adapters/adapter';
import { callPlatform, parseReply } from './platform-http';
import type { Platform } from './platform-settings';

/** Short enough that a rider who waits on it gets an answer within the app's 15 s. */
const TIMEOUT_MS = 10_000;

/** What a platform sends to our callback when the rider allows access. */
export interface Approval {
  code: string;
  redirectUri: string;
  scope: string;
}

export interface Athlete {
  platform: string;
  athleteId: string;
}

export interface AthleteAccess extends Athlete {
  tokens: Tokens;
  scope: string;
}

const token = z.string().regex(/^[!-~]{1,8192}$/);
const tokenReply = z.object({
  access_token: token,
  refresh_token: token.nullish(),
  expires_at: z.number().nullish(),
  expires_in: z.number().nullish(),
  scope: z.string().nullish(),
});

function toTokens(reply: z.infer<typeof tokenReply>, now: number): Tokens {
  const { access_token, refresh_token, expires_at, expires_in } = reply;
  const stated = expires_at ? expires_at * 1000 : null;
  return {
    access: access_token,
    refresh: refresh_token ?? null,
    expiresAt: expires_in ? now + expires_in * 1000 : stated,
  };
}

// A shutdown does not cut these calls short: the reply may hold the only live refresh token.
function requestTokens(
  { adapter, client }: Platform,
  grant: Grant,
  now: () => number,
): Promise<Uint8Array[]> {
  return callPlatform(adapter, adapter.tokenRequest(client, grant), { timeoutMs: TIMEOUT_MS, now });
}

export function authorizeUrl(
  { adapter, client }: Platform,
  redirectUri: string,
  state: string,
): string {
  const query = new URLSearchParams({
    client_id: client.clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    state,
    ...adapter.authorize.params,
  });
  return `${client.authUrl}${adapter.authorize.path}?${query}`;
}

export async function exchangeCode(
  platform: Platform,
  { code, redirectUri, scope }: Approval,
  now: () => number,
): Promise<AthleteAccess> {
  const grant = { grant_type: 'authorization_code', code, redirect_uri: redirectUri } as const;
  const body = await requestTokens(platform, grant, now);
  const reply = parseReply(tokenReply, body);
  return {
    platform: platform.adapter.id,
    athleteId: parseReply(platform.adapter.athleteId, body),
    tokens: toTokens(reply, now()),
    // The callback's copy came through the browser, so the platform's own word goes first.
    scope: (reply.scope ?? scope).match(/[\w:.-]+/g)?.join(' ') ?? '',
  };
}

export async function refreshTokens(
  platform: Platform,
  refresh_token: string,
  now: () => number,
): Promise<Tokens> {
  const body = await requestTokens(platform, { grant_type: 'refresh_token', refresh_token }, now);
  const tokens = toTokens(parseReply(tokenReply, body), now());
  return { ...tokens, refresh: tokens.refresh ?? refresh_token };
}

export async function revokeTokens(
  { adapter, client }: Platform,
  tokens: Tokens,
  now: () => number,
  stop: AbortSignal,
): Promise<void> {
  const request = adapter.revokeRequest(client, tokens);
  await callPlatform(adapter, request, { timeoutMs: TIMEOUT_MS, now, stop });
}
