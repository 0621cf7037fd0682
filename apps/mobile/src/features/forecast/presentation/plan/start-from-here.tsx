import { isLoop, type Figures } from '@cwg/advice';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Action, Column, Hint, Notice, FieldError, useLoaded, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { findJoining, locationAllowed, type Joining } from '../../application/planning/joining';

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
  // Read again when the app returns, as it does from the phone's settings.
  const allowed = useLoaded(['location-allowed'], locationAllowed);
  const { run, busy, failure } = useTask(async () =>
    onChange(await findJoining(routeId).finally(allowed.reload)),
  );
  const length = (km: number): string => figures.of('distance', km, 1);

  if (joining && !joining.far) {
    const { awayKm, accuracyKm } = joining;
    const joined = isLoop(joining.course) ? words.joinLoop : words.joinLine;
    return (
      <Column>
        <Notice warn={distanceKm === null}>
          {distanceKm === null ? words.joinAtEnd : joined(length(distanceKm))}
        </Notice>
        {accuracyKm >= WORTH_MENTIONING_KM && <Hint>{words.rough(length(accuracyKm))}</Hint>}
        {awayKm >= Math.max(WORTH_MENTIONING_KM, accuracyKm) && (
          <Hint>{words.away(length(awayKm))}</Hint>
        )}
        <Action look="outline" label={words.fromStart} onPress={() => onChange(null)} />
      </Column>
    );
  }

  const refused = failure?.code === 'denied';
  const denied = refused && !allowed.value;
  return (
    <Column>
      <Action look="outline" label={words.fromHere} busy={busy} disabled={denied} onPress={run} />
      {denied && <Hint>{words.denied}</Hint>}
      {denied && Platform.OS !== 'web' && (
        <Action look="text" label={words.openSettings} onPress={() => Linking.openSettings()} />
      )}
      {!refused && <FieldError>{failure?.message}</FieldError>}
      {joining && <Notice warn>{words.far(figures.of('distance', joining.awayKm))}</Notice>}
    </Column>
  );
}
