import type { ReactNode } from 'react';
import { Section, useNow } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useNextRide } from '../application/forecasts';
import { ForecastRow } from './forecast-row';

/** Home's part about the rider's forecasts. */
export function YourRides(): ReactNode {
  const nextRide = useNextRide(useNow());
  if (!nextRide) return null;
  return (
    <Section title={strings.yourRides.next}>
      <ForecastRow forecast={nextRide} />
    </Section>
  );
}
