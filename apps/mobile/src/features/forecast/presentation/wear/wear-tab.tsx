import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  BelowTheFold,
  Column,
  Hint,
  Notice,
  RowsCard,
  Section,
  SwitchLine,
  ThemedText,
} from '@/components/ui';
import { strings } from '@/localization/strings';
import { space } from '@/theme/theme';
import { BetterStartRow } from '../replan/better-start-row';
import type { TabProps } from '../tab-props';
import { HeadlineCard } from './headline-card';
import { ItemRow } from './item-row';
import type { StopView } from './stops-view';
import { wearView } from './wear-view';

const words = strings.wear;

function Cautions({ messages }: { messages: readonly string[] }): ReactNode {
  return messages.map((message) => (
    <Notice key={message} warn>
      {message}
    </Notice>
  ));
}

function Stops({ stops }: { stops: readonly StopView[] }): ReactNode {
  return (
    <Section title={words.changes}>
      <RowsCard>
        {stops.map(({ heading, lines, notes }) => (
          <Column key={heading} gap="hair" style={styles.stop}>
            <ThemedText kind="smallStrong" tone="accent">
              {heading}
            </ThemedText>
            {lines.map((line) => (
              <ThemedText key={line}>{line}</ThemedText>
            ))}
            {notes.length > 0 && <Hint>{notes.join(' ')}</Hint>}
          </Column>
        ))}
      </RowsCard>
    </Section>
  );
}

export function WearTab({ forecast, figures }: TabProps): ReactNode {
  const [packing, setPacking] = useState(false);
  const { recommendation } = forecast;
  const { cautions, bySlot, byPacking, stops } = useMemo(
    () => wearView(recommendation, figures),
    [recommendation, figures],
  );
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
      <Cautions messages={cautions.grave} />
      <HeadlineCard forecast={forecast} figures={figures} />
      {forecast.betterStart && <BetterStartRow forecast={forecast} figures={figures} />}
      <Cautions messages={cautions.plain} />
      {stops.length > 0 && <Stops stops={stops} />}
      <SwitchLine label={words.packing} on={packing} onChange={setPacking} />
      {packing && recommendation.changes.length === 0 && <Hint>{words.nothingToPack}</Hint>}
      {stops.length === 0 && first}
      <BelowTheFold>
        {stops.length > 0 && first}
        {rest}
        {cautions.quiet.map((message) => (
          <Hint key={message}>{message}</Hint>
        ))}
      </BelowTheFold>
    </>
  );
}

const styles = StyleSheet.create({
  stop: { paddingHorizontal: space.l, paddingVertical: space.m },
});
