import type { Figures } from '@cwg/advice';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { useCardWidth } from '@/components/ui';
import { fonts, useColors } from '@/theme/theme';
import { scale, ticksOver } from '../plotting';

const HEIGHT = 176;
const LINE = 16;
const MARGIN = { top: 26, bottom: 24, side: 34 };
/** Roughly half a character of an axis label, in points. */
const HALF_CHARACTER = 3.6;

export interface Plot {
  /** From km along the ride. */
  x(km: number): number;
  /** From the units of the left axis. */
  y(value: number): number;
}

interface Mark {
  km: number;
  label: string;
  /** A second line under it. */
  below?: string;
}

/** Round distances in the rider's units, about `count` steps apart. The last names the unit. */
export function distanceMarks(distanceKm: number, figures: Figures, count: number): Mark[] {
  const length = figures.fromMetric('distance', distanceKm);
  return ticksOver(0, length, count)
    .filter((tick) => tick <= length)
    .map((tick, index, ticks) => ({
      km: figures.toMetric('distance', tick),
      label: index === ticks.length - 1 ? `${tick} ${figures.label('distance')}` : String(tick),
    }));
}

interface ChartProps {
  /** What the chart shows, for those who cannot see it. */
  summary: string;
  distanceKm: number;
  along: Mark[];
  left: { unit: string; ticks: number[] };
  /** A second axis of percentages, which spans the same height. */
  rightUnit?: string;
  children(plot: Plot): ReactNode;
}

export function Chart({
  summary,
  distanceKm,
  along,
  left,
  rightUnit,
  children,
}: ChartProps): ReactNode {
  const width = useCardWidth();
  const { line, quiet } = useColors();
  const [start, end] = [MARGIN.side, width - (rightUnit ? MARGIN.side : 4)];
  const rows = [HEIGHT - MARGIN.bottom, MARGIN.top] as const;
  const x = scale([0, distanceKm], [start, end]);
  const y = scale([left.ticks[0]!, left.ticks.at(-1)!], rows);
  const label = (
    text: string,
    at: number,
    row: number,
    anchor: 'start' | 'middle' | 'end',
  ): ReactNode => (
    <Text
      key={`${at} ${row}`}
      x={at}
      y={row + 4}
      textAnchor={anchor}
      fill={quiet}
      fontSize={12}
      fontFamily={fonts.regular}
    >
      {text}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={width} height={HEIGHT + (along[0]?.below ? LINE : 0)}>
        {label(left.unit, 0, 6, 'start')}
        {left.ticks.map((tick) => (
          <G key={tick}>
            <Line x1={start} x2={end} y1={y(tick)} y2={y(tick)} stroke={line} />
            {label(String(tick).replace('-', '−'), start - 6, y(tick), 'end')}
          </G>
        ))}
        {rightUnit && label(rightUnit, width, 6, 'end')}
        {rightUnit &&
          [0, 50, 100].map((tick) =>
            label(String(tick), end + 6, scale([0, 100], rows)(tick), 'start'),
          )}
        {along.flatMap(({ km, label: first, below }) =>
          [first, below].map((text, row) => {
            if (!text) return null;
            const reach = text.length * HALF_CHARACTER;
            const at = Math.max(reach, Math.min(width - reach, x(km)));
            return label(text, at, HEIGHT - 8 + row * LINE, 'middle');
          }),
        )}
        {children({ x, y })}
      </Svg>
    </View>
  );
}
