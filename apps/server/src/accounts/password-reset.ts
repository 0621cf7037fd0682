import {
  HOUR_MS,
  instantOf,
  RESET_CODE_HOURS,
  type Device,
  type PasswordReset,
  type SignInResponse,
} from '@cwg/contracts';
import { randomInt } from 'node:crypto';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { signInWithPassword } from './password-sign-in';
import { hashPassword, limitsOnKnownDevice, replacePassword } from './passwords';
import { openSession } from './sessions';
import { hashToken } from './tokens';
import { lockUser } from './users';

/** Crockford's base 32, which has no letters that pass for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 80 bits: too many to guess, so wrong codes need no limit that could lock the owner out. */
function newCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

function hashCode(typed: string): string {
  const characters = typed.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return hashToken(characters.replaceAll('O', '0').replace(/[IL]/g, '1'));
}

/** A code that replaces the account's former one, or undefined when there is no such account. */
export async function issueResetCode(
  db: Database,
  email: string,
  now: number,
): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!user) return undefined;
  const code = newCode();
  const expires_at = instantOf(now + RESET_CODE_HOURS * HOUR_MS);
  const issued = { code_hash: hashCode(code), expires_at, spent: 0 };
  await db
    .insertInto('reset_codes')
    .values({ user_id: user.id, ...issued })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(issued))
    .execute();
  return code;
}

class CodeOvertaken extends Error {}

function badCode(): ApiError {
  return new ApiError(
    'invalid',
    `That code is wrong, used or over ${RESET_CODE_HOURS} hours old. Check it and the e-mail address, or ask for a new one.`,
  );
}

export async function resetPassword(
  services: Services,
  request: PasswordReset & Device,
  address: string,
): Promise<SignInResponse> {
  const { db, limits, now } = services;
  const findCode = (from: Database): Promise<{ id: string; spent: number }> =>
    from
      .selectFrom('reset_codes')
      .innerJoin('users', 'users.id', 'reset_codes.user_id')
      .select(['id', 'spent'])
      .where('email', '=', request.email)
      .where('code_hash', '=', hashCode(request.code))
      .where('expires_at', '>', instantOf(now()))
      .executeTakeFirstOrThrow(badCode);

  const { id, spent } = await findCode(db);
  if (spent) {
    // A retry after a lost reply brings the password that the code has set.
    return signInWithPassword(services, { ...request, create: false }, address).catch((error) => {
      throw error instanceof ApiError && error.code === 'wrong_password' ? badCode() : error;
    });
  }

  const passwordHash = await hashPassword(request.password);
  try {
    const session = await openSession(services, id, request, async (trx) => {
      await lockUser(trx, id);
      if ((await findCode(trx)).spent) throw new CodeOvertaken();
      await replacePassword(trx, id, passwordHash);
    });
    await limits.forget(...limitsOnKnownDevice(id, request.deviceId).own);
    return session;
  } catch (error) {
    if (error instanceof CodeOvertaken) return resetPassword(services, request, address);
    throw error;
  }
}

export async function dropExpiredResetCodes({ db, now }: Services): Promise<void> {
  await db.deleteFrom('reset_codes').where('expires_at', '<=', instantOf(now())).execute();
}
