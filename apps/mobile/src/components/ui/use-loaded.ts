import { useQuery } from '@tanstack/react-query';
import type { Failure } from '@/infrastructure/failure';
import { useStandingFailure } from './use-standing-failure';

export interface Loaded<Value> {
  /** Absent while the last load has failed. */
  value?: Value;
  failure: Failure | null;
  reload(): Promise<unknown>;
}

/** Something that is not saved on the device. It loads again when the app or the server is back. */
export function useLoaded<Value>(
  key: readonly string[],
  load: () => Promise<Value>,
  enabled = true,
): Loaded<Value> {
  const { data, error, refetch } = useQuery({ queryKey: key, queryFn: load, enabled });
  return { value: error ? undefined : data, failure: useStandingFailure(error), reload: refetch };
}
