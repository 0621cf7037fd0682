import { strings } from '@/localization/strings';

/** Something that went wrong, in words that a rider can act on. */
export class Failure extends Error {
  constructor(
    /** The server's error code, or one of the app's own such as `offline`. */
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function asFailure(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('unexpected', strings.failures.unexpected);
}
