import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Card, ThemedText } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { DASHES, Legend } from '../legend';
import { linePath, ticksOver } from '../plotting';
import { ridePoints, temperatureRange } from '../ride-points';
import type { LegProps } from '../tab-props';
import { Chart, distanceMarks } from './chart';

const words = strings.weather;
/** Room above and below the lines, which also gives steady weather an axis. */
const HEADROOM = 1.5;

export function TemperatureCard({ leg, figures }: LegProps): ReactNode {
  const { accent, text } = useColors();
  const points = ridePoints(leg);
  const air = points.map(({ tempC }) => tempC);
  const feels = points.map(({ feelsLikeC }) => feelsLikeC);
  const shown = (celsius: number): number => figures.fromMetric('temperature', celsius);
  const all = [...air, ...feels].map(shown);
  const distanceKm = points.at(-1)!.km;
  const along = distanceMarks(distanceKm, figures, 5);
  const summary = words.temperatureSummary(
    temperatureRange(air, figures),
    temperatureRange(feels, figures),
  );

  return (
    <Card>
      <ThemedText>{summary}</ThemedText>
      <Chart
        summary={summary}
        distanceKm={distanceKm}
        along={along}
        left={{
          unit: figures.label('temperature'),
          ticks: ticksOver(Math.min(...all) - HEADROOM, Math.max(...all) + HEADROOM, 5),
        }}
      >
        {({ x, y }) =>
          [air, feels].map((values, series) => (
            <Path
              key={series}
              d={linePath(
                values.map((value, index) => ({ x: x(points[index]!.km), y: y(shown(value)) })),
              )}
              fill="none"
              stroke={values === air ? text : accent}
              strokeDasharray={values === air ? DASHES : undefined}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          ))
        }
      </Chart>
      <Legend
        entries={[
          { label: words.air, color: text, mark: 'dashes' },
          { label: words.realFeel, color: accent, mark: 'line' },
        ]}
      />
    </Card>
  );
}
