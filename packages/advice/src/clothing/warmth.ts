import { instantOf, type Garment } from '@cwg/contracts';
import { coldest, feelOf, lowest, type Reading } from '../readings/readings';
import { round } from '../round';
import type { Layering, Need } from './need';
import { fillBreaks } from './stops';
import {
  ARM_WARMERS,
  BASE,
  FEET,
  HANDS,
  HEAD,
  LEGS,
  levelFor,
  LONG_SLEEVES,
  NECK,
  PACKING_SWING_C,
  SHELL,
  TIGHTS,
  type Ladder,
} from './thresholds';
import type { Levels, Timeline } from './timeline';

/** A break that never gets this far past a threshold is the wind turning, not the day warming. */
const CLEARLY_WARMER_C = 2;

/** The rung that each stretch asks for, without dithering round a threshold. */
function follow(ladder: Ladder, timeline: Timeline): Levels {
  const levels = timeline.cover(({ effectiveC }) => levelFor(ladder, effectiveC));
  const nearly = timeline.cover(({ effectiveC }) =>
    levelFor(ladder, effectiveC - CLEARLY_WARMER_C),
  );
  for (let level = 1; level <= ladder.length; level++) {
    fillBreaks(levels, level, (from, to) => Math.min(...nearly.slice(from, to)) >= level);
  }
  return levels;
}

/** What the effective temperature asks for, from the coldest reading of the ride. */
export function warmthLayers(
  along: readonly Reading[],
  timeline: Timeline,
  owned: ReadonlySet<Garment>,
): Layering[] {
  const low = feelOf(coldest(along));
  const warmest = lowest(along, ({ effectiveC }) => -effectiveC);
  const swings = round(warmest.effectiveC - low.effectiveC, 1) > PACKING_SWING_C;
  const firstFrom = (fromC: number): Reading =>
    along.find(({ effectiveC }) => effectiveC >= fromC) ?? warmest;

  const climb = (ladder: Ladder, basis: Need['basis']): Layering => {
    const top = levelFor(ladder, low.effectiveC);
    const needs = ladder.slice(0, top).map(({ garment, belowC }, index): Need => {
      const remarkIfKeptOn = { kind: 'can-open', at: instantOf(firstFrom(belowC).time) } as const;
      if (index + 1 === top) {
        const packOnly = swings && warmest.effectiveC >= belowC;
        const cause = { kind: 'cold', garment, feel: low, belowC } as const;
        return { garment, basis, cause, packOnly, remarkIfKeptOn };
      }
      const fromC = ladder[index + 1]!.belowC;
      const itsTurn = along.find(({ effectiveC }) => effectiveC >= fromC && effectiveC < belowC);
      const feel = feelOf(itsTurn ?? firstFrom(fromC));
      const cause = { kind: 'milder', garment, feel, belowC } as const;
      return { garment, basis: 'extra', cause, packOnly: true, remarkIfKeptOn };
    });
    return { needs, levels: swings && top > 0 ? follow(ladder, timeline) : timeline.steady(top) };
  };

  const always = (garment: Garment, cause: Need['cause']): Layering => ({
    needs: [{ garment, basis: 'core', cause, packOnly: false }],
    levels: timeline.steady(1),
  });

  const sleeves = (): Layering[] => {
    if (low.effectiveC >= LONG_SLEEVES.belowC) {
      const cause = { kind: 'mild', feel: low, fromC: LONG_SLEEVES.belowC } as const;
      return [always('jersey', cause), climb([ARM_WARMERS], 'core')];
    }
    const turnsWarm = warmest.effectiveC >= ARM_WARMERS.belowC;
    if (turnsWarm && owned.has('jersey') && owned.has('arm-warmers')) {
      const feel = feelOf(warmest);
      const cause = { kind: 'warm-spell', feel, fromC: ARM_WARMERS.belowC } as const;
      return [always('jersey', cause), climb([ARM_WARMERS], 'extra')];
    }
    return [always(LONG_SLEEVES.garment, { kind: 'cold', ...LONG_SLEEVES, feel: low })];
  };

  const legs = (): Layering[] => {
    const fromC = TIGHTS.belowC;
    const cover = climb(LEGS, 'core');
    if (low.effectiveC >= fromC)
      return [always('shorts', { kind: 'mild', feel: low, fromC }), cover];
    const cause = { kind: 'warm-spell', feel: feelOf(warmest), fromC } as const;
    return [
      { ...cover, underneath: { garment: 'shorts', basis: 'extra', cause, packOnly: false } },
    ];
  };

  return [
    ...sleeves(),
    ...legs(),
    ...[SHELL, HANDS, HEAD, BASE].map((ladder) => climb(ladder, 'core')),
    ...[FEET, NECK].map((ladder) => climb(ladder, 'extra')),
  ].filter(({ needs }) => needs.length > 0);
}
