import { useEffect, useState } from 'react';
import { asFailure, type Failure } from '@/infrastructure/failure';

export interface Loaded<Value> {
  value?: Value;
  failure: Failure | null;
  reload(): void;
}

/** Something that one screen loads when it opens. `load` must keep its identity between renders. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [state, setState] = useState<Omit<Loaded<Value>, 'reload'>>({ failure: null });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setState({ value, failure: null }),
      (error: unknown) => wanted && setState({ failure: asFailure(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);

  const reload = (): void => {
    setState({ failure: null });
    setAttempt(attempt + 1);
  };
  return { ...state, reload };
}
