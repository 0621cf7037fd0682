import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column, ThemedText, Hint, Row, useCardWidth } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { linePath, scale } from '../plotting';
import { ridePoints, type RidePoint } from '../ride-points';
import type { TabProps } from '../tab-props';

const HEIGHT = 44;
const INSET = 6;
/** A steady ride draws a level line, not its rounding noise. */
const LEAST_SPAN_C = 6;

function feelAt(points: readonly RidePoint[], km: number): number {
  const index = Math.max(
    1,
    points.findIndex((point) => point.km >= km),
  );
  const [from, to] = [points[index - 1]!, points[index]!];
  return scale([from.km, to.km], [from.feelsLikeC, to.feelsLikeC])(km);
}

/** Real-feel from start to finish, with a mark at each stop to change. */
export function FeelTrend({
  forecast,
  figures,
  stopsKm,
}: TabProps & { stopsKm: number[] }): ReactNode {
  const width = useCardWidth();
  const { accent, accentWell, card, text } = useColors();
  const points = ridePoints(forecast);
  const feels = points.map(({ feelsLikeC }) => feelsLikeC);
  const [low, high] = [Math.min(...feels), Math.max(...feels)];
  const slack = Math.max(0, LEAST_SPAN_C - (high - low)) / 2;
  const x = scale([0, forecast.distanceKm], [INSET, width - INSET]);
  const y = scale([low - slack, high + slack], [HEIGHT - INSET, INSET]);
  const line = linePath(points.map(({ km, feelsLikeC }) => ({ x: x(km), y: y(feelsLikeC) })));
  const start = figures.of('temperature', feels[0]!);
  const finish = figures.of('temperature', feels.at(-1)!);

  return (
    <Column
      gap="hair"
      accessible
      role="img"
      aria-label={strings.wear.trendSummary(start, finish, stopsKm.length)}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={`${line}V${HEIGHT}H${INSET}Z`} fill={accentWell} />
        <Path d={line} fill="none" stroke={accent} strokeWidth={2} strokeLinejoin="round" />
        {stopsKm.map((km) => (
          <Circle
            key={km}
            cx={x(km)}
            cy={y(feelAt(points, km))}
            r={4}
            fill={card}
            stroke={text}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <Row spread wrap gap="xs">
        <Hint>{strings.wear.trend}</Hint>
        <ThemedText kind="smallStrong">
          {start === finish ? start : `${start} → ${finish}`}
        </ThemedText>
      </Row>
    </Column>
  );
}
