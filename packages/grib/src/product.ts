import { UnsupportedGrib } from './errors';
import type { Section } from './section';

export interface Product {
  category: number;
  number: number;
  levelType: number;
  levelValue: number;
  /** Hours after the reference time. The two are equal for an instant. */
  startHour: number;
  endHour: number;
  /** How the value sums up its window. `unstated` is code 255. */
  statistic: 'instant' | 'average' | 'accumulation' | 'unstated' | 'other';
}

const INSTANT = 0;
const OVER_A_WINDOW = 8;
const OTHER_PRODUCTS: Record<number, string> = {
  1: 'ensemble member',
  2: 'derived ensemble',
  5: 'probability',
  9: 'probability',
  11: 'ensemble member',
  12: 'derived ensemble',
};
const STATISTICS: Record<number, Product['statistic']> = {
  0: 'average',
  1: 'accumulation',
  255: 'unstated',
};
const SECONDS_PER_TIME_UNIT: Record<number, number> = {
  0: 60,
  1: 3600,
  2: 24 * 3600,
  10: 3 * 3600,
  11: 6 * 3600,
  12: 12 * 3600,
  13: 1,
};

/** A duration is a unit in one octet and a count in the next four. */
function readHours(section: Section, unitOctet: number): number {
  const unit = section.unsigned(unitOctet);
  const seconds = SECONDS_PER_TIME_UNIT[unit];
  if (seconds === undefined) throw new UnsupportedGrib(`time unit ${unit}`);
  return (section.signed(unitOctet + 1, 4) * seconds) / 3600;
}

export function readProduct(section: Section): Product {
  const template = section.unsigned(8, 2);
  if (template !== INSTANT && template !== OVER_A_WINDOW) {
    const name = OTHER_PRODUCTS[template] ?? 'this';
    throw new UnsupportedGrib(`${name} product (template 4.${template})`);
  }
  const isWindow = template === OVER_A_WINDOW;
  if (isWindow && section.unsigned(42) > 1) {
    throw new UnsupportedGrib('a statistic over nested time ranges');
  }
  const startHour = readHours(section, 18);
  const hasLevelValue = !section.isMissing(24) && !section.isMissing(25, 4);
  return {
    category: section.unsigned(10),
    number: section.unsigned(11),
    levelType: section.unsigned(23),
    levelValue: hasLevelValue ? section.signed(25, 4) / 10 ** section.signed(24) : 0,
    startHour,
    endHour: isWindow ? startHour + readHours(section, 49) : startHour,
    statistic: isWindow ? (STATISTICS[section.unsigned(47)] ?? 'other') : 'instant',
  };
}
