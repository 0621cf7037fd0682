import { isWet, RAIN, type Figures } from '@cwg/advice';
import type { Conditions } from '@cwg/contracts';
import { strings } from '@/localization/strings';
import type { Colors } from '@/theme/theme';
import type { LegendEntry } from '../legend';
import type { TabProps } from '../tab-props';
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

const BANDINGS: Record<Layer, (colors: Colors, figures: Figures) => Banding> = {
  temperature: ({ heatScale }, figures) => ({
    labels: temperatureLabels(figures),
    palette: heatScale,
    bandOf: ({ tempC }) => TEMPERATURE_EDGES_C.filter((edge) => tempC >= edge).length,
  }),
  rain: ({ rainScale }) => ({
    labels: words.rainBands,
    palette: rainScale,
    bandOf: (sample) => {
      if (isWet(sample)) return sample.precipMmH >= RAIN.downpourMmH ? 3 : 2;
      return sample.precipProbPct >= RAIN.possiblePct ? 1 : 0;
    },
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

/** Each segment's colour, and a legend of the colours in use. */
export function colourRoute(
  layer: Layer,
  { forecast: { segments, samples }, figures }: TabProps,
  colors: Colors,
): { strokes: string[]; legend: LegendEntry[] } {
  const { labels, palette, bandOf } = BANDINGS[layer](colors, figures);
  const bands = segments.map(({ index, bearingDeg }) => bandOf(samples[index]!, bearingDeg));
  return {
    strokes: bands.map((band) => palette[band]!),
    legend: labels.flatMap((label, band) =>
      bands.includes(band) ? [{ label, color: palette[band]! }] : [],
    ),
  };
}
