import { useState, type ReactNode } from 'react';
import { Action, Card, Choice, Column, ThemedText, Fact, fill, Hint, Row } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { Legend } from '../legend';
import type { LegProps } from '../tab-props';
import { compassPoint, windEffect } from '../wind';
import { THE_START } from './map-geometry';
import { colourRoute, rainBand, type Layer } from './map-layers';
import { RouteMap } from './route-map';

const words = strings.map;

interface SegmentCardProps extends LegProps {
  selected: number;
  onSelect(index: number): void;
}

function SegmentCard({
  leg: { start, startAt, segments, samples },
  figures,
  selected,
  onSelect,
}: SegmentCardProps): ReactNode {
  const isStart = selected === THE_START;
  const { startKm, endKm, etaAt, bearingDeg } = segments[selected] ?? segments[0]!;
  const sample = samples[selected] ?? start;
  const stretch = `${figures.bare('distance', startKm, 1)}–${figures.of('distance', endKm, 1)}`;
  const effect = windEffect(sample, bearingDeg);
  const { windEffects } = strings.weather;
  const steady = words.wind(
    figures.of('wind', sample.windKmh),
    compassPoint(sample.windFromDeg),
    windEffects[effect].toLowerCase(),
  );
  const { gustKmh = 0 } = sample;
  const wind =
    gustKmh > sample.windKmh ? words.gusting(steady, figures.bare('wind', gustKmh)) : steady;
  return (
    <Column aria-live="polite">
      <Row>
        <Column gap="hair" style={fill}>
          <ThemedText kind="strong">
            {isStart ? words.atStart : words.segment(selected + 1, segments.length)}
          </ThemedText>
          <Hint>{isStart ? figures.time(startAt) : `${stretch} · ${figures.time(etaAt)}`}</Hint>
        </Column>
        <Action
          look="outline"
          icon="back"
          label={words.previous}
          disabled={isStart}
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
          figures.of('temperature', sample.tempC, 1),
          figures.of('temperature', sample.feelsLikeC, 1),
        )}
      />
      <Fact
        name={words.layers.rain}
        value={words.rain(
          words.rainBands[rainBand(sample)],
          sample.precipProbPct,
          figures.of('rain', sample.precipMmH),
        )}
      />
      <Fact name={words.layers.wind} value={effect === 'calm' ? windEffects.calm : wind} />
    </Column>
  );
}

export function MapTab(props: LegProps): ReactNode {
  const [layer, setLayer] = useState<Layer>('temperature');
  const [selected, setSelected] = useState(THE_START);
  const { startColor, strokes, legend } = colourRoute(layer, props, useColors());
  return (
    <>
      <Choice label={words.layer} options={words.layers} value={layer} onChange={setLayer} />
      <Card>
        <RouteMap
          leg={props.leg}
          startColor={startColor}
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
