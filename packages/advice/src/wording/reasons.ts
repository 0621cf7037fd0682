import { GARMENT_SLOTS, type Cause, type Feel, type Garment } from '@cwg/contracts';
import type { Figures } from './figures';
import { garmentList } from './garment-names';
import { showerName, showersInWords } from './showers';

type Sentences = Partial<Record<Garment, (words: FeelWords) => string>>;

const GROUND: Record<Exclude<Feel['ground'], 'flat-pace'>, string> = {
  plain: '',
  climb: 'on the climb ',
  downhill: 'going downhill ',
  descent: 'on the descent ',
  headwind: 'into the headwind ',
  'setting-off': 'setting off again ',
};

const plainly = ({ feels, there }: FeelWords): string => `Feels like ${feels} ${there}`;
const atBest = ({ feels }: FeelWords): string => `The best you own for a real-feel of ${feels}`;
const legCover = ({ feels }: FeelWords): string =>
  `Legs need full cover with a real-feel of ${feels}`;

/**
 * The same reading decides most of a list, so each garment gives its own side of it. A sentence
 * belongs to the garment worn, and so is true of a substitute too.
 */
const COLD: Sentences = {
  jersey: atBest,
  shorts: atBest,
  'long-sleeve-jersey': ({ feels }) => `Too cold for bare arms when it feels like ${feels}`,
  'base-layer': ({ air }) => `A warm first layer, for air of ${air}`,
  tights: legCover,
  'leg-warmers': legCover,
  'knee-warmers': ({ feels }) => `Knees stiffen with a real-feel of ${feels}`,
  overshoes: ({ feels }) => `Toes go numb first when it feels like ${feels}`,
  'warm-socks': ({ feels }) => `Pedalling does not warm your feet, and it feels like ${feels}`,
  'full-gloves': ({ air, airSpeed }) => `Your fingers meet ${airSpeed} of air at ${air}`,
  'light-gloves': ({ feels }) => `Bare fingers stiffen when it feels like ${feels}`,
  'arm-warmers': ({ feels, there }) => `Bare arms would feel ${feels} ${there}`,
  cap: ({ feels }) => `Covers your ears, under the helmet, at ${feels} real-feel`,
  headband: ({ feels }) => `Keeps the wind off your ears at ${feels} real-feel`,
  'neck-warmer': ({ airSpeed }) => `Keeps out ${airSpeed} of cold air`,
  'face-cover': ({ feels }) => `Bare cheeks and nose would feel ${feels}`,
};

const fingers = ({ feels, there }: FeelWords): string => `Braking fingers feel ${feels} ${there}`;
const ears = ({ feels, there }: FeelWords): string => `Bare ears would feel ${feels} ${there}`;
const knees = ({ feels, there }: FeelWords): string => `Idle legs feel ${feels} ${there}`;

const DESCENDING: Sentences = {
  'full-gloves': fingers,
  'light-gloves': fingers,
  'arm-warmers': COLD['arm-warmers'],
  'leg-warmers': knees,
  'knee-warmers': knees,
  cap: ears,
  headband: ears,
};

/** Each is worded only for a sentence that uses it. */
class FeelWords {
  constructor(
    private readonly feel: Feel,
    private readonly figures: Figures,
  ) {}

  get feels(): string {
    return this.figures.of('temperature', this.feel.feelsLikeC);
  }

  get air(): string {
    return this.figures.of('temperature', this.feel.tempC);
  }

  get airSpeed(): string {
    return this.figures.of('speed', this.feel.airSpeedKmh);
  }

  /** Where and when, such as "on the climb at 09:40". */
  get there(): string {
    const { ground, km, at } = this.feel;
    // A reading that takes no account of hills has a place, but no time on the ride clock.
    return ground === 'flat-pace'
      ? `around ${this.figures.place(km)}`
      : `${GROUND[ground]}at ${this.figures.time(at)}`;
  }
}

