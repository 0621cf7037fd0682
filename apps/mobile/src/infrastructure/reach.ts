import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { send } from './http';

const PROBE_MS = 3000;

/** False from a call that got no answer until the server is heard from again. */
export function useInReach(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

async function probe(): Promise<true> {
  await send({ url: '/health' }, { token: null });
  onlineManager.setOnline(true);
  return true;
}

/** Asks the server itself: a phone that has a network may still not get through. */
export function useReconnection(): void {
  const lost = !useInReach();
  useQuery({
    queryKey: ['health'],
    queryFn: probe,
    enabled: lost,
    refetchInterval: PROBE_MS,
    refetchOnWindowFocus: 'always',
    // The first probe waits too, or one call that keeps failing would be repeated without pause.
    initialData: true,
    staleTime: Infinity,
    refetchOnReconnect: false,
    notifyOnChangeProps: [],
  });
}
