import type { GribField } from '@cwg/grib';

interface QuantityRule {
  label: string;
  /** Category and number, in discipline 0. */
  code: readonly [number, number];
  /** Each as type and value. The same code at another level is another thing. */
  levels: readonly (readonly [number, number])[];
  statistics: readonly GribField['statistic'][];
  /** In the file's units. A value outside it means that the file is damaged. */
  plausible: readonly [number, number];
}

const SURFACE = [[1, 0]] as const;
const AT_2_M = [[103, 2]] as const;
const AT_10_M = [[103, 10]] as const;
const WHOLE_SKY = [
  [10, 0],
  [200, 0],
] as const;
const KELVIN = [150, 350] as const;
const METRES_PER_SECOND = [-150, 150] as const;
const PERCENT = [-10, 120] as const;

const instant = (
  label: string,
  code: QuantityRule['code'],
  levels: QuantityRule['levels'],
  plausible: QuantityRule['plausible'],
): QuantityRule => ({ label, code, levels, plausible, statistics: ['instant'] });

export const QUANTITIES = {
  temperature: instant('temperature', [0, 0], AT_2_M, KELVIN),
  windU: instant('wind u', [2, 2], AT_10_M, METRES_PER_SECOND),
  windV: instant('wind v', [2, 3], AT_10_M, METRES_PER_SECOND),
  gust: instant('gusts', [2, 22], [...SURFACE, ...AT_10_M], METRES_PER_SECOND),
  rain: {
    label: 'rain',
    code: [1, 8],
    levels: SURFACE,
    statistics: ['accumulation', 'unstated'],
    plausible: [-1, 10_000],
  },
  humidity: instant('humidity', [1, 1], AT_2_M, PERCENT),
  cloud: instant('cloud', [6, 1], WHOLE_SKY, PERCENT),
  meanCloud: {
    label: 'averaged cloud',
    code: [6, 1],
    levels: WHOLE_SKY,
    statistics: ['average'],
    plausible: PERCENT,
  },
  ozone: instant('ozone', [14, 0], WHOLE_SKY, [50, 1000]),
  terrain: instant('terrain', [3, 5], SURFACE, [-1000, 9000]),
} satisfies Record<string, QuantityRule>;

export type Quantity = keyof typeof QUANTITIES;

export const ALL_QUANTITIES = Object.keys(QUANTITIES) as Quantity[];

/** Without these there is no forecast. */
export const ESSENTIALS = ['temperature', 'windU', 'windV', 'rain'] as const;

export function quantityOf(field: GribField): Quantity | undefined {
  return ALL_QUANTITIES.find((quantity) => {
    const { code, levels, statistics }: QuantityRule = QUANTITIES[quantity];
    return (
      field.discipline === 0 &&
      field.category === code[0] &&
      field.number === code[1] &&
      levels.some(([type, value]) => field.levelType === type && field.levelValue === value) &&
      statistics.includes(field.statistic)
    );
  });
}
