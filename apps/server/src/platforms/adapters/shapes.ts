import { Track } from '@cwg/advice';
import { z } from 'zod';
import type { AthleteApi, Reader } from './adapter';

/** Safe in a path. A number too long for JSON to carry exactly is refused, not rounded. */
export const id = z
  .union([z.string().regex(/^[\w-]{1,64}$/), z.number().int().safe()])
  .transform(String);

export const name = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

export const time = z.string().transform(Date.parse).pipe(z.number());
export const amount = z.number().finite().nullish();
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
/** Devices write values such as −32768 for "no height". */
export const height = z.number().min(-1000).max(9000).catch(NaN);

export function toTrack(points: [lat: number, lon: number, eleM: number, time?: number][]): Track {
  const track = new Track();
  for (const point of points) track.add(...point);
  return track;
}

export async function* followLinks(
  api: AthleteApi,
  first: string,
  page: Reader<{ items: unknown[]; next?: string | null }>,
): AsyncIterable<unknown[]> {
  let target: string | null | undefined = first;
  while (target) {
    const { items, next }: z.infer<typeof page> = await api.json(target, page);
    yield items;
    target = next;
  }
}

/** Stops a listing that runs from new to old by `field` at the first page to reach back to `since`. */
export async function* pagesSince(
  pages: AsyncIterable<unknown[]>,
  field: string,
  since: number | null,
): AsyncIterable<unknown[]> {
  const dated = z.object({ [field]: time });
  for await (const page of pages) {
    yield page;
    const oldest = dated.safeParse(page.at(-1)).data?.[field];
    if (since !== null && oldest !== undefined && oldest < since) return;
  }
}
