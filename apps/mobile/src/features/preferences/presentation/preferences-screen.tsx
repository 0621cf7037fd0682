import { SPEED_FIELD } from '@cwg/advice';
import { effortSchema, GARMENTS, type PreferencesPatch } from '@cwg/contracts';
import type { ReactNode } from 'react';
import {
  announce,
  Card,
  CheckRow,
  Choice,
  GarmentGlyph,
  Hint,
  Page,
  RowsCard,
  Section,
} from '@/components/ui';
import { SyncedSpeed } from '@/features/connections/presentation/synced-speed';
import { me } from '@/features/session/application/me';
import { garmentLabel } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { changePreferences, useFigures, usePreferences } from '../application/preferences';
import { SpeedRow } from './speed-row';

const words = strings.preferences;
const OFFSETS_C = { cold: -3, neutral: 0, warm: 3 } as const;

function change(patch: PreferencesPatch): void {
  changePreferences(patch, ({ unanswered, message }) =>
    announce((unanswered ? words.maybeNotSaved : words.notSaved)(message)),
  );
}

function PreferencesForm(): ReactNode {
  const preferences = usePreferences();
  const { comfortOffsetC, units, ownedItems } = preferences;
  const figures = useFigures();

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
        <SyncedSpeed />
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
              onChange={(owned) => change({ [owned ? 'addItems' : 'removeItems']: [garment] })}
            />
          ))}
        </RowsCard>
      </Section>
    </>
  );
}

export function PreferencesScreen(): ReactNode {
  const loaded = me.use((rider) => rider !== null);
  return (
    <Page title={words.title} shows={[me]}>
      {loaded && <PreferencesForm />}
    </Page>
  );
}
