import { setImmediate } from 'node:timers/promises';

/** A queue that starts each job when the one before it has ended, in whatever way. */
export function oneAtATime(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
}

const turns = oneAtATime();

/**
 * Awaited before each slice of long work. One slice runs in a turn of the event loop, so other
 * requests wait no longer for ten imports than for one.
 */
export function nextTurn(): Promise<void> {
  return turns(() => setImmediate());
}
