import {
  GARMENT_SLOTS,
  type Cause,
  type Feel,
  type Garment,
  type RecommendedItem,
} from '@cwg/contracts';
import type { Figures } from './figures';

interface FeelWords {
  feels: string;
  air: string;
  airSpeed: string;
  /** Where and when, such as "on the climb at 09:40". */
  there: string;
}

const GROUND: Record<Feel['ground'], string> = {
  plain: '',
  climb: 'on the climb ',
  descent: 'on the descent ',
  headwind: 'into the headwind ',
};

const plainly = ({ feels, there }: FeelWords): string => `Feels like ${feels} ${there}`;

/** The same reading decides most of a list, so each garment gives its own side of it. */
const COLD: Partial<Record<Garment, (words: FeelWords) => string>> = {
  'long-sleeve-jersey': ({ feels }) => `Too cold for bare arms when it feels like ${feels}`,
  'base-layer': ({ air }) => `A warm first layer, for air of ${air}`,
  tights: ({ feels }) => `Legs need full cover with a real-feel of ${feels}`,
  'knee-warmers': ({ feels }) => `Knees stiffen with a real-feel of ${feels}`,
  overshoes: ({ feels }) => `Toes go numb first when it feels like ${feels}`,
  'full-gloves': ({ air, airSpeed }) => `Your fingers meet ${airSpeed} of air at ${air}`,
  'arm-warmers': ({ feels, there }) => `Bare arms would feel ${feels} ${there}`,
  cap: ({ feels }) => `Covers your ears, under the helmet, at ${feels} real-feel`,
  'neck-warmer': ({ airSpeed }) => `Seals your collar against ${airSpeed} of cold air`,
};

const DESCENDING: typeof COLD = {
  'full-gloves': ({ feels, there }) => `Braking fingers feel ${feels} ${there}`,
  'arm-warmers': COLD['arm-warmers'],
  cap: ({ feels, there }) => `Bare ears would feel ${feels} ${there}`,
};

function feelWords(feel: Feel, figures: Figures): FeelWords {
  return {
    feels: figures.of('temperature', feel.feelsLikeC),
    air: figures.of('temperature', feel.tempC),
    airSpeed: figures.of('speed', feel.airSpeedKmh),
    there: `${GROUND[feel.ground]}at ${figures.time(feel.at)}`,
  };
}

function feelReason(
  item: Garment,
  cause: Extract<Cause, { feel: Feel }>,
  words: FeelWords,
): string {
  switch (cause.kind) {
    case 'cold':
      return (COLD[cause.garment] ?? plainly)(words);
    case 'descent':
      return (DESCENDING[cause.garment] ?? plainly)(words);
    case 'milder':
      return cause.garment === 'vest'
        ? `Enough without the jacket at ${words.feels}`
        : `For the in-between, when it feels like ${words.feels}`;
    case 'mild':
      return GARMENT_SLOTS[item] === 'legs'
        ? `Warm enough for shorts in air of ${words.air}`
        : `Feels like ${words.feels} or more while you pedal`;
    case 'warm-spell':
      return GARMENT_SLOTS[item] === 'legs'
        ? `For the warm part, when it feels like ${words.feels}`
        : `Short sleeves, as it feels like ${words.feels} ${words.there}`;
  }
}

function darkReason({ from, until }: Extract<Cause, { kind: 'dark' }>, figures: Figures): string {
  if (figures.isStart(from)) {
    return until ? `Dark until sunrise at ${figures.time(until)}` : 'Dark for the whole ride';
  }
  return until
    ? `Dark from ${figures.time(from)} until ${figures.time(until)}`
    : `The sun sets at ${figures.time(from)}, before you finish`;
}

/** The one line under an item. */
export function reasonFor(
  { item, cause }: Pick<RecommendedItem, 'item' | 'cause'>,
  figures: Figures,
): string {
  if ('feel' in cause) return feelReason(item, cause, feelWords(cause.feel, figures));
  if (cause.kind === 'dark') return darkReason(cause, figures);

  const time = figures.time(cause.at);
  switch (cause.kind) {
    case 'rain':
      return `Rain from ${time}: ${cause.precipProbPct} % chance, ${figures.of('rain', cause.precipMmH)}`;
    case 'rain-chance':
      return `A ${cause.precipProbPct} % chance of a shower around ${time}`;
    case 'drizzle':
      return `Drizzle from ${time}: ${cause.precipProbPct} % chance`;
    case 'downpour-chance':
      return `A ${cause.precipProbPct} % chance of a downpour around ${time}, at ${figures.of('rain', cause.precipMmH)}`;
    case 'wet-cold':
      return item === 'overshoes'
        ? `Keeps out cold spray from ${time}`
        : `Wet hands chill fast in air of ${figures.of('temperature', cause.tempC)}`;
    case 'strong-sun':
      return item === 'sunglasses'
        ? `Strong sun, with a UV index of ${cause.uvIndex}`
        : `The UV index reaches ${cause.uvIndex} at ${time}`;
    case 'long-sun':
      return `Three hours or more in the sun, at up to UV ${cause.uvIndex}`;
  }
}
