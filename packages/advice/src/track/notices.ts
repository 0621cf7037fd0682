import type { RouteNotice } from '@cwg/contracts';

const KM_PER_MILE = 1.609344;

/** A notice is stored once and read in either unit. */
function distance(km: number): string {
  const shown = (value: number): string => value.toFixed(value < 10 ? 1 : 0);
  return `${shown(km)} km (${shown(km / KM_PER_MILE)} mi)`;
}

function points(count: number): string {
  return count === 1 ? '1 point' : `${count.toLocaleString('en')} points`;
}

const MESSAGES = {
  'no-fix': (count: number) => `Left out ${points(count)} recorded without a GPS position.`,
  'stray-points': (count: number) => `Left out ${points(count)} that the GPS put far off the ride.`,
  repeats: (km: number) => `The file holds ${distance(km)} of the ride again, which counts once.`,
  transfer: (km: number) =>
    `Left out ${distance(km)} covered too fast for a bicycle, as by train or car.`,
  'stage-order': () => 'The parts of this file were put in the order in which they are ridden.',
  'other-tracks': (taken: number, count: number) =>
    `This is track ${taken} of the file’s ${count}. Import the file again to pick another.`,
  'no-heights': () => 'Every height in this file is zero, so the advice does not allow for hills.',
  'height-dropouts': () => 'Heights that fell to zero were filled in from the road around them.',
  'false-slopes': () => 'Slopes too steep for a road, as at a tunnel or a bridge, were levelled.',
};

type Messages = typeof MESSAGES;

export function notice<Kind extends keyof Messages>(
  kind: Kind,
  ...figures: Parameters<Messages[Kind]>
): RouteNotice {
  const word: (...figures: number[]) => string = MESSAGES[kind];
  return { kind, message: word(...figures) };
}
