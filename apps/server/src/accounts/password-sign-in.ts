import type { Credentials, Device } from '@cwg/contracts';
import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { createUser } from './users';

/** The id of the user that these credentials open. An unknown address creates the user. */
export async function userForPassword(
  services: Services,
  request: Credentials & Device,
  address: string,
): Promise<string> {
  const { db, limits, now } = services;
  const { email, units } = request;
  // Keyboards differ in how they compose accented letters.
  const password = request.password.normalize('NFKC');
  const user = await db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();

  if (!user) {
    await limits.count('signUp', address);
    const login = { email, passwordHash: await hash(password) };
    const id = await createUser(db, { login, units }, now());
    return id ?? userForPassword(services, request, address);
  }

  // Counted before the check, so that guesses sent all at once are throttled too.
  const guesser = `${address} ${email}`;
  await limits.count('passwordGuess', guesser);
  await limits.count('accountGuess', email);
  if (!(await verify(user.password_hash!, password))) {
    throw new ApiError('wrong_password', 'That password does not match this e-mail address.');
  }
  await limits.forget('passwordGuess', guesser);
  await limits.forget('accountGuess', email);
  return user.id;
}
