import type { ReactNode } from 'react';
import { Hint } from '@/components/ui';
import { routeList } from '@/features/routes/application/routes';
import { connections } from '../application/connections';

/** The credit that each of these platforms asks for wherever its data is shown. */
export function PlatformCredits({ of }: { of: readonly (string | null | undefined)[] }): ReactNode {
  const platforms = connections.use((overview) => overview?.platforms);
  return platforms?.map(
    ({ platform, credit }) =>
      credit && of.includes(platform) && <Hint key={platform}>{credit}</Hint>,
  );
}

export function RouteCredit({ routeId }: { routeId: string }): ReactNode {
  const platform = routeList.use((routes) => routes?.find(({ id }) => id === routeId)?.platform);
  return <PlatformCredits of={[platform]} />;
}
