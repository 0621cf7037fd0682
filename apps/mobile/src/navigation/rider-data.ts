import { connections } from '@/features/connections/application/connections';
import { useSyncWatch } from '@/features/connections/application/use-sync-watch';
import { waysIn } from '@/features/connections/application/ways-in';
import { forecastList } from '@/features/forecast/application/forecasts';
import { plannedRides } from '@/features/forecast/application/planned-rides';
import { patternList } from '@/features/history/application/patterns';
import { routeList } from '@/features/routes/application/routes';
import { restoreSeenNotices } from '@/features/routes/application/seen-notices';
import { me } from '@/features/session/application/me';
import { restoreSession } from '@/features/session/application/session';
import { useRefreshing } from '@/infrastructure/server-copy';

/** A sync brings and removes routes, and a platform that revokes access takes their forecasts too. */
const FROM_PLATFORMS = [routeList, forecastList, plannedRides, patternList];
const SAVED = [me, waysIn, connections, ...FROM_PLATFORMS];

export async function launch(): Promise<void> {
  await Promise.all([...SAVED.map((copy) => copy.restore()), restoreSeenNotices()]);
  await restoreSession();
}

/** Keeps all that is saved up to date, whichever screens the rider opens. It draws nothing. */
export function RiderDataKeeper(): null {
  useRefreshing(SAVED);
  useSyncWatch(FROM_PLATFORMS);
  return null;
}
