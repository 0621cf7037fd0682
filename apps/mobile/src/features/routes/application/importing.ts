import {
  GPX_TOO_LARGE,
  MAX_GPX_BYTES,
  routeSchema,
  type ImportedRoute,
  type Route,
} from '@cwg/contracts';
import { Failure } from '@/infrastructure/failure';
import { withItem } from '@/infrastructure/lists';
import { pickFile, type PickedFile } from '../data/picked-file';
import { requestSampleRoute, uploadRoute } from '../data/routes-api';
import { deleteRoute, routeList } from './routes';

export { discardPickedFiles, type PickedFile } from '../data/picked-file';

export function chooseFile(): Promise<PickedFile | undefined> {
  return pickFile((bytes) => {
    if (bytes > MAX_GPX_BYTES) throw new Failure('too_large', GPX_TOO_LARGE);
  });
}

function kept<Answer extends Route>(route: Answer): Answer {
  routeList.change((routes) => withItem(routes, routeSchema.parse(route)));
  return route;
}

export async function importFile(file: PickedFile): Promise<ImportedRoute> {
  return kept(await uploadRoute(file));
}

/** Takes another ride of a file in place of the one that its import has just added. */
export async function importOtherTrack(
  file: PickedFile,
  first: ImportedRoute,
  track: number,
): Promise<ImportedRoute> {
  const other = kept(await uploadRoute(file, track));
  if (!first.alreadyImported && other.id !== first.id) await deleteRoute(first.id, 'keep');
  return other;
}

export async function addSampleRoute(): Promise<Route> {
  return kept(await requestSampleRoute());
}
