import type { Fit, Garment, RecommendedItem, Remark } from '@cwg/contracts';
import { isShell } from '../garments/traits';
import type { Figures } from './figures';
import { capitalised, garmentList, garmentName, inWords, withArticle } from './garment-names';

const FIT: Record<Fit, string> = {
  equal: '',
  warmer: ' A little warmer than you need.',
  colder: ' Colder than this ride asks.',
  wetter: ' It will not keep you as dry.',
};

const EVERYDAY = {
  raincoat: 'a raincoat',
  coat: 'a coat',
  'light-jacket': 'a light jacket',
  trousers: 'trousers',
  gloves: 'gloves',
  hat: 'a hat',
};

const DEEP_WINTER: Partial<Record<Garment, string>> = {
  jacket: 'Your most insulated, with room for a fleece under it.',
  'base-layer': 'Thick wool, with long sleeves.',
  tights: 'Fleece-lined, with a windproof front.',
  'full-gloves': 'Lobster gloves or mittens.',
};

export function remarkInWords(item: Garment, remark: Remark, figures: Figures): string {
  switch (remark.kind) {
    case 'substitute': {
      const others = garmentList(remark.with);
      const place = others
        ? `With your ${others}, in place of ${withArticle(remark.of)}.`
        : `In place of ${withArticle(remark.of)}.`;
      return place + FIT[remark.fit];
    }
    case 'one-shell':
      if (remark.other !== 'jacket') {
        return `To take one shell only, your ${garmentName(remark.other)} can do both jobs.`;
      }
      return item === 'rain-jacket'
        ? 'If your jacket is waterproof, that one can do both jobs.'
        : 'To take one shell only, unzip the jacket: it can do both jobs.';
    case 'near-the-line':
      return remark.other === 'shorts'
        ? 'Right on the line: either tights, or shorts with knee warmers, will do.'
        : 'Right on the line: either these or tights will do.';
    case 'also-descending':
      return `Also for descending, when it feels like ${figures.of('temperature', remark.feelsLikeC)}.`;
    case 'warm-from':
      return isShell(item)
        ? `Not worth a stop: unzip it from about ${figures.time(remark.at)}.`
        : `Not worth a stop, but you can do without from about ${figures.time(remark.at)}.`;
    case 'warm-until':
      return isShell(item)
        ? `Warm at first: leave it unzipped until about ${figures.time(remark.at)}.`
        : `Warm at first: you can do without until about ${figures.time(remark.at)}.`;
    case 'sun-from':
      return `Take it along, and put it on by ${figures.time(remark.at)}.`;
    case 'everyday': {
      const clothes = inWords(remark.clothes.map((one) => EVERYDAY[one])) || 'everyday clothes';
      return `${capitalised(clothes)} will do for a ride this short.`;
    }
    case 'rain-first':
      return 'The rain comes early, so start dressed for it.';
    case 'wetter-inside':
      return 'While the air is this warm, it is wetter inside it than out. Put it on if you get cold.';
    case 'reflective':
      return 'Over an hour in the dark: wear something reflective too.';
  }
}

type Noted = Pick<RecommendedItem, 'coveredBy' | 'weight' | 'remarks'>;

export function noteFor(item: Garment, noted: Noted, figures: Figures): string | undefined {
  const { coveredBy, weight, remarks = [] } = noted;
  if (coveredBy) return `Your ${garmentList(coveredBy)} will do instead.`;
  const sentences = remarks.map((remark) => remarkInWords(item, remark, figures));
  if (weight === 'deep-winter') sentences.unshift(DEEP_WINTER[item]!);
  return sentences.join(' ') || undefined;
}
