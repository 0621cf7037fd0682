import { instantOf, type Authorization, type RedeemRequest } from '@cwg/contracts';
import { hashToken, newToken } from '../accounts/tokens';
import { ApiError } from '../http/api-error';
import { WEB_BASE } from '../http/web-app';
import type { Services } from '../services';
import { authorizeUrl, exchangeCode, type Approval, type AthleteAccess } from './oauth';
import { PlatformError } from './platform-error';
import { requirePlatform } from './platforms';

const APP_LINK = 'cyclingweathergear://authorized';
const STATE_LIFE_MS = 10 * 60_000;
/** As long as the shortest-lived of the platforms' own codes. */
const CODE_LIFE_MS = 2 * 60_000;

export interface Visit {
  platform: string;
  returnTo: 'app' | 'web';
}

// The way back is in the path, since intervals.icu sends a refusal without the state.
function callbackUrl({ platforms }: Services, { platform, returnTo }: Visit): string {
  return `${platforms.publicUrl()}/connections/${platform}/callback/${returnTo}`;
}

/** Begins a connection for this user or, with none, a platform sign-in. */
export async function beginAuthorization(
  services: Services,
  visit: Visit,
  userId: string | null,
): Promise<Authorization> {
  const platform = requirePlatform(services.platforms, visit.platform);
  const [state, verifier] = [newToken(), newToken()];
  await services.db
    .insertInto('authorizations')
    .values({
      state_hash: hashToken(state),
      platform: visit.platform,
      user_id: userId,
      verifier_hash: hashToken(verifier),
      expires_at: instantOf(services.now() + STATE_LIFE_MS),
    })
    .execute();
  return { url: authorizeUrl(platform, callbackUrl(services, visit), state), verifier };
}

async function recordAnswer(
  services: Services,
  visit: Visit,
  { state = '', code, scope = '', error }: Record<string, string | undefined>,
): Promise<{ code: string } | { error: 'denied' | 'expired' | 'failed' }> {
  const { db, now, platforms } = services;
  if (error || !code) {
    await db.deleteFrom('authorizations').where('state_hash', '=', hashToken(state)).execute();
    return { error: error === 'access_denied' ? 'denied' : 'failed' };
  }
  const approval: Approval = { code, scope, redirectUri: callbackUrl(services, visit) };
  const oneTimeCode = newToken();
  const { numUpdatedRows } = await db
    .updateTable('authorizations')
    .set({
      code_hash: hashToken(oneTimeCode),
      approval: platforms.vault.seal(approval),
      expires_at: instantOf(now() + CODE_LIFE_MS),
    })
    .where('state_hash', '=', hashToken(state))
    .where('platform', '=', visit.platform)
    .where('code_hash', 'is', null)
    .where('expires_at', '>', instantOf(now()))
    .executeTakeFirst();
  return numUpdatedRows > 0n ? { code: oneTimeCode } : { error: 'expired' };
}

/** Takes the platform's answer, and gives the link that leads the browser back to the app. */
export async function returnLink(
  services: Services,
  visit: Visit,
  query: Record<string, string>,
): Promise<string> {
  requirePlatform(services.platforms, visit.platform);
  const outcome = new URLSearchParams(await recordAnswer(services, visit, query));
  const webLink = `${services.platforms.publicUrl()}${WEB_BASE}/authorized`;
  return `${visit.returnTo === 'app' ? APP_LINK : webLink}?${outcome}`;
}

function noLongerValid(): ApiError {
  return new ApiError('invalid', 'That approval has expired or was begun elsewhere. Try again.');
}

/**
 * Tokens are asked for only here, once the code (which went to the browser that approved) meets
 * the verifier (which stayed in the app that began). A forwarded link so yields none.
 */
export async function redeemAuthorization(
  { db, log, now, platforms }: Services,
  { code, verifier }: RedeemRequest,
  userId: string | null,
): Promise<AthleteAccess> {
  const row = await db
    .deleteFrom('authorizations')
    .where('code_hash', '=', hashToken(code))
    .where('expires_at', '>', instantOf(now()))
    .returningAll()
    .executeTakeFirstOrThrow(noLongerValid);
  const approval = platforms.vault.open<Approval>(row.approval!);
  if (!approval || row.verifier_hash !== hashToken(verifier) || row.user_id !== userId) {
    throw noLongerValid();
  }

  const platform = requirePlatform(platforms, row.platform);
  try {
    return await exchangeCode(platform, approval, now);
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    log.warn({ platform: row.platform, reason: error.message }, 'code exchange failed');
    if (error.fault === 'unauthorized') throw noLongerValid();
    const message = `${platform.adapter.name} did not finish connecting. Try again in a moment.`;
    throw new ApiError('unavailable', message);
  }
}

export async function dropExpiredAuthorizations({ db, now }: Services): Promise<void> {
  await db.deleteFrom('authorizations').where('expires_at', '<=', instantOf(now())).execute();
}
