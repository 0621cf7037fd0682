import { waysInSchema, type WaysIn } from '@cwg/contracts';
import { recordShelf } from '@/infrastructure/cache';
import { ServerCopy } from '@/infrastructure/server-copy';
import { fetchWaysIn, requestWayInRemoval } from '../data/connections-api';
import { connections } from './connections';

export type PlatformWayIn = WaysIn['platforms'][number];

export const waysIn = new ServerCopy<WaysIn>({
  name: 'ways-in',
  shelf: recordShelf('ways-in', waysInSchema),
  load: fetchWaysIn,
});

export async function removeWayIn({ platform, athleteId }: PlatformWayIn): Promise<void> {
  const left = await requestWayInRemoval(platform, athleteId);
  waysIn.change(() => left);
  void connections.refresh();
}
