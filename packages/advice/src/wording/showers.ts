import type { Shower } from '@cwg/contracts';
import type { Figures } from './figures';
import { inWords } from './garment-names';

const MOST_NAMED = 3;

/** "Rain", "Light rain", "Snow" or "Light snow". */
export function showerName({ light, snow }: Pick<Shower, 'light' | 'snow'>): string {
  if (light) return snow ? 'Light snow' : 'Light rain';
  return snow ? 'Snow' : 'Rain';
}

function spell({ from, until }: Shower, figures: Figures): string {
  return `from ${figures.time(from)}${until ? ` to ${figures.time(until)}` : ''}`;
}

/** Such as "Rain from 10:12 to 11:00, and again from 15:00: 80 % chance, up to 4 mm/h at 10:36". */
export function showersInWords(showers: readonly Shower[], figures: Figures): string {
  const [first, ...later] = showers as [Shower, ...Shower[]];
  const { at, precipMmH } = showers.reduce(
    (most, { heaviest }) => (heaviest.precipMmH > most.precipMmH ? heaviest : most),
    first.heaviest,
  );
  const chance = Math.max(...showers.map(({ precipProbPct }) => precipProbPct));
  const rate = figures.of('rain', precipMmH);
  const amount =
    precipMmH === 0
      ? ''
      : at === first.from
        ? `, ${rate}`
        : `, up to ${rate} at ${figures.time(at)}`;

  const named = later.slice(0, MOST_NAMED - 1).map((shower) => spell(shower, figures));
  if (later.length > named.length) named.push('later');
  const again = named.length > 0 ? `, and again ${inWords(named)}` : '';
  return `${showerName(first)} ${spell(first, figures)}${again}: ${chance} % chance${amount}`;
}
