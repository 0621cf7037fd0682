import type { SignInRequest, SignInResponse } from '@cwg/contracts';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { isKnownDevice } from './known-devices';
import { hashPassword, isRightPassword, limitsOnKnownDevice, limitsOnNewDevice } from './passwords';
import { openSession } from './sessions';
import { createUser, lockUser } from './users';

function wrongPassword(): ApiError {
  return new ApiError('wrong_password', 'That password does not match this e-mail address.');
}

async function signUp(
  services: Services,
  request: SignInRequest,
  address: string,
): Promise<SignInResponse> {
  const { db, limits, now } = services;
  const { email, password, units, create = true } = request;
  if (!create) {
    await limits.countAll(['unknownEmail', `${address} ${email}`], ['signIn', address]);
    throw new ApiError('not_found', 'No account has this e-mail address.');
  }
  await limits.countAll(['signUp', address], ['signIn', address]);
  const login = { email, passwordHash: await hashPassword(password) };
  const id = await createUser(db, { login, units }, now());
  return id ? openSession(services, id, request) : signInWithPassword(services, request, address);
}

export async function signInWithPassword(
  services: Services,
  request: SignInRequest,
  address: string,
): Promise<SignInResponse> {
  const { db, limits } = services;
  const { email, password, deviceId } = request;
  const user = await db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) return signUp(services, request, address);

  const guessLimits = (await isKnownDevice(db, user.id, deviceId))
    ? limitsOnKnownDevice(user.id, deviceId)
    : limitsOnNewDevice(user.id, address);
  if (!(await isRightPassword(limits, guessLimits, user.password_hash!, password))) {
    throw wrongPassword();
  }
  return openSession(services, user.id, request, async (trx) => {
    // A password that was changed while it was being checked must open no session.
    if ((await lockUser(trx, user.id)).password_hash !== user.password_hash) throw wrongPassword();
  });
}
