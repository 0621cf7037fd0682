import { setMaxListeners } from 'node:events';
import type { Logger } from 'pino';

const BRIEF_WAIT_MS = 2000;

/** Work that outlasts the request which began it, and that a shutdown stops and waits for. */
export class Background {
  private readonly running = new Set<Promise<void>>();
  private readonly stopping = new AbortController();
  readonly stop = this.stopping.signal;

  constructor(private readonly log: Logger) {
    setMaxListeners(0, this.stop);
  }

  /** Never rejects. */
  run(work: () => Promise<unknown>): Promise<void> {
    const task: Promise<void> = work()
      .catch((error: Error) => {
        if (error !== this.stop.reason) this.log.error({ stack: error.stack }, 'task failed');
      })
      .then(() => void this.running.delete(task));
    this.running.add(task);
    return task;
  }

  /** Runs now and then on a timer. Resolves when the first run has ended. */
  repeat(everyMs: number, work: () => Promise<unknown>): Promise<void> {
    const timer = setInterval(() => this.run(work), everyMs);
    this.stop.addEventListener('abort', () => clearInterval(timer));
    return this.run(work);
  }

  async close(): Promise<void> {
    this.stopping.abort();
    while (this.running.size > 0) await Promise.all(this.running);
  }
}

/** Lets short work finish before an answer goes out, without holding the answer for long work. */
export async function waitBriefly(tasks: Promise<void>[]): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, BRIEF_WAIT_MS)));
  await Promise.race([Promise.all(tasks), timeUp]);
  clearTimeout(timer);
}
