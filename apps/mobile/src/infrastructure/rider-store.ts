import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { trimCached } from './cache';
import { asFailure, type Failure } from './failure';

export type Store<State> = UseBoundStore<StoreApi<State>>;

const resets: (() => void)[] = [];

/** A store of the signed-in rider's data, emptied when they sign out. */
export function riderStore<State extends object>(initial: State): Store<State> {
  const store = create(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

/** Records why a refresh failed, unless it is that its rider has signed out. */
export function recordFailure(
  store: { setState(state: { failure: Failure }): void },
  error: unknown,
): void {
  const failure = asFailure(error);
  if (failure.code !== 'unauthorized') store.setState({ failure });
}

export async function forgetRider(): Promise<void> {
  for (const reset of resets) reset();
  await trimCached('');
}
