import type { ErrorCode } from '@cwg/contracts';

/** A refusal whose message is fit to show to a rider. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
