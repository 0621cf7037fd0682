import { meSchema, type Me } from '@cwg/contracts';
import { recordShelf } from '@/infrastructure/cache';
import { ServerCopy } from '@/infrastructure/server-copy';
import { fetchMe } from '../data/session-api';

/** The rider's plan, quota and preferences. */
export const me = new ServerCopy<Me>({
  name: 'me',
  shelf: recordShelf('me', meSchema),
  load: fetchMe,
});

export function changeMe(change: Partial<Me>): void {
  me.change((before) => before && { ...before, ...change });
}
