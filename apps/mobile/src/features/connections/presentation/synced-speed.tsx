import type { ReactNode } from 'react';
import { Hint } from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { strings } from '@/localization/strings';
import { connections } from '../application/connections';
import { PlatformCredits } from './platform-credit';

export function SyncedSpeed(): ReactNode {
  const overview = connections.use();
  const figures = useFigures();
  if (!overview?.averageSpeedKmh) return null;
  return (
    <>
      <Hint>{strings.connections.syncedSpeed(figures.of('speed', overview.averageSpeedKmh))}</Hint>
      <PlatformCredits of={overview.connections.map(({ platform }) => platform)} />
    </>
  );
}
