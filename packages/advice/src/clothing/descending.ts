import { coldest, feelOf, type DescentReading } from '../readings/readings';
import type { Layering, Need } from './need';
import { ARM_WARMERS, HANDS, HEAD, JACKET, levelFor, SHELL, type Ladder } from './thresholds';
import { raise, type Timeline } from './timeline';

/** What long descents add to the layers that the rider has on there anyway. */
export function descentLayers(
  descents: readonly DescentReading[],
  timeline: Timeline,
  warmth: readonly Layering[],
): Layering[] {
  const wornAs = (garment: Need['garment']): Layering | undefined =>
    warmth.find(({ needs }) => needs[0]!.garment === garment);

  const add = (ladder: Ladder, candidates: readonly DescentReading[]): Layering[] => {
    const worn = wornAs(ladder[0]!.garment)?.levels;
    const levelOn = (descent: DescentReading): number => levelFor(ladder, descent.effectiveC);
    const short = candidates.filter((descent) => {
      const { first, end } = timeline.descents.get(descent)!;
      return (worn ? Math.min(...worn.slice(first, end)) : 0) < levelOn(descent);
    });
    if (short.length === 0) return [];

    const levels = timeline.steady(0);
    for (const descent of short) raise(levels, timeline.descents.get(descent)!, levelOn(descent));
    const needs = ladder.slice(0, Math.max(...levels)).map(({ garment, belowC }, index): Need => {
      const own = short.filter((descent) => levelOn(descent) === index + 1);
      const feel = feelOf(coldest(own.length > 0 ? own : short));
      return {
        garment,
        basis: 'extra',
        cause: { kind: 'descent', garment, feel, belowC },
        packOnly: true,
        remarkIfKeptOn: { kind: 'descent-only' },
      };
    });
    return [{ needs, levels }];
  };

  const bareArmed = wornAs('long-sleeve-jersey')
    ? []
    : descents.filter(({ effectiveC }) => effectiveC >= JACKET.belowC);
  return [
    ...[SHELL, HANDS, HEAD].flatMap((ladder) => add(ladder, descents)),
    ...add([ARM_WARMERS], bareArmed),
  ];
}
