import { useRef, useState } from 'react';
import { asFailure, type Failure } from '@/infrastructure/failure';

export interface Task<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
  failure: Failure | null;
}

/** Something that a rider sets going: one run at a time, with its spinner and its failure. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Task<Args> {
  const [state, setState] = useState<Omit<Task<Args>, 'run'>>({ busy: false, failure: null });
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    const failure = await work(...args).then(() => null, asFailure);
    running.current = false;
    setState({ busy: false, failure });
  }
  return { ...state, run };
}