function feelReason(
  item: Garment,
  cause: Extract<Cause, { feel: Feel }>,
  figures: Figures,
): string {
  const words = new FeelWords(cause.feel, figures);
  if (cause.kind === 'mild') {
    if (item === 'shorts') return `Warm enough for shorts in air of ${words.air}`;
    return `Feels like ${words.feels} or more while you pedal`;
  }
  if (cause.kind === 'descent') return (DESCENDING[item] ?? plainly)(words);
  if (cause.garment === 'base-layer' && item !== cause.garment) {
    return `One more layer, for air of ${words.air}`;
  }
  const isMoreThanAsked = cause.garment === 'knee-warmers';
  return (COLD[isMoreThanAsked ? cause.garment : item] ?? plainly)(words);
}

function rainReason(cause: Extract<Cause, { precipMmH: number }>, figures: Figures): string {
  const { kind, precipProbPct: chance, showers, etaAt, snow = false } = cause;
  const time = figures.time(cause.at);
  const rate = figures.of('rain', cause.precipMmH);
  switch (kind) {
    case 'rain':
    case 'drizzle': {
      const told = showers?.length
        ? showersInWords(showers, figures)
        : `${showerName({ light: kind === 'drizzle', snow })} from ${time}: ${chance} % chance, ${rate}`;
      const flatTime = etaAt && figures.time(etaAt);
      return flatTime && flatTime !== time ? `${told} (from ${flatTime} at your flat pace)` : told;
    }
    case 'rain-chance':
      return `A ${chance} % chance of ${snow ? 'snow' : 'a shower'} around ${time}`;
    case 'downpour-chance':
      return `A ${chance} % chance of ${snow ? 'heavy snow' : 'a downpour'} around ${time}, at ${rate}`;
    case 'rain-after':
      return `${snow ? 'Snow' : 'Rain'} from ${time}, just after you finish: in case you run late`;
  }
}

function darkReason({ from, until }: Extract<Cause, { kind: 'dark' }>, figures: Figures): string {
  if (figures.isStart(from)) {
    return until ? `Dark until sunrise at ${figures.time(until)}` : 'Dark for the whole ride';
  }
  return until
    ? `Dark from ${figures.time(from)} until ${figures.time(until)}`
    : `Dark from ${figures.time(from)} to the finish`;
}

function wetReason(
  item: Garment,
  cause: Extract<Cause, { kind: 'wet-cold' }>,
  figures: Figures,
): string {
  const air = figures.of('temperature', cause.tempC);
  if (item === 'overshoes') return `Keeps out cold spray from ${figures.time(cause.at)}`;
  return GARMENT_SLOTS[item] === 'hands-arms'
    ? `Wet hands chill fast in air of ${air}`
    : `Keeps you warm when soaked, in air of ${air}`;
}

/** The one line under an item. */
export function reasonFor(item: Garment, cause: Cause, figures: Figures): string {
  if ('feel' in cause) return feelReason(item, cause, figures);
  if ('precipMmH' in cause) return rainReason(cause, figures);
  switch (cause.kind) {
    case 'worn-with':
      return `Worn with your ${garmentList(cause.garments)}`;
    case 'wet-cold':
      return wetReason(item, cause, figures);
    case 'wet-road':
      return `The road is still wet, and spray is cold in air of ${figures.of('temperature', cause.tempC)}`;
    case 'cold-wait':
      return `For a puncture or a stop, as it feels like ${figures.of('temperature', cause.feelsLikeC)}`;
    case 'high-road':
      return `For a puncture or a turn in the weather at ${figures.of('height', cause.heightM)}`;
    case 'strong-sun':
      return item === 'sunglasses'
        ? `Strong sun, with a UV index of ${cause.uvIndex}`
        : `The UV index reaches ${cause.uvIndex} at ${figures.time(cause.at)}`;
    case 'long-sun':
      return `Three hours or more in the sun, at up to UV ${cause.uvIndex}`;
    case 'dark':
      return darkReason(cause, figures);
    case 'mist':
      return `Mist or fog is likely from ${figures.time(cause.at)}, so be seen`;
  }
}
