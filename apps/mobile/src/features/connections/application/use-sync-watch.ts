import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { routeList } from '@/features/routes/application/routes';
import { refreshAll, type AnyCopy } from '@/infrastructure/server-copy';
import { connections, isSyncing, sync } from './connections';

const POLL_MS = 1000;
const POLL_AFTER_FAILURE_MS = 10_000;

/** Follows a sync on the server for as long as it lasts, and refreshes what it may change. */
export function useSyncWatch(affected: readonly AnyCopy[]): void {
  const syncing = connections.use(isSyncing);
  useQuery({
    ...connections.query,
    refetchInterval: ({ state }) => syncing && (state.error ? POLL_AFTER_FAILURE_MS : POLL_MS),
    notifyOnChangeProps: [],
  });

  const state = connections.use((overview) => overview && JSON.stringify(overview.connections));
  const seen = useRef(state ?? '[]');
  useEffect(() => {
    if (state === null || state === seen.current) return;
    seen.current = state;
    void refreshAll(syncing ? [routeList] : affected);
  }, [state, syncing, affected]);

  // A phone keeps an app alive for days, so coming back to it counts as a launch.
  useEffect(
    () =>
      focusManager.subscribe((focused) => {
        if (focused && connections.value?.connections.length) void sync({ ifDue: true });
      }),
    [],
  );
}
