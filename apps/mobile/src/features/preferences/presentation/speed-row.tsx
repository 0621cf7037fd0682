import { round, type Figures } from '@cwg/advice';
import { SPEED_RANGE_KMH } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { Action, ThemedText, Row } from '@/components/ui';
import { strings } from '@/localization/strings';

interface SpeedRowProps {
  effort: string;
  kmh: number;
  figures: Figures;
  onChange(kmh: number): void;
}

export function SpeedRow({ effort, kmh, figures, onChange }: SpeedRowProps): ReactNode {
  const step = (by: 1 | -1): ReactNode => {
    // A step is a whole unit of what the rider reads, be it km/h or mph.
    const next = round(figures.toMetric('speed', round(figures.fromMetric('speed', kmh)) + by), 2);
    return (
      <Action
        look="outline"
        icon={by > 0 ? 'plus' : 'minus'}
        label={strings.preferences[by > 0 ? 'faster' : 'slower'](effort)}
        disabled={next < SPEED_RANGE_KMH.min || next > SPEED_RANGE_KMH.max}
        onPress={() => onChange(next)}
      />
    );
  };
  return (
    <Row spread wrap>
      <ThemedText>{effort}</ThemedText>
      <Row gap="m">
        {step(-1)}
        <ThemedText kind="strong" aria-live="polite" style={{ minWidth: 68, textAlign: 'center' }}>
          {figures.of('speed', kmh)}
        </ThemedText>
        {step(1)}
      </Row>
    </Row>
  );
}
