import { DAY_MS, instantOf, MINUTE_MS, type ErrorCode, type RedeemRequest } from '@cwg/contracts';
import type { Updateable } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { hashToken } from '../accounts/tokens';
import type { Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { exchangeCode, type Approval, type Athlete, type AthleteAccess } from './oauth';
import { isFault, PlatformError } from './platform-error';
import { platformName, requirePlatform } from './platforms';
import { discardTokens } from './revocations';

/** Repeating a sign-in opens a session. Repeating a connect tells a rider nothing new. */
const RETRY_WINDOW_MS = { signIn: 10 * MINUTE_MS, connect: DAY_MS };
/** Well over the longest that an exchange may take. */
const CLAIM_MS = 30_000;
/** How long a retry waits for a first try that is still under way: inside the app's 15 s. */
const WAIT = { times: 100, eachMs: 100 };

/** A signed-in user who connects, or a device that signs in. */
type Redeemer = { userId: string; deviceId?: never } | { userId?: never; deviceId: string };
type Link = (access: AthleteAccess) => Promise<void>;
type Row = Tables['authorizations'];
type Outcome = { athlete: Athlete } | { refusal: { code: ErrorCode; message: string } };

export function noLongerValid(): ApiError {
  return new ApiError('invalid', 'That approval has expired or was begun elsewhere. Try again.');
}

function unfinished(platform: string): ApiError {
  const message = `${platformName(platform)} did not finish connecting. Try again in a moment.`;
  return new ApiError('unavailable', message);
}

function opened<Value extends object>({ platforms }: Services, sealed: string): Value {
  const value = platforms.vault.open<Value>(sealed);
  if (value) return value;
  throw noLongerValid();
}

/** Throws only for what another try may get past. */
async function exchange(services: Services, row: Row, link: Link): Promise<Outcome> {
  const { log, now, platforms } = services;
  const platform = requirePlatform(platforms, row.platform);
  const refused = ({ code, message }: ApiError): Outcome => ({ refusal: { code, message } });
  let access: AthleteAccess;
  try {
    access = await exchangeCode(platform, opened<Approval>(services, row.approval!), now);
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    log.warn({ platform: row.platform, reason: error.message }, 'code exchange failed');
    if (isFault(error, 'unauthorized')) return refused(noLongerValid());
    throw unfinished(row.platform);
  }
  try {
    await link(access);
    return { athlete: { platform: access.platform, athleteId: access.athleteId } };
  } catch (error) {
    await discardTokens(services, access, access.tokens);
    if (error instanceof ApiError) return refused(error);
    throw error;
  }
}

/** Exchanges the code and records the outcome, unless another call is doing so. */
async function tryOnce(
  services: Services,
  row: Row,
  { userId, deviceId }: Redeemer,
  link: Link,
): Promise<boolean> {
  const { db, now, platforms } = services;
  const update = db.updateTable('authorizations').where('state_hash', '=', row.state_hash);
  const { numUpdatedRows } = await update
    .set({
      claimed_until: instantOf(now() + CLAIM_MS),
      expires_at: instantOf(now() + RETRY_WINDOW_MS[userId ? 'connect' : 'signIn']),
    })
    .where('outcome', 'is', null)
    .where((eb) => eb('claimed_until', 'is', null).or('claimed_until', '<=', instantOf(now())))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  let done: Updateable<Row> = {};
  try {
    const outcome = await exchange(services, row, link);
    done = { approval: null, outcome: platforms.vault.seal({ ...outcome, deviceId }) };
    return true;
  } finally {
    await update.set({ ...done, claimed_until: null }).execute();
  }
}

/**
 * Tokens are asked for only here, once the code (which went to the browser that approved) meets
 * the verifier (which stayed in the app that began). A forwarded link so yields none.
 *
 * `link` runs once. Whoever repeats their call, having lost the reply, gets the same outcome.
 */
export async function redeemAuthorization(
  services: Services,
  { code, verifier }: RedeemRequest,
  redeemer: Redeemer,
  link: Link,
): Promise<Athlete> {
  for (let waits = 0; ; waits++) {
    const row = await services.db
      .selectFrom('authorizations')
      .selectAll()
      .where('code_hash', '=', hashToken(code))
      .where('verifier_hash', '=', hashToken(verifier))
      .where('expires_at', '>', instantOf(services.now()))
      .executeTakeFirstOrThrow(noLongerValid);
    if (row.user_id !== (redeemer.userId ?? null)) throw noLongerValid();

    if (row.outcome) {
      const outcome = opened<Outcome & { deviceId?: string }>(services, row.outcome);
      if (outcome.deviceId !== redeemer.deviceId) throw noLongerValid();
      if ('athlete' in outcome) return outcome.athlete;
      throw new ApiError(outcome.refusal.code, outcome.refusal.message);
    }
    if (await tryOnce(services, row, redeemer, link)) continue;
    if (waits >= WAIT.times) throw unfinished(row.platform);
    await sleep(WAIT.eachMs);
  }
}
