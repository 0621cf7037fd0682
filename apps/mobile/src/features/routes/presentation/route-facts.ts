import type { Figures } from '@cwg/advice';
import type { Route } from '@cwg/contracts';
import { strings } from '@/localization/strings';

export function routeFacts(route: Route, figures: Figures): string {
  const { climbing, noHeights } = strings.home;
  const height = route.hasElevation
    ? climbing(figures.of('height', route.elevationGainM))
    : noHeights;
  return `${figures.of('distance', route.distanceKm, 1)} · ${height}`;
}
