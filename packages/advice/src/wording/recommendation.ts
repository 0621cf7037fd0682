import { isGarment, type Caution, type Recommendation, type RecommendedItem } from '@cwg/contracts';
import { cautionFor } from './cautions';
import type { Figures } from './figures';
import { noteFor } from './notes';
import { reasonFor } from './reasons';

type Unworded<Worded, Words extends keyof Worded> = Omit<Worded, Words> & Partial<Worded>;

interface Wordable {
  items: readonly Unworded<RecommendedItem, 'reason'>[];
  changes: Recommendation['changes'];
  cautions: readonly Unworded<Caution, 'message'>[];
  takeBag?: boolean;
}

/** Words each cause. Where one is of a kind that this release does not know, the stored words stay. */
export function wordAdvice(advice: Wordable, figures: Figures): Recommendation {
  return {
    items: advice.items.map((listed) => {
      const { item, cause, remarks, reason = '', note } = listed;
      if (!isGarment(item)) return { ...listed, reason };
      // V8 takes ten times as long to add a field after a spread.
      return Object.assign({}, listed, {
        reason: cause ? reasonFor(item, cause, figures) : reason,
        note: remarks ? noteFor(item, listed, figures) : note,
      });
    }),
    changes: advice.changes,
    cautions: advice.cautions.map((caution) => {
      const { cause, rideHome = false, message = '' } = caution;
      return Object.assign({}, caution, {
        message: cause ? cautionFor(cause, rideHome, figures) : message,
      });
    }),
    takeBag: advice.takeBag || undefined,
  };
}
