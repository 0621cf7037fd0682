import type { Cause, Garment, Remark } from '@cwg/contracts';
import { TRAITS, type Part } from '../../garments/traits';
import type { When } from '../day';

/**
 * How a need is met:
 * - `layer`: worn from one stop to the next.
 * - `restart`: the same, but only by what fits in a pocket, for setting off cold.
 * - `descent`: out of a pocket at the top, and back in at the bottom.
 * - `shower`: on and off with the rain, with no stop counted.
 * - `spare`: carried in case.
 */
export type Role = 'layer' | 'restart' | 'descent' | 'shower' | 'spare';

/** Something that the ride asks for, before the rider's wardrobe has its say. */
export interface Need {
  /** What the rule names. */
  asked: Garment;
  /** What is practical in its place, which is mostly the same. */
  garment: Garment;
  part: Part;
  warmth: number;
  role: Role;
  leg: number;
  when: When;
  cause: Cause;
  remark?: Remark;
}

export function needFor(
  garment: Garment,
  { role, leg, when, cause, remark }: Pick<Need, 'role' | 'leg' | 'when' | 'cause' | 'remark'>,
): Need {
  const { part, warmth } = TRAITS[garment];
  return { asked: garment, garment, part, warmth, role, leg, when, cause, remark };
}

export function isFromPocket({ role }: Need): boolean {
  return role === 'restart' || role === 'descent';
}

export function changesAtStops({ role }: Need): boolean {
  return role === 'layer' || role === 'restart';
}
