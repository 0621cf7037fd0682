import { strings } from '@/localization/strings';

const UNANSWERED = ['offline', 'timeout', 'server'];
const FINAL = ['invalid', 'too_large', 'not_found', 'conflict', 'denied'];

/** Something that went wrong, in words that a rider can act on. */
export class Failure extends Error {
  constructor(
    /** The server's error code, or one of the app's own such as `offline`. */
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** No answer came, so the server may or may not have done what was asked. */
  get unanswered(): boolean {
    return UNANSWERED.includes(this.code);
  }

  /** The same call may work later. */
  get retryable(): boolean {
    return !FINAL.includes(this.code);
  }
}

export function asFailure(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('unexpected', strings.failures.unexpected);
}

/** For `catch`, where this refusal means that there was nothing left to do. */
export function ignoring(code: string): (error: unknown) => void {
  return (error) => {
    if (asFailure(error).code !== code) throw error;
  };
}
