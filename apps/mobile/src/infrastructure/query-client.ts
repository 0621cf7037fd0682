import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Runs every read again when its screen opens, the app returns or the server is back in reach. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Not 0, which would count an answer as fresh after the clock is set back.
      staleTime: -Infinity,
      gcTime: Infinity,
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
  },
});

/** The first part of the key of every query that belongs to the signed-in rider. */
export const RIDER = 'rider';

focusManager.setEventListener((setFocused) => {
  const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => watch.remove();
});
