import { RAIN, SUN, type Figures } from '@cwg/advice';
import type { Cause, Feel } from '@cwg/contracts';
import { garmentLabel } from '@/localization/garments';
import { strings } from '@/localization/strings';

const words = strings.wear.sum;

export interface ItemSum {
  terms: { name: string; value: string; strong?: boolean }[];
  rule: string;
}

function feelTerms(feel: Feel, coasting: boolean, figures: Figures): ItemSum['terms'] {
  const signed = (celsius: number): string =>
    (celsius > 0 ? '+' : '') + figures.of('temperatureChange', celsius, 1);
  return [
    { name: words.air, value: figures.of('temperature', feel.tempC, 1) },
    {
      name: words.chill(figures.of('speed', feel.airSpeedKmh)),
      value: signed(feel.feelsLikeC - feel.tempC),
    },
    { name: coasting ? words.coasting : words.effort, value: signed(feel.effortBonusC) },
    { name: words.offset, value: signed(feel.comfortOffsetC) },
    {
      name: words.effective(figures.time(feel.at)),
      value: figures.of('temperature', feel.effectiveC, 1),
      strong: true,
    },
  ];
}

/** The figures behind an item, and the rule that they met. */
export function itemSum(cause: Cause, figures: Figures): ItemSum {
  const degrees = (celsius: number): string => figures.of('temperature', celsius, 1);
  if ('feel' in cause) {
    return {
      terms: feelTerms(cause.feel, cause.kind === 'descent', figures),
      rule:
        'belowC' in cause
          ? words.below(garmentLabel(cause.garment), degrees(cause.belowC))
          : words.from(degrees(cause.fromC)),
    };
  }
  if ('precipMmH' in cause) {
    const rules = {
      rain: words.rain(RAIN.likelyPct, figures.of('rain', RAIN.wetMmH)),
      drizzle: words.possible(RAIN.possiblePct),
      'rain-chance': words.possible(RAIN.possiblePct),
      'downpour-chance': words.downpour(RAIN.possiblePct, figures.of('rain', RAIN.downpourMmH)),
    };
    const terms = [
      { name: words.chance, value: strings.weather.percent(cause.precipProbPct) },
      { name: words.intensity, value: figures.of('rain', cause.precipMmH, 2) },
    ];
    return { terms, rule: rules[cause.kind] };
  }
  if ('uvIndex' in cause) {
    const rule =
      cause.kind === 'strong-sun' ? words.strongSun(SUN.strongUv) : words.longSun(SUN.moderateUv);
    return { terms: [{ name: words.uv, value: String(cause.uvIndex) }], rule };
  }
  if (cause.kind === 'dark') return { terms: [], rule: words.dark };
  return {
    terms: [{ name: words.air, value: degrees(cause.tempC) }],
    rule: words.wetCold(degrees(cause.belowC)),
  };
}
