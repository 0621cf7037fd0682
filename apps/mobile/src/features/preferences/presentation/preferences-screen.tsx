import { SPEED_FIELD } from '@cwg/advice';
import { effortSchema, GARMENTS } from '@cwg/contracts';
import type { ReactNode } from 'react';
import {
  Card,
  CheckRow,
  Choice,
  GarmentGlyph,
  Hint,
  Page,
  RowsCard,
  Section,
  Tag,
  ThemedText,
} from '@/components/ui';
import { SyncedSpeed } from '@/features/connections/presentation/synced-speed';
import { me } from '@/features/session/application/me';
import { garmentLabel } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { useFigures, usePreferences } from '../application/preferences';
import { saveOrSay } from './save-or-say';
import { SpeedRow } from './speed-row';

const words = strings.preferences;
const OFFSETS_C = { cold: -3, neutral: 0, warm: 3 } as const;

function PreferencesForm(): ReactNode {
  const preferences = usePreferences();
  const { comfortOffsetC, units, ownedItems, newItems } = preferences;
  const figures = useFigures();
  const leaning = comfortOffsetC < 0 ? 'cold' : comfortOffsetC > 0 ? 'warm' : 'neutral';
  const between = leaning !== 'neutral' && comfortOffsetC !== OFFSETS_C[leaning];

  return (
    <>
      <Section title={words.comfort}>
        <Choice
          label={words.comfort}
          options={words.comforts}
          value={between ? undefined : leaning}
          onChange={(comfort) => saveOrSay({ comfortOffsetC: OFFSETS_C[comfort] })}
        />
        {between && (
          <ThemedText kind="smallStrong">
            {words.between[leaning](figures.of('temperatureChange', Math.abs(comfortOffsetC)))}
          </ThemedText>
        )}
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
              onChange={(kmh) => saveOrSay({ [SPEED_FIELD[effort]]: kmh })}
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
          onChange={(next) => saveOrSay({ units: next })}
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
              tag={newItems?.includes(garment) && <Tag warm>{words.newItem}</Tag>}
              on={ownedItems.includes(garment)}
              onChange={(owned) => saveOrSay({ [owned ? 'addItems' : 'removeItems']: [garment] })}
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
