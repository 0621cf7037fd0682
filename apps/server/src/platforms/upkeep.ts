import type { Services } from '../services';
import { dropExpiredAuthorizations } from './authorization';
import { revokeSoon } from './revocations';
import { resumeSyncs } from './sync/start-syncs';
import { checkReports } from './webhook/revoked-access';
import { keepSubscribed } from './webhook/subscription';

export const UPKEEP_MS = 30_000;

/** Takes up what a platform put off, or a stopped server left. Any number of servers may run it. */
export async function startUpkeep(services: Services): Promise<void> {
  const { background } = services.platforms;
  for (const chore of [dropExpiredAuthorizations, revokeSoon, checkReports, resumeSyncs]) {
    await background.repeat(UPKEEP_MS, () => chore(services));
  }
  // A slow platform must not hold up the start.
  void background.repeat(UPKEEP_MS, () => keepSubscribed(services));
}
