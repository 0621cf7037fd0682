import { Children, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, radius, space, useColors } from '@/theme/theme';
import { ThemedText } from './themed-text';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 's', style, ...rest }: GroupProps): ReactNode {
  return <View style={[gaps[gap], style]} {...rest} />;
}

interface RowProps extends GroupProps {
  /** Lets large text push things onto a new line. */
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ gap = 's', wrap, spread, style, ...rest }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

export function Card({ gap = 'm', style, ...rest }: GroupProps): ReactNode {
  const { card, line } = useColors();
  const look = { backgroundColor: card, borderColor: line };
  return <View style={[styles.card, gaps[gap], look, style]} {...rest} />;
}

/** A card of rows that reach its edges, with a rule between them. */
export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  const rule = { borderTopWidth: 1, borderColor: useColors().line };
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as { key: string }).key} style={index > 0 && rule}>
          {row}
        </View>
      ))}
    </Card>
  );
}

export function Overline({ children }: { children: string }): ReactNode {
  return (
    <ThemedText kind="overline" tone="quiet" role="heading" aria-level={2}>
      {children}
    </ThemedText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Overline>{title}</Overline>
      {children}
    </Column>
  );
}

/** A name and its value on one line, or on two when the text is large. */
export function Fact({
  name,
  value,
  strong,
}: {
  name: string;
  value: string;
  strong?: boolean;
}): ReactNode {
  return (
    <Row spread wrap gap="xs">
      <ThemedText kind={strong ? 'smallStrong' : 'small'} tone={strong ? 'text' : 'quiet'}>
        {name}
      </ThemedText>
      <ThemedText kind={strong ? 'smallStrong' : 'small'}>{value}</ThemedText>
    </Row>
  );
}

/** The room inside a card on a page, known before layout so that drawings appear at once. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 4 * space.l - 2;
}

/** What lies below the first screenful, drawn just after it so that a tap answers sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

export const { fill } = StyleSheet.create({ fill: { flex: 1 } });

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.l },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
});
