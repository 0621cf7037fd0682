import { useEffect } from 'react';
import { isSyncing, refreshConnections, useConnections } from './connections';

const POLL_MS = 1000;
const POLL_AFTER_FAILURE_MS = 10_000;

/** A long sync runs on the server; this follows its progress for as long as it lasts. */
export function useSyncWatch(): void {
  const { overview, failure } = useConnections();
  useEffect(() => {
    if (!isSyncing(overview)) return undefined;
    const timer = setTimeout(refreshConnections, failure ? POLL_AFTER_FAILURE_MS : POLL_MS);
    return () => clearTimeout(timer);
  }, [overview, failure]);
}
