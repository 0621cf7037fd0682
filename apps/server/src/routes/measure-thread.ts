import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { startWorker } from '../start-worker';
import type { MeasureJob, MeasureResult } from './measure';
import { oneAtATime } from './turns';

/** An idle thread ends after this long, which gives its memory back. */
const IDLE_MS = 30_000;

const queue = oneAtATime();
let idle: { worker: Worker; timer: NodeJS.Timeout } | undefined;

function takeWorker(): Worker {
  clearTimeout(idle?.timer);
  const worker = idle?.worker ?? startWorker('measure', import.meta.url);
  idle = undefined;
  worker.ref();
  return worker;
}

function rest(worker: Worker): void {
  worker.unref();
  const end = (): void => {
    idle = undefined;
    void worker.terminate();
  };
  idle = { worker, timer: setTimeout(end, IDLE_MS).unref() };
}

/** A track's points are moved there, not copied. A thread that fails is not used again. */
export function measureOnThread(job: MeasureJob): Promise<MeasureResult> {
  return queue(async () => {
    const worker = takeWorker();
    worker.postMessage(job, 'track' in job ? job.track.blocks.map(({ buffer }) => buffer) : []);
    const [result] = await once(worker, 'message');
    rest(worker);
    return result as MeasureResult;
  });
}
