import { garmentName, inWords } from '@cwg/advice';
import type { Garment } from '@cwg/contracts';

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function garmentLabel(garment: Garment): string {
  return capitalised(garmentName(garment));
}

export function garmentList(garments: readonly Garment[]): string {
  return inWords(garments.map(garmentName));
}
