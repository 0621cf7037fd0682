import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../database/schema';
import type { RateLimits, Tally } from '../http/rate-limits';

/** Keyboards differ in how they compose accented letters. */
const normalized = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** What a try of a password is counted against. */
export interface GuessLimits {
  /** The guesser's own wrong passwords, which a right one clears. */
  own: Tally;
  /** Wrong passwords that other guessers add to. A right one leaves them as they were. */
  shared?: Tally;
  /** Every try, since hashing is dear. */
  tries: Tally;
}

/** Nothing that others do counts against a device that the account has used. */
export function limitsOnKnownDevice(userId: string, deviceId: string): GuessLimits {
  return { own: ['deviceGuess', `${userId} ${deviceId}`], tries: ['signIn', userId] };
}

export function limitsOnNewDevice(userId: string, address: string): GuessLimits {
  return {
    own: ['passwordGuess', `${userId} ${address}`],
    shared: ['accountGuess', userId],
    tries: ['signIn', address],
  };
}

export async function isRightPassword(
  limits: RateLimits,
  { own, shared, tries }: GuessLimits,
  passwordHash: string,
  password: string,
): Promise<boolean> {
  // Counted before the check, so that guesses sent all at once are throttled too.
  await limits.countAll(own, ...(shared ? [shared] : []), tries);
  if (!(await verify(passwordHash, normalized(password)))) return false;
  await limits.forget(...own);
  if (shared) await limits.uncount(...shared);
  return true;
}

/** Sets a locked user's password, and ends every session but the one to keep. */
export async function replacePassword(
  trx: Database,
  userId: string,
  passwordHash: string,
  keptTokenHash = '',
): Promise<void> {
  await trx
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('id', '=', userId)
    .execute();
  await trx
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', keptTokenHash)
    .execute();
  await trx.updateTable('reset_codes').set({ spent: 1 }).where('user_id', '=', userId).execute();
}
