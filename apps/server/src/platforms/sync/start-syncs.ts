import { instantOf } from '@cwg/contracts';
import type { Services } from '../../services';
import { waitBriefly } from '../background';
import type { ConnectionRow } from '../connections';
import { Lease, maySync } from './lease';
import { runSync } from './run-sync';

const RESUMED_AT_ONCE = 20;

type Candidate = Pick<ConnectionRow, 'id' | 'platform'>;

async function startSyncs(
  services: Services,
  connections: Candidate[],
  ifDue: boolean,
): Promise<Promise<void>[]> {
  const { configured, background } = services.platforms;
  const started = [];
  for (const { id, platform } of connections) {
    const lease = await Lease.toSync(services, id, ifDue);
    if (lease)
      started.push(background.run(() => runSync(services, configured.get(platform)!, lease)));
  }
  return started;
}

/** A rider's connections on which a sync could start now. */
export async function syncableConnections(
  { db, now, platforms }: Services,
  userId: string,
  ifDue: boolean,
): Promise<Candidate[]> {
  const connections = await db
    .selectFrom('connections')
    .select(['id', 'platform'])
    .where('user_id', '=', userId)
    .where(maySync(now(), ifDue))
    .execute();
  return connections.filter(({ platform }) => platforms.configured.has(platform));
}

/** Syncs connections side by side. Small syncs have ended by the time it returns. */
export async function syncBriefly(
  services: Services,
  connections: Candidate[],
  ifDue: boolean,
): Promise<void> {
  await waitBriefly(await startSyncs(services, connections, ifDue));
}

/** Carries on with syncs that a rate limit paused, or whose server stopped. */
export async function resumeSyncs(services: Services): Promise<void> {
  const platforms = [...services.platforms.configured.keys()];
  if (platforms.length === 0) return;
  const now = services.now();
  const paused = await services.db
    .selectFrom('connections')
    .select(['id', 'platform'])
    .where('platform', 'in', platforms)
    .where('resume_at', '<=', instantOf(now))
    .where(maySync(now, true))
    .orderBy('resume_at')
    .limit(RESUMED_AT_ONCE)
    .execute();
  await startSyncs(services, paused, true);
}
