import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../settings';
import { ApiError } from './api-error';

const HOUR_S = 3600;

export const LIMITS = {
  /** By account and network address, on a device that the account has not used. */
  passwordGuess: { points: 10, duration: HOUR_S / 4, what: 'wrong passwords', inDemo: true },
  /** By account alone, against guesses from many addresses. */
  accountGuess: { points: 100, duration: HOUR_S, what: 'wrong passwords', inDemo: true },
  /** By account and a device that it has used, in place of the two above. */
  deviceGuess: { points: 10, duration: HOUR_S / 4, what: 'wrong passwords', inDemo: true },
  /** By e-mail and network address, so that one client's retries leave its neighbours' sign-ins. */
  unknownEmail: {
    points: 60,
    duration: HOUR_S,
    what: 'tries with this e-mail address',
    inDemo: false,
  },
  signIn: { points: 3000, duration: HOUR_S, what: 'sign-ins', inDemo: false },
  signUp: { points: 300, duration: HOUR_S, what: 'new accounts', inDemo: false },
  import: { points: 600, duration: HOUR_S, what: 'imports', inDemo: false },
  forecast: { points: 1200, duration: HOUR_S, what: 'forecasts', inDemo: false },
  authorize: { points: 600, duration: HOUR_S, what: 'connection attempts', inDemo: false },
  /** A platform's allowance is shared by all riders, so one must not be able to spend it. */
  sync: { points: 60, duration: HOUR_S, what: 'syncs', inDemo: false },
};
type LimitName = keyof typeof LIMITS;

/** A limit, and who or what is counted against it. */
export type Tally = [name: LimitName, key: string];

export class RateLimits {
  private readonly limiters = new Map<string, RateLimiterMemory>();

  constructor(private readonly settings: Settings) {
    for (const [name, { points, duration, inDemo }] of Object.entries(LIMITS)) {
      if (inDemo || !settings.demo) {
        this.limiters.set(name, new RateLimiterMemory({ points, duration }));
      }
    }
  }

  async count(name: LimitName, key: string): Promise<void> {
    try {
      await this.limiters.get(name)?.consume(key);
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      await this.uncount(name, key);
      const seconds = Math.ceil(refusal.msBeforeNext / 1000);
      const message = `Too many ${LIMITS[name].what}. Try again in ${Math.ceil(seconds / 60)} min.`;
      throw new ApiError('rate_limited', message, seconds);
    }
  }

  /** Counts a call against all of these or, when one refuses it, against none. */
  async countAll(...tallies: Tally[]): Promise<void> {
    for (const [index, tally] of tallies.entries()) {
      await this.count(...tally).catch(async (refusal: unknown) => {
        for (const counted of tallies.slice(0, index)) await this.uncount(...counted);
        throw refusal;
      });
    }
  }

  async uncount(name: LimitName, key: string): Promise<void> {
    await this.limiters.get(name)?.reward(key);
  }

  async forget(name: LimitName, key: string): Promise<void> {
    await this.limiters.get(name)?.delete(key);
  }

  addressOf(c: Context): string {
    // Only the last entry is the proxy's own word; the client can write the others.
    const forwarded =
      this.settings.TRUST_PROXY === 'true' && c.req.header('x-forwarded-for')?.split(',').at(-1);
    return (forwarded || getConnInfo(c).remote.address || '').trim();
  }
}
