import type { Outlook } from '@cwg/contracts';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column, ThemedText, Hint, Row, useCardWidth } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { linePath, scale } from '../plotting';
import { outlookOf } from '../ride-points';
import type { TabProps } from '../tab-props';

const HEIGHT = 44;
const INSET = 6;
/** A steady ride draws a level line, not its rounding noise. */
const LEAST_SPAN_C = 6;

function feelAt(points: Outlook['feels'], km: number): number {
  const next = points.findIndex(([at]) => at >= km);
  if (next <= 0) return points.at(next)![1];
  const [[fromKm, fromC], [toKm, toC]] = [points[next - 1]!, points[next]!];
  return scale([fromKm, toKm], [fromC, toC])(km);
}

/** Real-feel while pedalling from start to finish, with a mark at each stop to change. */
export function FeelTrend({ forecast, figures }: TabProps): ReactNode {
  const width = useCardWidth();
  const { accent, accentWell, card, text } = useColors();
  const points = outlookOf(forecast).feels;
  const feels = points.map(([, feelsLikeC]) => feelsLikeC);
  const stops = forecast.recommendation.changes.filter(
    ({ ifRain, rideHome, forDescent, action }) =>
      !ifRain && !rideHome && !(forDescent && action === 'off'),
  );
  const stopsKm = [...new Set(stops.map(({ km }) => km))];
  const [low, high] = [Math.min(...feels), Math.max(...feels)];
  const slack = Math.max(0, LEAST_SPAN_C - (high - low)) / 2;
  const x = scale([0, forecast.distanceKm], [INSET, width - INSET]);
  const y = scale([low - slack, high + slack], [HEIGHT - INSET, INSET]);
  const across = [0, ...points.map(([km]) => km), forecast.distanceKm];
  const line = linePath(across.map((km) => ({ x: x(km), y: y(feelAt(points, km)) })));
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
