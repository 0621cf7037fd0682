import type { Services } from '../services';
import { dropExpiredAuthorizations } from './authorization';
import { revokeSoon } from './revocations';
import { resumeSyncs } from './sync/start-syncs';

export const UPKEEP_MS = 30_000;

/** Takes up what a platform put off, or a stopped server left. Any number of servers may run it. */
export async function startUpkeep(services: Services): Promise<void> {
  for (const chore of [dropExpiredAuthorizations, revokeSoon, resumeSyncs]) {
    await services.platforms.background.repeat(UPKEEP_MS, () => chore(services));
  }
}
