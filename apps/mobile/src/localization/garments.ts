import { capitalised, garmentName } from '@cwg/advice';
import type { RecommendedItem } from '@cwg/contracts';
import { strings } from './strings';

export { capitalised, garmentList } from '@cwg/advice';

/** Such as "winter jacket". */
export function itemName({ item, weight }: Pick<RecommendedItem, 'item' | 'weight'>): string {
  return weight ? strings.wear.weights[weight](garmentName(item)) : garmentName(item);
}

export function garmentLabel(garment: string): string {
  return capitalised(garmentName(garment));
}
