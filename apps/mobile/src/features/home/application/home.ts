import type { Me } from '@cwg/contracts';
import { forecastsLeft, planAt } from '@/features/billing/application/plan';
import { connections, sync } from '@/features/connections/application/connections';
import { forecastList } from '@/features/forecast/application/forecasts';
import { plannedRides } from '@/features/forecast/application/planned-rides';
import { routeList } from '@/features/routes/application/routes';
import { me } from '@/features/session/application/me';
import { refreshAll } from '@/infrastructure/server-copy';
import { strings } from '@/localization/strings';

const RIDES = [routeList, me, forecastList, plannedRides] as const;
export const ON_HOME = [...RIDES, connections] as const;

export function pullToRefresh(): Promise<unknown> {
  return Promise.all([sync({ ifDue: false }), refreshAll(RIDES)]);
}

export function quotaLine(rider: Me, now: number): string {
  const plan = planAt(rider.user, now);
  if (plan !== 'free') return strings.home.unlimited[plan];
  return strings.home.quota(forecastsLeft(rider, now), rider.quota.limit);
}
