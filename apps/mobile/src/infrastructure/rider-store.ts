import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { clearCache } from './cache';
import { queryClient, RIDER } from './query-client';

export type Store<State> = UseBoundStore<StoreApi<State>>;

const resets: (() => void)[] = [];

/** A store of the signed-in rider's data, emptied when they sign out. */
export function riderStore<State extends object>(initial: State): Store<State> {
  const store = create(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

export async function forgetRider(): Promise<void> {
  queryClient.removeQueries({ queryKey: [RIDER] });
  for (const reset of resets) reset();
  await clearCache();
}
