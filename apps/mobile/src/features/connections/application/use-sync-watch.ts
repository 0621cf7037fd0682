import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isSyncing, refreshConnections, sync, useConnections } from './connections';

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

  // A phone keeps an app alive for days, so coming back to it counts as a launch.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      const connected = useConnections.getState().overview?.connections.length;
      if (state === 'active' && connected) void sync({ ifDue: true });
    });
    return () => watch.remove();
  }, []);
}
