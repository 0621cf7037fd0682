import { instantOf } from '@cwg/contracts';
import type { Services } from '../../services';
import { waitBriefly } from '../background';
import type { ConnectionRow } from '../connections';
import { Lease } from './lease';
import { runSync } from './run-sync';

const RESUMED_AT_ONCE = 20;

async function startSyncs(
  services: Services,
  connections: Pick<ConnectionRow, 'id' | 'platform'>[],
  ifDue: boolean,
): Promise<Promise<void>[]> {
  const { configured, background } = services.platforms;
  const started = [];
  for (const connection of connections) {
    const platform = configured.get(connection.platform);
    const lease = platform && (await Lease.take(services, connection.id, ifDue));
    if (lease) started.push(background.run(() => runSync(services, platform, lease)));
  }
  return started;
}

/** Syncs a rider's connections side by side. Small syncs have ended by the time it returns. */
export async function syncRider(
  services: Services,
  userId: string,
  { platform, ifDue = false }: { platform?: string; ifDue?: boolean },
): Promise<void> {
  const all = services.db
    .selectFrom('connections')
    .select(['id', 'platform'])
    .where('user_id', '=', userId);
  const connections = await (platform ? all.where('platform', '=', platform) : all).execute();
  await waitBriefly(await startSyncs(services, connections, ifDue));
}

/** Carries on with syncs that a rate limit paused, or whose server stopped. */
export async function resumeSyncs(services: Services): Promise<void> {
  const platforms = [...services.platforms.configured.keys()];
  if (platforms.length === 0) return;
  const now = instantOf(services.now());
  const paused = await services.db
    .selectFrom('connections')
    .select(['id', 'platform'])
    .where('platform', 'in', platforms)
    .where('resume_at', '<=', now)
    .where((eb) => eb('lease_until', 'is', null).or('lease_until', '<=', now))
    .orderBy('resume_at')
    .limit(RESUMED_AT_ONCE)
    .execute();
  await startSyncs(services, paused, true);
}
