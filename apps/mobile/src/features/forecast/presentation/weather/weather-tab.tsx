import type { ReactNode } from 'react';
import { Card, Fact, Section } from '@/components/ui';
import { strings } from '@/localization/strings';
import { ridePoints } from '../ride-points';
import type { LegProps } from '../tab-props';
import { RainCard } from './rain-card';
import { TemperatureCard } from './temperature-card';
import { WindTable } from './wind-table';

const words = strings.weather;

export function WeatherTab(props: LegProps): ReactNode {
  const points = ridePoints(props.leg);
  const humidities = points.flatMap(({ humidityPct }) => humidityPct ?? []);
  const humidity = humidities.length > 0 ? words.percent(Math.max(...humidities)) : words.unknown;
  return (
    <>
      <Section title={words.temperature}>
        <TemperatureCard {...props} />
      </Section>
      <Section title={words.rain}>
        <RainCard {...props} />
      </Section>
      <Card gap="s">
        <Fact name={words.humidity} value={humidity} />
        <Fact name={words.uv} value={String(Math.max(...points.map(({ uvIndex }) => uvIndex)))} />
      </Card>
      <Section title={words.wind}>
        <WindTable {...props} />
      </Section>
    </>
  );
}
