import { useMemo } from 'react';
import { asFailure, Failure } from '@/infrastructure/failure';
import { useInReach } from '@/infrastructure/reach';
import { strings } from '@/localization/strings';

/** A failure as it stands now: "No connection" does not outlast the outage. */
export function useStandingFailure(error: unknown): Failure | null {
  const inReach = useInReach();
  return useMemo(() => {
    if (!error) return null;
    const failure = asFailure(error);
    const over = failure.code === 'offline' && inReach;
    return over ? new Failure('reconnected', strings.failures.reconnected) : failure;
  }, [error, inReach]);
}
