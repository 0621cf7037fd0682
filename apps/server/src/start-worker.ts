import { Worker, type WorkerOptions } from 'node:worker_threads';

/**
 * Starts the thread whose source is `<name>.worker.ts`, beside the module at `beside`. The build
 * bundles each such file next to the server; run from source, it is compiled as it loads.
 */
export function startWorker(name: string, beside: string, options?: WorkerOptions): Worker {
  if (!beside.endsWith('.ts')) return new Worker(new URL(`${name}.worker.mjs`, beside), options);
  const source = JSON.stringify(new URL(`${name}.worker.ts`, beside));
  const load = `import('tsx/esm/api').then(({ register }) => (register(), import(${source})))`;
  return new Worker(load, { ...options, eval: true });
}
