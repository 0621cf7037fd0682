import { lowest, type Figures } from '@cwg/advice';
import moment from 'moment';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Card, ThemedText } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { DASHES, Legend } from '../legend';
import { linePath, ticksOver } from '../plotting';
import { ridePoints, type RidePoint } from '../ride-points';
import type { TabProps } from '../tab-props';
import { Chart } from './chart';

const words = strings.weather;
/** The axis reaches at least this, so that drizzle does not look like a downpour. */
const LEAST_AXIS_MM_H = 2;
const MEASURABLE_MM_H = 0.05;

function rainSummary(points: readonly RidePoint[], figures: Figures): string {
  const chance = Math.max(...points.map(({ precipProbPct }) => precipProbPct));
  const rainy = points.filter(({ precipMmH }) => precipMmH >= MEASURABLE_MM_H);
  if (rainy.length === 0) return words.noRain(chance);
  const heaviest = lowest(rainy, ({ precipMmH }) => -precipMmH);
  const rate = figures.of('rain', heaviest.precipMmH, 2);
  if (rainy.length === 1) return words.shower(figures.time(heaviest.at), rate, chance);
  const [from, to] = [figures.time(rainy[0]!.at), figures.time(rainy.at(-1)!.at)];
  return words.rainSummary(from, to, rate, figures.time(heaviest.at), chance);
}

export function RainCard({ forecast, figures }: TabProps): ReactNode {
  const { water, text } = useColors();
  const { distanceKm, durationMin, startAt } = forecast;
  const points = ridePoints(forecast);
  if (points.every(({ precipProbPct, precipMmH }) => precipProbPct === 0 && precipMmH === 0)) {
    return (
      <Card>
        <ThemedText>{words.dry}</ThemedText>
      </Card>
    );
  }
  const shown = (mmH: number): number => figures.fromMetric('rain', mmH);
  const ticks = ticksOver(0, shown(Math.max(LEAST_AXIS_MM_H, ...points.map((p) => p.precipMmH))));
  const along = [0, 0.5, 1].map((share) => ({
    km: share * distanceKm,
    label: figures.time(
      moment(startAt)
        .add(share * durationMin, 'minutes')
        .toISOString(),
    ),
  }));
  const summary = rainSummary(points, figures);
  const midway = (index: number, other: number): number =>
    (points[index]!.km + (points[other] ?? points[index]!).km) / 2;

  return (
    <Card>
      <ThemedText>{summary}</ThemedText>
      <Chart
        summary={summary}
        distanceKm={distanceKm}
        along={along}
        left={{ unit: figures.label('rain'), ticks }}
        rightUnit="%"
      >
        {({ x, y }) => (
          <>
            {points.map(({ km, precipMmH }, index) => {
              const [from, to] = [x(midway(index, index - 1)), x(midway(index, index + 1))];
              const top = y(shown(precipMmH));
              return (
                precipMmH > 0 && (
                  <Rect
                    key={km}
                    x={from}
                    y={top}
                    width={Math.max(1, to - from - 1)}
                    height={y(0) - top}
                    fill={water}
                  />
                )
              );
            })}
            <Path
              d={linePath(
                points.map((p) => ({ x: x(p.km), y: y((ticks.at(-1)! * p.precipProbPct) / 100) })),
              )}
              fill="none"
              stroke={text}
              strokeDasharray={DASHES}
              strokeWidth={2}
            />
          </>
        )}
      </Chart>
      <Legend
        entries={[
          { label: words.intensity, color: water },
          { label: words.chance, color: text, mark: 'dashes' },
        ]}
      />
    </Card>
  );
}
