import { on } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { startWorker } from '../../../start-worker';
import { createQueue } from './queue';
import { isUsable, type Run } from '../runs/runs';
import type { StoredField } from '../store/layout';
import type { Fault } from './catalogue';
import type { DecoderSettings, Report } from './decoder';

export interface DecoderListener {
  /** Called once when a path goes wrong, and not again until it has been right. */
  onFault(fault: Fault): void;
  /** Called when a usable run has none of its files left to decode. */
  onWholeRun(): void;
}

/** The request thread's side of the decoder. */
export class DecoderThread {
  /** Newest first. */
  runs: readonly Run<StoredField>[] = [];

  private runsByKey = new Map<string, Run<StoredField>>();
  private faults = new Set<string>();
  private worker: Worker | undefined;
  private nextScan: Promise<void> | undefined;
  private readonly inTurn = createQueue();
  private isClosed = false;

  constructor(
    private readonly settings: DecoderSettings,
    private readonly listener: DecoderListener,
  ) {}

  /** Resolves once `runs` shows the folder as it is now. Callers that wait share one scan. */
  scan(): Promise<void> {
    return (this.nextScan ??= this.inTurn(async () => {
      this.nextScan = undefined;
      if (this.isClosed) return;
      const worker = (this.worker ??= this.start());
      const reports = on(worker, 'message', { close: ['exit'] });
      worker.postMessage('scan');
      for await (const [report] of reports as AsyncIterable<[Report]>) {
        this.take(report);
        if (report.kind === 'scanned') return;
      }
    }));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.worker?.terminate();
  }

  private start(): Worker {
    const forget = (): void => void (this.worker = undefined);
    const options = { workerData: this.settings };
    return startWorker('weather-decoder', import.meta.url, options).on('error', forget);
  }

  private take(report: Report): void {
    if (report.kind === 'run') {
      this.runsByKey.set(report.run.key, report.run);
    } else if (report.kind === 'runs') {
      this.runs = report.keys.map((key) => this.runsByKey.get(key)!);
      this.runsByKey = new Map(this.runs.map((run) => [run.key, run]));
      const decoded = this.runs.filter(({ issuedAt }) => !report.pendingIssues.includes(issuedAt));
      if (decoded.some(isUsable)) this.listener.onWholeRun();
    } else {
      const faults = new Map(report.faults.map((fault) => [fault.outcome + fault.path, fault]));
      for (const [key, fault] of faults) if (!this.faults.has(key)) this.listener.onFault(fault);
      this.faults = new Set(faults.keys());
    }
  }
}
