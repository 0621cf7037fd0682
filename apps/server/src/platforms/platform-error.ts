export type Fault =
  /** The rider's token or code is dead. */
  | 'unauthorized'
  /** The token is good, but not for this. */
  | 'forbidden'
  | 'missing'
  | 'rate_limited'
  /** No reply in time. */
  | 'unreachable'
  /** Any other refusal, or a reply that we cannot use. */
  | 'failed';

/** Its message is our own wording, never a platform's reply or address, so it is safe to log. */
export class PlatformError extends Error {
  constructor(
    readonly fault: Fault,
    message: string,
    /** Epoch milliseconds: when a rate limit lifts, where the platform says. */
    readonly resumeAt?: number,
  ) {
    super(message);
  }
}

export function isFault(error: unknown, ...faults: Fault[]): error is PlatformError {
  return error instanceof PlatformError && faults.includes(error.fault);
}
