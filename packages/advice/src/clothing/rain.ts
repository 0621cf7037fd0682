import { instantOf, type Cause, type Conditions, type Garment } from '@cwg/contracts';
import { lowest, type Reading } from '../readings/readings';
import type { Layering, Need } from './need';
import { RAIN } from './thresholds';
import type { Timeline } from './timeline';

type RainCause = Extract<Cause, { precipMmH: number }>;

export function isWet(conditions: Pick<Conditions, 'precipProbPct' | 'precipMmH'>): boolean {
  return conditions.precipProbPct >= RAIN.likelyPct && conditions.precipMmH >= RAIN.wetMmH;
}

function rainCause(kind: RainCause['kind'], reading: Reading): RainCause {
  const { precipProbPct, precipMmH } = reading;
  return { kind, at: instantOf(reading.time), precipProbPct, precipMmH };
}

/** `shell` is a vest or jacket that the rider takes anyway. */
export function rainLayers(
  along: readonly Reading[],
  timeline: Timeline,
  shell: Garment | undefined,
): Layering[] {
  const wornWhile = (
    test: (reading: Reading) => boolean,
    need: Omit<Need, 'packOnly'>,
  ): Layering => ({
    needs: [{ ...need, packOnly: !test(along[0]!), remarkIfKeptOn: { kind: 'rain-first' } }],
    levels: timeline.cover((reading) => Number(test(reading))),
  });
  const inCase = (from: Reading, need: Omit<Need, 'packOnly'>): Layering => ({
    needs: [{ ...need, packOnly: true, ifRain: true }],
    levels: timeline.cover(({ km }) => Number(km >= from.km)),
  });

  const firstWet = along.find(isWet);
  if (firstWet) {
    const cause = rainCause('rain', firstWet);
    const layers = [wornWhile(isWet, { garment: 'rain-jacket', basis: 'core', cause })];
    // Gloves and shoes stay wet after the rain has stopped.
    const chills = ({ km, tempC }: Reading): boolean =>
      km >= firstWet.km && tempC < RAIN.chillingBelowC;
    const chilled = along.find(chills);
    if (!chilled) return layers;
    const [at, belowC] = [instantOf(chilled.time), RAIN.chillingBelowC];
    const wetCold = { kind: 'wet-cold', at, tempC: chilled.tempC, belowC } as const;
    return [
      ...layers,
      wornWhile(chills, { garment: 'full-gloves', basis: 'extra', cause: wetCold }),
      wornWhile(chills, { garment: 'overshoes', basis: 'extra', cause: wetCold }),
    ];
  }

  const possible = along.filter(({ precipProbPct }) => precipProbPct >= RAIN.possiblePct);
  if (possible.length === 0) return [];
  const isLikely = ({ precipProbPct }: Reading): boolean => precipProbPct >= RAIN.likelyPct;
  const drizzle = possible.find(isLikely);
  const likeliest = lowest(possible, ({ precipProbPct }) => -precipProbPct);
  const vest: Omit<Need, 'packOnly'> = {
    garment: 'packable-vest',
    basis: drizzle ? 'extra' : 'core',
    cause: drizzle ? rainCause('drizzle', drizzle) : rainCause('rain-chance', likeliest),
    remark: shell && { kind: 'other-will-do', other: shell },
  };
  const layers = [drizzle && !shell ? wornWhile(isLikely, vest) : inCase(possible[0]!, vest)];

  const downpour = possible.find(({ precipMmH }) => precipMmH >= RAIN.downpourMmH);
  if (!downpour) return layers;
  return [
    ...layers,
    inCase(downpour, {
      garment: 'rain-jacket',
      basis: 'extra',
      cause: rainCause('downpour-chance', downpour),
      remark: { kind: 'replaces-packable-vest' },
    }),
  ];
}
