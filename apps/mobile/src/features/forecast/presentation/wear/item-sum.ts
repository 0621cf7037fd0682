import { IN_CASE, MIST, RAIN, round, SUN, type Figures } from '@cwg/advice';
import type { Cause, Feel } from '@cwg/contracts';
import { garmentLabel } from '@/localization/garments';
import { strings } from '@/localization/strings';

const words = strings.wear.sum;

export interface ItemSum {
  terms: { name: string; value: string; strong?: boolean }[];
  rule: string;
}

function feelTerms(feel: Feel, withEffort: boolean, figures: Figures): ItemSum['terms'] {
  const { tempC, feelsLikeC, effortBonusC, comfortOffsetC } = feel;
  const workingC = feelsLikeC + (withEffort ? effortBonusC : 0);
  const totalC = workingC + comfortOffsetC;
  // Each term is the step between two rounded totals, so that the sum adds up in °F too.
  const shown = (celsius: number): number =>
    round(figures.fromMetric('temperature', round(celsius, 1)), 1);
  const step = (fromC: number, toC: number): string => {
    const change = figures.toMetric('temperatureChange', shown(toC) - shown(fromC));
    return (change > 0 ? '+' : '') + figures.of('temperatureChange', change, 1);
  };
  const effort = feel.ground === 'descent' && effortBonusC === 0 ? words.coasting : words.effort;
  const where = feel.ground === 'flat-pace' ? figures.place(feel.km) : figures.time(feel.at);
  return [
    { name: words.air, value: figures.of('temperature', tempC, 1) },
    { name: words.chill(figures.of('speed', feel.airSpeedKmh)), value: step(tempC, feelsLikeC) },
    ...(withEffort ? [{ name: effort, value: step(feelsLikeC, workingC) }] : []),
    { name: words.offset, value: step(workingC, totalC) },
    {
      name: words.effective(where),
      value: figures.of('temperature', round(totalC, 1), 1),
      strong: true,
    },
  ];
}

function rainSum(cause: Extract<Cause, { precipMmH: number }>, figures: Figures): ItemSum {
  const rules = {
    rain: words.rain(RAIN.likelyPct, figures.of('rain', RAIN.wetMmH)),
    drizzle: words.drizzle(RAIN.likelyPct, RAIN.soakingMm),
    'rain-chance': words.possible(RAIN.possiblePct),
    'downpour-chance': words.downpour(RAIN.possiblePct, figures.of('rain', RAIN.downpourMmH)),
    'rain-after': words.rainAfter,
  };
  const terms = [
    { name: words.chance, value: strings.weather.percent(cause.precipProbPct) },
    { name: words.intensity, value: figures.of('rain', cause.precipMmH, 2) },
  ];
  return { terms, rule: rules[cause.kind] };
}

/** The figures behind an item, and the rule that they met. */
export function itemSum(cause: Cause, figures: Figures): ItemSum | undefined {
  const degrees = (celsius: number): string => figures.of('temperature', celsius, 1);
  const only = (rule: string): ItemSum => ({ terms: [], rule });
  if ('precipMmH' in cause) return rainSum(cause, figures);
  switch (cause.kind) {
    case 'cold':
    case 'descent': {
      const rule = cause.withoutEffort ? words.withoutEffort : words.below;
      return {
        terms: feelTerms(cause.feel, !cause.withoutEffort, figures),
        rule: rule(garmentLabel(cause.garment), degrees(cause.belowC)),
      };
    }
    case 'mild':
      return {
        terms: feelTerms(cause.feel, true, figures),
        rule: words.from(degrees(cause.fromC)),
      };
    case 'wet-cold':
    case 'wet-road':
      return {
        terms: [{ name: words.air, value: degrees(cause.tempC) }],
        rule: (cause.kind === 'wet-cold' ? words.wetCold : words.wetRoad)(degrees(cause.belowC)),
      };
    case 'strong-sun':
    case 'long-sun':
      return {
        terms: [{ name: words.uv, value: String(cause.uvIndex) }],
        rule:
          cause.kind === 'strong-sun'
            ? words.strongSun(SUN.strongUv)
            : words.longSun(SUN.moderateUv),
      };
    case 'cold-wait':
      return only(words.coldWait(IN_CASE.overMin, degrees(cause.belowC)));
    case 'high-road':
      return only(words.highRoad(figures.of('height', IN_CASE.aboveM)));
    case 'dark':
      return only(words.dark);
    case 'mist':
      return only(words.mist(MIST.humidityPct, figures.of('speed', MIST.windBelowKmh)));
    case 'worn-with':
      return undefined;
  }
}
