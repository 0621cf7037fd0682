import { parentPort, workerData } from 'node:worker_threads';
import { Decoder, type DecoderSettings } from './decoder';

const port = parentPort!;
const decoder = new Decoder(workerData as DecoderSettings, (report) => port.postMessage(report));

// A scan that throws ends this thread, and the request thread starts another.
port.on('message', () => void decoder.scan());
