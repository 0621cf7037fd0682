import type { Fit, RecommendedItem, Remark } from '@cwg/contracts';
import type { Figures } from './figures';
import { garmentName, inWords, withArticle } from './garment-names';

const FIT: Record<Fit, string> = {
  equal: '',
  warmer: ' A little warmer than you need.',
  colder: ' Colder than this ride asks.',
  wetter: ' It will not keep you as dry.',
};

function sentenceFor(remark: Remark, figures: Figures): string {
  switch (remark.kind) {
    case 'substitute': {
      const others = inWords(remark.with.map(garmentName));
      const place = others
        ? `With your ${others}, in place of ${withArticle(remark.of)}.`
        : `In place of ${withArticle(remark.of)}.`;
      return place + FIT[remark.fit];
    }
    case 'other-will-do':
      return `Your ${garmentName(remark.other)} will do instead.`;
    case 'replaces-packable-vest':
      return 'Take it instead of the packable vest.';
    case 'easier-way':
      return remark.instead.length > 0
        ? `Awkward to change by the road. Easier: ${inWords(remark.instead.map(withArticle))} instead.`
        : 'Awkward to change by the road. Easier: wear all the way, and unzip when warm.';
    case 'can-open':
      return `Not worth a stop, but you can open up or do without around ${figures.time(remark.at)}.`;
    case 'also-descending':
      return `Also for descending, when it feels like ${figures.of('temperature', remark.feelsLikeC)}.`;
    case 'insulated':
      return 'Choose the insulated kind.';
    case 'descent-only':
      return 'For the descent: take off at the bottom if you ride on.';
    case 'rain-first':
      return 'The rain comes early, so start dressed for it. Take off if it stays dry.';
  }
}

export function noteFor(
  { remarks }: Pick<RecommendedItem, 'remarks'>,
  figures: Figures,
): string | undefined {
  return remarks.map((remark) => sentenceFor(remark, figures)).join(' ') || undefined;
}
