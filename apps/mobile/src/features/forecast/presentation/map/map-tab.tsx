import { useState, type ReactNode } from 'react';
import { Action, Card, Choice, Column, ThemedText, Fact, fill, Hint, Row } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { Legend } from '../legend';
import type { TabProps } from '../tab-props';
import { compassPoint, windEffect } from '../wind';
import { colourRoute, type Layer } from './map-layers';
import { RouteMap } from './route-map';

const words = strings.map;

interface SegmentCardProps extends TabProps {
  selected: number;
  onSelect(index: number): void;
}

function SegmentCard({
  forecast: { segments, samples },
  figures,
  selected,
  onSelect,
}: SegmentCardProps): ReactNode {
  const { startKm, endKm, etaAt, bearingDeg } = segments[selected]!;
  const sample = samples[selected]!;
  const stretch = `${figures.bare('distance', startKm, 1)}–${figures.of('distance', endKm, 1)}`;
  const effect = windEffect(sample, bearingDeg);
  const { windEffects } = strings.weather;
  const wind = words.wind(
    figures.of('speed', sample.windKmh),
    compassPoint(sample.windFromDeg),
    windEffects[effect].toLowerCase(),
  );
  return (
    <Column aria-live="polite">
      <Row>
        <Column gap="hair" style={fill}>
          <ThemedText kind="strong">{words.segment(selected + 1, segments.length)}</ThemedText>
          <Hint>{`${stretch} · ${figures.time(etaAt)}`}</Hint>
        </Column>
        <Action
          look="outline"
          icon="back"
          label={words.previous}
          disabled={selected === 0}
          onPress={() => onSelect(selected - 1)}
        />
        <Action
          look="outline"
          icon="forward"
          label={words.next}
          disabled={selected === segments.length - 1}
          onPress={() => onSelect(selected + 1)}
        />
      </Row>
      <Fact
        name={words.layers.temperature}
        value={words.temperature(
          figures.of('temperature', sample.tempC),
          figures.of('temperature', sample.feelsLikeC),
        )}
      />
      <Fact
        name={words.layers.rain}
        value={words.rain(sample.precipProbPct, figures.of('rain', sample.precipMmH))}
      />
      <Fact name={words.layers.wind} value={effect === 'calm' ? windEffects.calm : wind} />
    </Column>
  );
}

export function MapTab(props: TabProps): ReactNode {
  const [layer, setLayer] = useState<Layer>('temperature');
  const [selected, setSelected] = useState(0);
  const { strokes, legend } = colourRoute(layer, props, useColors());
  return (
    <>
      <Choice label={words.layer} options={words.layers} value={layer} onChange={setLayer} />
      <Card>
        <RouteMap
          forecast={props.forecast}
          strokes={strokes}
          selected={selected}
          onSelect={setSelected}
        />
        <Legend entries={legend} />
        <SegmentCard {...props} selected={selected} onSelect={setSelected} />
      </Card>
      <Hint>{words.key}</Hint>
    </>
  );
}
