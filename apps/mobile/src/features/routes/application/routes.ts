import { GPX_TOO_LARGE, MAX_GPX_BYTES, routeSchema, type Route } from '@cwg/contracts';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { readCached, writeCached } from '@/infrastructure/cache';
import { Failure } from '@/infrastructure/failure';
import { PagedList, usePagedView, type PagedView } from '@/infrastructure/paged-list';
import { pickedBytes } from '../data/picked-bytes';
import {
  fetchRoute,
  fetchRoutes,
  requestRouteDeletion,
  requestSampleRoute,
  uploadRoute,
} from '../data/routes-api';

/** About 1 MB, well inside what Android allows one record. */
const MAX_CACHED = 2000;

export const routeList = new PagedList<Route>({
  fetchPage: async (cursor) => {
    const { routes, nextCursor } = await fetchRoutes(cursor);
    return { items: routes, nextCursor };
  },
  fetchOne: fetchRoute,
  load: () => readCached('routes', routeSchema.array()),
  save: (all) => writeCached('routes', all.slice(0, MAX_CACHED)),
});

export function useRoutes(): PagedView<Route> {
  return usePagedView(routeList);
}

/** Any type of file: pickers grey out `.gpx` under a filter, so the server judges the content. */
export async function pickFile(): Promise<DocumentPickerAsset | undefined> {
  return (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
}

function kept(route: Route): Route {
  routeList.put([route]);
  return route;
}

export async function importFile(file: DocumentPickerAsset): Promise<Route> {
  if ((file.size ?? 0) > MAX_GPX_BYTES) throw new Failure('too_large', GPX_TOO_LARGE);
  return kept(await uploadRoute(file.name, await pickedBytes(file)));
}

export async function addSampleRoute(): Promise<Route> {
  return kept(await requestSampleRoute());
}

export async function deleteRoute(id: string): Promise<void> {
  await requestRouteDeletion(id).catch((failure: Failure) => {
    if (failure.code !== 'not_found') throw failure;
  });
  routeList.put([], (route) => route.id === id);
}
