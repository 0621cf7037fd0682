import { wetness } from '@cwg/advice';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Card, ThemedText } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { DASHES, Legend } from '../legend';
import { linePath, ticksOver } from '../plotting';
import { ridePoints } from '../ride-points';
import type { LegProps } from '../tab-props';
import { Chart, distanceMarks } from './chart';
import { etaAt, rainBars, rainSummary } from './rain-view';

const words = strings.weather;
/** The axis reaches at least this, so that drizzle does not look like a downpour. */
const LEAST_AXIS_MM_H = 2;

function RainChart({ leg, figures, summary }: LegProps & { summary: string }): ReactNode {
  const { water, text, rainScale } = useColors();
  const possible = rainScale[1]!;
  const points = ridePoints(leg);
  const distanceKm = points.at(-1)!.km;
  const bars = rainBars(leg);
  const shown = (mmH: number): number => figures.fromMetric('rain', mmH);
  const ticks = ticksOver(0, shown(Math.max(LEAST_AXIS_MM_H, ...bars.map((bar) => bar.precipMmH))));
  const along = distanceMarks(distanceKm, figures, 4).map((mark) => ({
    ...mark,
    below: figures.clockTime(etaAt(leg, mark.km)),
  }));

  return (
    <>
      <Chart
        summary={summary}
        distanceKm={distanceKm}
        along={along}
        left={{ unit: figures.label('rain'), ticks }}
        rightUnit="%"
      >
        {({ x, y }) => (
          <>
            {bars.map(({ fromKm, toKm, precipMmH, likely }) => (
              <Rect
                key={fromKm}
                x={x(fromKm)}
                y={y(shown(precipMmH))}
                width={Math.max(1, x(toKm) - x(fromKm) - 1)}
                height={y(0) - y(shown(precipMmH))}
                fill={likely ? water : possible}
              />
            ))}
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
          ...(bars.some(({ likely }) => likely) ? [{ label: words.intensity, color: water }] : []),
          ...(bars.some(({ likely }) => !likely)
            ? [{ label: words.unlikely, color: possible }]
            : []),
          { label: words.chance, color: text, mark: 'dashes' },
        ]}
      />
    </>
  );
}

export function RainCard({ leg, figures }: LegProps): ReactNode {
  const summary = rainSummary(leg, figures);
  const isDry = ridePoints(leg).every((point) => wetness(point) === 'dry');
  return (
    <Card>
      <ThemedText>{summary}</ThemedText>
      {!isDry && <RainChart leg={leg} figures={figures} summary={summary} />}
    </Card>
  );
}
