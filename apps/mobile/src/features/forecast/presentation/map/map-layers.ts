import { RAIN, wetness, type Figures } from '@cwg/advice';
import type { Conditions } from '@cwg/contracts';
import { strings } from '@/localization/strings';
import type { Colors } from '@/theme/theme';
import type { LegendEntry } from '../legend';
import type { LegProps } from '../tab-props';
import { windEffect } from '../wind';

const words = strings.map;
const TEMPERATURE_EDGES_C = [0, 5, 10, 15, 20, 25];
const STRONG_HEADWIND_KMH = 20;

export type Layer = keyof typeof words.layers;

interface Banding {
  labels: readonly string[];
  palette: readonly string[];
  bandOf(sample: Conditions, bearingDeg: number): number;
}

function temperatureLabels(figures: Figures): string[] {
  const edges = TEMPERATURE_EDGES_C.map((edge) => figures.of('temperature', edge));
  const between = edges
    .slice(1)
    .map((to, index) =>
      strings.common.range(figures.bare('temperature', TEMPERATURE_EDGES_C[index]!), to),
    );
  return [words.below(edges[0]!), ...between, words.from(edges.at(-1)!)];
}

export function rainBand(sample: Conditions): keyof typeof words.rainBands {
  const band = wetness(sample);
  return band === 'wet' && sample.precipMmH >= RAIN.heavyMmH ? 'heavy' : band;
}

const BANDINGS: Record<Layer, (colors: Colors, figures: Figures) => Banding> = {
  temperature: ({ heatScale }, figures) => ({
    labels: temperatureLabels(figures),
    palette: heatScale,
    bandOf: ({ tempC }) => TEMPERATURE_EDGES_C.filter((edge) => tempC >= edge).length,
  }),
  rain: ({ rainScale }) => ({
    labels: Object.values(words.rainBands),
    palette: rainScale,
    bandOf: (sample) => Object.keys(words.rainBands).indexOf(rainBand(sample)),
  }),
  wind: ({ windScale }) => ({
    labels: words.windBands,
    palette: windScale,
    bandOf: (sample, bearingDeg) => {
      const effect = windEffect(sample, bearingDeg);
      if (effect === 'head') return sample.headwindKmh >= STRONG_HEADWIND_KMH ? 3 : 2;
      return effect === 'tail' ? 0 : 1;
    },
  }),
};

/** The colour of the start and of each segment, and a legend of the colours in use. */
export function colourRoute(
  layer: Layer,
  { leg: { start, segments, samples }, figures }: LegProps,
  colors: Colors,
): { startColor: string; strokes: string[]; legend: LegendEntry[] } {
  const { labels, palette, bandOf } = BANDINGS[layer](colors, figures);
  const bands = segments.map(({ index, bearingDeg }) => bandOf(samples[index]!, bearingDeg));
  const startBand = bandOf(start, segments[0]!.bearingDeg);
  return {
    startColor: palette[startBand]!,
    strokes: bands.map((band) => palette[band]!),
    legend: labels.flatMap((label, band) =>
      band === startBand || bands.includes(band) ? [{ label, color: palette[band]! }] : [],
    ),
  };
}
