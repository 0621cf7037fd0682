import { instantOf, MINUTE_MS, type Cause, type Garment } from '@cwg/contracts';
import { firstDarkSpell } from '../readings/darkness';
import { lowest, type Reading } from '../readings/readings';
import type { Need } from './need';
import { SUN } from './thresholds';

function accessory(garment: Garment, basis: Need['basis'], cause: Cause): Need {
  return { garment, basis, cause, packOnly: false };
}

function sunNeeds(along: readonly Reading[]): Need[] {
  const peak = lowest(along, ({ uvIndex }) => -uvIndex);
  const sun = { at: instantOf(peak.time), uvIndex: peak.uvIndex };
  if (peak.uvIndex >= SUN.strongUv) {
    const cause = { kind: 'strong-sun', ...sun } as const;
    return [accessory('sunscreen', 'core', cause), accessory('sunglasses', 'core', cause)];
  }
  const exposedMs = along.slice(1).reduce((sum, reading, index) => {
    const previous = along[index]!;
    const exposed = Math.min(previous.uvIndex, reading.uvIndex) >= SUN.moderateUv;
    return exposed ? sum + reading.time - previous.time : sum;
  }, 0);
  return exposedMs >= SUN.longExposureMin * MINUTE_MS
    ? [accessory('sunscreen', 'extra', { kind: 'long-sun', ...sun })]
    : [];
}

function lightNeeds(along: readonly Reading[]): Need[] {
  const dark = firstDarkSpell(along);
  if (!dark) return [];
  const until = dark.until === null ? null : instantOf(dark.until);
  return [accessory('lights', 'extra', { kind: 'dark', from: instantOf(dark.from), until })];
}

export function accessoryNeeds(along: readonly Reading[]): Need[] {
  return [...sunNeeds(along), ...lightNeeds(along)];
}
