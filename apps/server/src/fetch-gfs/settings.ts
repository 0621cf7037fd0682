import { z } from 'zod';

const FILTER_URL =
  'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25.pl?dir=/gfs.{date}/{cycle}/atmos&file=gfs.t{cycle}z.pgrb2.0p25.f{hour}';

const isPattern = (url: string): boolean =>
  /^https?:/.test(url) &&
  URL.canParse(url) &&
  ['{date}', '{cycle}', '{hour}'].every((part) => url.includes(part));

const isArea = ([south, north, west, east]: number[]): boolean =>
  -90 <= south! && south! < north! && north! <= 90 && west! < east! && east! - west! <= 360;
const areaRule = 'must be south,north,west,east in degrees, such as 43,49,4,17';

const schema = z.object({
  WEATHER_DIR: z.string({ message: 'must name the folder to fill' }),
  GFS_URL: z
    .string()
    .refine(isPattern, 'must be an http(s) address that holds {date}, {cycle} and {hour}')
    .default(FILTER_URL),
  GFS_AREA: z
    .string()
    .regex(/^(-?\d+(\.\d+)?,){3}-?\d+(\.\d+)?$/, areaRule)
    .transform((area) => area.split(',').map(Number))
    .refine(isArea, areaRule)
    .optional(),
  GFS_PAUSE_MS: z
    .string()
    .regex(/^\d{1,5}$/, 'must be a whole number below 100000')
    .transform(Number)
    .default('1000'),
});

export type FetchSettings = z.infer<typeof schema>;

export function readFetchSettings(environment: NodeJS.ProcessEnv): FetchSettings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'),
  );
}
