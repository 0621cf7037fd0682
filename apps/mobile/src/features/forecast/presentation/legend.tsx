import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Hint, Row } from '@/components/ui';

export const DASHES = '5 4';

export interface LegendEntry {
  label: string;
  color: string;
  mark?: 'line' | 'dashes';
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <Row wrap gap="m">
      {entries.map(({ label, color, mark }) => (
        <Row key={label} gap="xs">
          <Svg width={16} height={10} aria-hidden>
            <Line
              x1={0}
              x2={16}
              y1={5}
              y2={5}
              stroke={color}
              strokeWidth={mark ? 2.5 : 10}
              strokeDasharray={mark === 'dashes' ? DASHES : undefined}
            />
          </Svg>
          <Hint>{label}</Hint>
        </Row>
      ))}
    </Row>
  );
}
