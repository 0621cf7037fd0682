import type { ImportedRoute, TrackChoice } from '@cwg/contracts';
import type { ReactNode } from 'react';
import {
  Column,
  FieldError,
  fill,
  Hint,
  RowsCard,
  Section,
  Spinner,
  Tag,
  TapRow,
  ThemedText,
  useTask,
} from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { strings } from '@/localization/strings';
import { importOtherTrack, type PickedFile } from '../application/importing';
import { planImported } from './after-import';

const words = strings.importRoute;

interface TrackPickerProps {
  file: PickedFile;
  /** The ride that the import took. */
  first: ImportedRoute;
  choice: TrackChoice;
}

export function TrackPicker({ file, first, choice }: TrackPickerProps): ReactNode {
  const figures = useFigures();
  const { run, busy, failure } = useTask(
    async (track: number) =>
      track === choice.chosen ? first : importOtherTrack(file, first, track),
    { next: planImported, late: ({ name }) => words.late(name) },
  );
  return (
    <Section title={words.whichRide}>
      <Hint>{words.severalRides(choice.options.length)}</Hint>
      <FieldError>{failure?.message}</FieldError>
      <RowsCard>
        {choice.options.map(({ track, name, distanceKm }) => (
          <TapRow key={track} disabled={busy} onPress={() => run(track)}>
            <Column gap="hair" style={fill}>
              <ThemedText kind="strong" numberOfLines={2}>
                {name || words.unnamed(track)}
              </ThemedText>
              <Hint>{figures.of('distance', distanceKm, 1)}</Hint>
            </Column>
            {track === choice.chosen && <Tag>{words.taken}</Tag>}
          </TapRow>
        ))}
      </RowsCard>
      {busy && <Spinner />}
    </Section>
  );
}
