import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action, Card, ThemedText } from '@/components/ui';
import { strings } from '@/localization/strings';
import { space } from '@/theme/theme';
import type { LegProps } from '../tab-props';
import { compassPoint, windEffect } from '../wind';

const words = strings.weather;
const FIRST_ROWS = 12;

export function WindTable({ leg: { segments, samples }, figures }: LegProps): ReactNode {
  const [showAll, setShowAll] = useState(segments.length <= FIRST_ROWS);
  const hasGusts = samples.some(({ gustKmh }) => gustKmh !== undefined);
  const heads = [
    figures.label('distance'),
    figures.label('speed'),
    ...(hasGusts ? [words.gusts] : []),
    words.windFrom,
    words.windEffect,
  ];
  const distance = (km: number): string =>
    figures.bare('distance', km, segments.length > 2 ? 0 : 1);

  return (
    <Card>
      <View role="table" aria-label={words.wind}>
        <View role="row" style={styles.row}>
          {heads.map((head, column) => (
            <ThemedText
              key={head}
              role="columnheader"
              kind="smallStrong"
              tone="quiet"
              style={column ? styles.cell : styles.first}
            >
              {head}
            </ThemedText>
          ))}
        </View>
        {segments
          .slice(0, showAll ? undefined : FIRST_ROWS)
          .map(({ index, startKm, endKm, bearingDeg }) => {
            const wind = samples[index]!;
            const effect = windEffect(wind, bearingDeg);
            const head = effect === 'head';
            return (
              <View key={index} role="row" accessible style={styles.row}>
                <ThemedText
                  role="cell"
                  kind="small"
                  style={styles.first}
                >{`${distance(startKm)}–${distance(endKm)}`}</ThemedText>
                <ThemedText role="cell" kind="small" style={styles.cell}>
                  {figures.bare('wind', wind.windKmh)}
                </ThemedText>
                {hasGusts && (
                  <ThemedText role="cell" kind="small" style={styles.cell}>
                    {figures.bare('wind', Math.max(wind.windKmh, wind.gustKmh ?? 0))}
                  </ThemedText>
                )}
                <ThemedText role="cell" kind="small" style={styles.cell}>
                  {effect === 'calm' ? '–' : compassPoint(wind.windFromDeg)}
                </ThemedText>
                <ThemedText
                  role="cell"
                  kind={head ? 'smallStrong' : 'small'}
                  tone={head ? 'accent' : 'text'}
                  style={styles.cell}
                >
                  {words.windEffects[effect]}
                </ThemedText>
              </View>
            );
          })}
      </View>
      {!showAll && (
        <Action
          look="outline"
          label={words.allSegments(segments.length)}
          onPress={() => setShowAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingVertical: space.xs },
  first: { flex: 1.3 },
  cell: { flex: 1 },
});
