import { HOUR_MS, instantOf } from '@cwg/contracts';
import type { Services } from '../../services';
import { isFault, PlatformError } from '../platform-error';
import type { Platform } from '../platform-settings';
import { LeasedApi, RefreshFailed } from './athlete-api';
import { LeaseLost, type ConnectionPatch, type Lease } from './lease';
import { syncRides } from './sync-rides';
import { syncRoutes } from './sync-routes';

const DUE_AFTER_MS = 6 * HOUR_MS;
/** For a rate limit that names no end. Strava's window is this long. */
const DEFAULT_PAUSE_MS = 15 * 60_000;

function leftOutNote(count: number): string | null {
  if (count === 0) return null;
  const routes = count === 1 ? '1 route was' : `${count} routes were`;
  return `${routes} left out: locked on the platform, empty, or 1,000 km or longer.`;
}

function afterFailure(name: string, error: PlatformError, now: number): ConnectionPatch {
  switch (error.fault) {
    case 'unauthorized':
      return { status: 'expired', problem: `Your ${name} connection has expired. Reconnect it.` };
    case 'rate_limited':
      return {
        resume_at: instantOf(error.resumeAt ?? now + DEFAULT_PAUSE_MS),
        problem: `${name} asked us to slow down. The sync will carry on by itself later.`,
      };
    case 'forbidden':
      // Still connected: a refusal can pass, or concern the rides alone.
      return {
        refused: 1,
        due_at: instantOf(now + DUE_AFTER_MS),
        problem: `${name} refused access. Reconnect it and allow routes and rides.`,
      };
    case 'unreachable':
      return { problem: `${name} did not answer. Try again later.` };
    default:
      return { problem: `Not everything could be read from ${name}. Try again later.` };
  }
}

async function sync(
  services: Services,
  platform: Platform,
  lease: Lease,
): Promise<ConnectionPatch> {
  const { routes, rides } = platform.adapter;
  if (routes.access?.(lease.connection.scope.split(' ')) === 'none') {
    throw new PlatformError('forbidden', 'scope missing');
  }
  const api = new LeasedApi(services, platform, lease);
  const { leftOut, error: routesError } = await syncRoutes(services, routes, api, lease);
  const ridesError = await syncRides(services, rides, api, lease);
  // These two say what to do next, which a mere failure does not.
  if (isFault(ridesError, 'rate_limited', 'forbidden')) throw ridesError;
  if (routesError || ridesError) throw routesError ?? ridesError;
  return {
    last_sync_at: instantOf(services.now()),
    due_at: instantOf(services.now() + DUE_AFTER_MS),
    problem: leftOutNote(leftOut),
  };
}

/** Runs one sync to its end, records how it went and gives the lease back. */
export async function runSync(services: Services, platform: Platform, lease: Lease): Promise<void> {
  const { log, now, platforms } = services;
  let outcome: ConnectionPatch;
  try {
    outcome = await sync(services, platform, lease);
  } catch (thrown) {
    const error = thrown instanceof RefreshFailed ? thrown.cause : thrown;
    if (error instanceof LeaseLost) return;
    // Left as unfinished, for another server or the next start to resume.
    if (error === platforms.background.stop.reason) return lease.release({});
    if (error instanceof PlatformError) {
      log.warn({ platform: platform.adapter.id, reason: error.message }, 'sync unfinished');
      outcome = afterFailure(platform.adapter.name, error, now());
    } else {
      log.error({ platform: platform.adapter.id, stack: (error as Error).stack }, 'sync failed');
      outcome = { problem: 'Something went wrong on our side. Try again.' };
    }
  }
  await lease.release({ resume_at: null, ...outcome });
}
