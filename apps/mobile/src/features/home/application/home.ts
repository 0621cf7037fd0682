import type { Me } from '@cwg/contracts';
import { loadConnections, sync } from '@/features/connections/application/connections';
import { forecastList, refreshNextRide } from '@/features/forecast/application/forecasts';
import { routeList } from '@/features/routes/application/routes';
import { refreshMe } from '@/features/session/application/session';
import { strings } from '@/localization/strings';

export function refreshHome(): Promise<unknown> {
  return Promise.all([refreshMe(), routeList.refresh(), refreshNextRide()]);
}

export function pullToRefresh(): Promise<unknown> {
  return Promise.all([refreshHome(), sync({ ifDue: false })]);
}

/** At launch or sign-in: what is saved shows first, and recent forecasts are saved for offline. */
export async function startUp(): Promise<void> {
  await Promise.all([routeList.restore(), forecastList.restore(), loadConnections()]);
  await Promise.all([forecastList.refresh(), sync({ ifDue: true })]);
}

/** A cached count still refills on Monday. */
export function quotaLine({ user, quota }: Me, now: number): string {
  if (user.plan !== 'free') return strings.home.unlimited[user.plan];
  const refilled = now >= Date.parse(quota.resetsAt);
  return strings.home.quota(refilled ? quota.limit : quota.remaining, quota.limit);
}
