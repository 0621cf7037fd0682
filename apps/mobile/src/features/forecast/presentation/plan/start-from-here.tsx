import { isLoop, type Figures } from '@cwg/advice';
import type { ReactNode } from 'react';
import { Action, Column, Hint, Notice, FieldError, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { findJoining, type Joining } from '../../application/joining';

const words = strings.plan;
const WORTH_MENTIONING_KM = 1;

interface StartFromHereProps {
  routeId: string;
  joining: Joining | null;
  /** What is left to ride, or null if nothing is. */
  distanceKm: number | null;
  figures: Figures;
  onChange(joining: Joining | null): void;
}

export function StartFromHere({
  routeId,
  joining,
  distanceKm,
  figures,
  onChange,
}: StartFromHereProps): ReactNode {
  const { run, busy, failure } = useTask(async () => onChange(await findJoining(routeId)));
  const length = (km: number): string => figures.of('distance', km, 1);

  if (joining && !joining.far) {
    const joined = isLoop(joining.course) ? words.joinLoop : words.joinLine;
    return (
      <Column>
        <Notice warn={distanceKm === null}>
          {distanceKm === null ? words.joinAtEnd : joined(length(distanceKm))}
        </Notice>
        {joining.awayKm >= WORTH_MENTIONING_KM && <Hint>{words.away(length(joining.awayKm))}</Hint>}
        <Action look="outline" label={words.fromStart} onPress={() => onChange(null)} />
      </Column>
    );
  }

  const denied = failure?.code === 'denied';
  return (
    <Column>
      <Action look="outline" label={words.fromHere} busy={busy} disabled={denied} onPress={run} />
      {denied ? <Hint>{failure.message}</Hint> : <FieldError>{failure?.message}</FieldError>}
      {joining && <Notice warn>{words.far(figures.of('distance', joining.awayKm))}</Notice>}
    </Column>
  );
}
