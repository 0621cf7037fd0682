import { GARMENT_SLOTS, type Garment } from '@cwg/contracts';
import { limitOf } from '../../garments/thresholds';
import { isFoundation, TRAITS } from '../../garments/traits';
import { isLikely } from '../../readings/rain';
import { spread, startsOf, type Day, type When } from '../day';

/** Changing into shorts or short sleeves is worth carrying them only for a ride this warm. */
const WORTH_CHANGING_FROM_C = limitOf('arm-warmers');

/** What cannot change by the road is worn all through each stage, or leg, that needs it at all. */
export function keptOn(day: Day, garment: Garment, when: When): When {
  const { changes, insteadOf } = TRAITS[garment];
  if (changes === 'road' || changes === 'once') return when;
  const starts = startsOf(day, ({ stage, leg }) => (changes === 'indoors' ? stage : leg));
  const needed = spread(when, starts);
  if (!needed.includes(false) || isFoundation(garment) || (changes === 'indoors' && !insteadOf)) {
    return needed;
  }
  // Taking it off would mean carrying something else to put on.
  const isCool = spread(
    day.stretches.map(({ last }) => !insteadOf || last.effectiveC < WORTH_CHANGING_FROM_C),
    starts,
  );
  let isOn = false;
  return needed.map((isNeeded, index) => (isOn = isNeeded || (isOn && isCool[index]!)));
}

/** Overshoes go on and stay on, or start on and come off at a dry stop. */
export function changedOnce({ stretches }: Day, when: When, stops: When): When {
  const isStillNeeded = (from: number): boolean =>
    stretches.some(
      ({ leg }, index) => index >= from && leg === stretches[from]!.leg && when[index],
    );
  let [isOn, mayComeOff] = [false, false];
  return stretches.map(({ leg, first }, index) => {
    if (leg !== stretches[index - 1]?.leg) isOn = mayComeOff = when[index]!;
    else if (when[index]) isOn = true;
    else if (isOn && mayComeOff && stops[index] && !isLikely(first)) {
      isOn = isStillNeeded(index);
    }
    return isOn;
  });
}

export function isClothing(garment: Garment): boolean {
  return GARMENT_SLOTS[garment] !== 'accessories';
}
