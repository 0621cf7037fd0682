import type { Route } from '@cwg/contracts';
import { z } from 'zod';
import { recordShelf } from '@/infrastructure/cache';
import { riderStore } from '@/infrastructure/rider-store';

const shelf = recordShelf('seen-notices', z.record(z.array(z.string())));
/** By route, the kinds of notice that this device has shown. */
const seen = riderStore<Record<string, string[]>>({});

export async function restoreSeenNotices(): Promise<void> {
  seen.setState((await shelf.read()) ?? {});
}

export function seenKinds({ id }: Route): readonly string[] {
  return seen.getState()[id] ?? [];
}

export function markNoticesSeen(route: Route): void {
  const kinds = route.notices?.map(({ kind }) => kind) ?? [];
  if (kinds.every((kind) => seenKinds(route).includes(kind))) return;
  seen.setState({ [route.id]: kinds });
  shelf.write(seen.getState());
}
