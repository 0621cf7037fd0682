import { GPX_TOO_LARGE, MAX_GPX_BYTES, type Route } from '@cwg/contracts';
import { Failure } from '@/infrastructure/failure';
import { withItem } from '@/infrastructure/lists';
import { pickFile, type PickedFile } from '../data/picked-file';
import { requestSampleRoute, uploadRoute } from '../data/routes-api';
import { routeList } from './routes';

export { discardPickedFiles, type PickedFile } from '../data/picked-file';

export function chooseFile(): Promise<PickedFile | undefined> {
  return pickFile((bytes) => {
    if (bytes > MAX_GPX_BYTES) throw new Failure('too_large', GPX_TOO_LARGE);
  });
}

function kept(route: Route): Route {
  routeList.change((routes) => withItem(routes, route));
  return route;
}

export async function importFile(file: PickedFile): Promise<Route> {
  return kept(await uploadRoute(file));
}

export async function addSampleRoute(): Promise<Route> {
  return kept(await requestSampleRoute());
}
