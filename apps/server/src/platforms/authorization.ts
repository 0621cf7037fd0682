import { instantOf, type Authorization } from '@cwg/contracts';
import { hashToken, newToken } from '../accounts/tokens';
import { WEB_BASE } from '../http/web-app';
import type { Services } from '../services';
import { authorizeUrl, type Approval } from './oauth';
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
    await db
      .deleteFrom('authorizations')
      .where('state_hash', '=', hashToken(state))
      .where('code_hash', 'is', null)
      .execute();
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

export async function dropExpiredAuthorizations({ db, now }: Services): Promise<void> {
  await db.deleteFrom('authorizations').where('expires_at', '<=', instantOf(now())).execute();
}
