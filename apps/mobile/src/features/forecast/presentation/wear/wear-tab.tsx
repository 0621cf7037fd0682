import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  BelowTheFold,
  Card,
  Column,
  ThemedText,
  GarmentGlyph,
  Hint,
  Notice,
  Overline,
  Row,
  RowsCard,
  Section,
  SwitchLine,
} from '@/components/ui';
import { garmentList } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { space, useColors } from '@/theme/theme';
import type { TabProps } from '../tab-props';
import { FeelTrend } from './feel-trend';
import { outfitAtStart, weatherLine } from './headline';
import { ItemRow } from './item-row';
import { wearView, type StopView } from './wear-view';

const words = strings.wear;

function HeadlineCard({ forecast, figures, stops }: TabProps & { stops: StopView[] }): ReactNode {
  const { title, worn, others, pocketed } = outfitAtStart(forecast.recommendation);
  const { edge } = useColors();
  return (
    <Card style={{ borderColor: edge }}>
      <Column gap="xs">
        <Overline>{words.atStart}</Overline>
        <ThemedText kind="headline">{title}</ThemedText>
        {others.length > 0 && <ThemedText>{words.plus(garmentList(others))}</ThemedText>}
      </Column>
      <Row wrap gap="xs">
        {worn.map((garment) => (
          <GarmentGlyph key={garment} garment={garment} size={worn.length > 7 ? 30 : 40} />
        ))}
      </Row>
      {pocketed.length > 0 && (
        <ThemedText tone="accent">{words.pockets(garmentList(pocketed))}</ThemedText>
      )}
      <ThemedText kind="strong">{weatherLine(forecast, figures)}</ThemedText>
      <FeelTrend forecast={forecast} figures={figures} stopsKm={stops.map(({ km }) => km)} />
    </Card>
  );
}

function Stops({ stops, figures }: { stops: StopView[]; figures: TabProps['figures'] }): ReactNode {
  return (
    <Section title={words.changes}>
      <RowsCard>
        {stops.map(({ km, time, lines }) => (
          <Column key={km} gap="hair" style={styles.stop}>
            <ThemedText
              kind="smallStrong"
              tone="accent"
            >{`${time} · ${figures.of('distance', km)}`}</ThemedText>
            {lines.map((line) => (
              <ThemedText key={line}>{line}</ThemedText>
            ))}
          </Column>
        ))}
      </RowsCard>
    </Section>
  );
}

export function WearTab({ forecast, figures }: TabProps): ReactNode {
  const [packing, setPacking] = useState(false);
  const { cautions, bySlot, byPacking, stops } = wearView(forecast, figures);
  const nothingToPack = byPacking.every(({ items }) => items[0]!.carried === 'always');
  const [first, ...rest] = (packing ? byPacking : bySlot).map(({ title, items }) => (
    <Section key={title} title={title}>
      <RowsCard>
        {items.map((item) => (
          <ItemRow key={item.item} item={item} figures={figures} />
        ))}
      </RowsCard>
    </Section>
  ));

  return (
    <>
      <HeadlineCard forecast={forecast} figures={figures} stops={stops} />
      {cautions.map((caution) => (
        <Notice key={caution} warn>
          {caution}
        </Notice>
      ))}
      <SwitchLine label={words.packing} on={packing} onChange={setPacking} />
      {packing && nothingToPack && <Hint>{words.nothingToPack}</Hint>}
      {first}
      <BelowTheFold>
        {rest}
        {stops.length > 0 && <Stops stops={stops} figures={figures} />}
      </BelowTheFold>
    </>
  );
}

const styles = StyleSheet.create({
  stop: { paddingHorizontal: space.l, paddingVertical: space.m },
});
