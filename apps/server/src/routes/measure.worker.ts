import { parentPort } from 'node:worker_threads';
import { measure, type MeasureJob } from './measure';

parentPort!.on('message', (job: MeasureJob) => parentPort!.postMessage(measure(job)));
