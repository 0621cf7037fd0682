import { SPEED_FIELD } from '@cwg/advice';
import { effortSchema, GARMENTS, type Preferences } from '@cwg/contracts';
import type { ReactNode } from 'react';
import {
  announce,
  LoadingOrFailure,
  Card,
  CheckRow,
  Choice,
  GarmentGlyph,
  Hint,
  Page,
  RowsCard,
  Section,
  LoadFailure,
} from '@/components/ui';
import { useConnections } from '@/features/connections/application/connections';
import { refreshMe, useMe } from '@/features/session/application/session';
import { garmentLabel } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { useWhenShown } from '@/navigation/use-when-shown';
import { changePreferences, useFigures, usePreferences } from '../application/preferences';
import { SpeedRow } from './speed-row';

const words = strings.preferences;
const OFFSETS_C = { cold: -3, neutral: 0, warm: 3 } as const;

function change(patch: Partial<Preferences>): void {
  void changePreferences(patch, (reason) => announce(words.notSaved(reason)));
}

function PreferencesForm(): ReactNode {
  const preferences = usePreferences();
  const { comfortOffsetC, units, ownedItems } = preferences;
  const figures = useFigures();
  const syncedKmh = useConnections(({ overview }) => overview?.averageSpeedKmh);

  return (
    <>
      <Section title={words.comfort}>
        <Choice
          label={words.comfort}
          options={words.comforts}
          value={comfortOffsetC < 0 ? 'cold' : comfortOffsetC > 0 ? 'warm' : 'neutral'}
          onChange={(comfort) => change({ comfortOffsetC: OFFSETS_C[comfort] })}
        />
        <Hint>{words.comfortHint(figures.of('temperatureChange', OFFSETS_C.warm))}</Hint>
      </Section>
      <Section title={words.speeds}>
        <Card>
          {effortSchema.options.map((effort) => (
            <SpeedRow
              key={effort}
              effort={strings.efforts[effort]}
              kmh={preferences[SPEED_FIELD[effort]]}
              figures={figures}
              onChange={(kmh) => change({ [SPEED_FIELD[effort]]: kmh })}
            />
          ))}
        </Card>
        {syncedKmh ? <Hint>{words.syncedSpeed(figures.of('speed', syncedKmh))}</Hint> : null}
      </Section>
      <Section title={words.units}>
        <Choice
          label={words.units}
          options={words.unitNames}
          value={units}
          onChange={(next) => change({ units: next })}
        />
      </Section>
      <Section title={words.wardrobe}>
        <Hint>{words.wardrobeHint}</Hint>
        <RowsCard>
          {GARMENTS.map((garment) => (
            <CheckRow
              key={garment}
              lead={<GarmentGlyph garment={garment} size={28} />}
              label={garmentLabel(garment)}
              on={ownedItems.includes(garment)}
              onChange={(owned) =>
                change({
                  ownedItems: GARMENTS.filter((one) =>
                    one === garment ? owned : ownedItems.includes(one),
                  ),
                })
              }
            />
          ))}
        </RowsCard>
      </Section>
    </>
  );
}

export function PreferencesScreen(): ReactNode {
  const { me, failure } = useMe();
  useWhenShown(refreshMe);
  return (
    <Page title={words.title}>
      {me && <LoadFailure failure={failure} showingSaved onRetry={refreshMe} />}
      {me ? <PreferencesForm /> : <LoadingOrFailure failure={failure} onRetry={refreshMe} />}
    </Page>
  );
}
