import {
  courseSchema,
  routePageSchema,
  routeSchema,
  type Course,
  type Route,
  type RoutePage,
} from '@cwg/contracts';
import { fetchAs, send, TIMEOUT_MS } from '@/infrastructure/http';

const PAGE_SIZE = 50;
/** An upload gets the usual time for its answer, plus what a slow line needs to carry it. */
const SLOW_BYTES_PER_MS = 100;

export function fetchRoutes(cursor?: string): Promise<RoutePage> {
  return fetchAs(routePageSchema, { url: '/routes', params: { limit: PAGE_SIZE, cursor } });
}

export function fetchRoute(id: string): Promise<Route> {
  return fetchAs(routeSchema, {
    url: `/routes/${encodeURIComponent(id)}`,
    params: { points: false },
  });
}

export function fetchCourse(id: string): Promise<Course> {
  return fetchAs(courseSchema, { url: `/routes/${encodeURIComponent(id)}/course` });
}

export function uploadRoute(fileName: string, data: ArrayBuffer): Promise<Route> {
  return fetchAs(routeSchema, {
    method: 'post',
    url: '/routes',
    params: { fileName },
    headers: { 'Content-Type': 'application/gpx+xml' },
    timeout: TIMEOUT_MS + Math.floor(data.byteLength / SLOW_BYTES_PER_MS),
    data,
  });
}

export function requestSampleRoute(): Promise<Route> {
  return fetchAs(routeSchema, { method: 'post', url: '/routes/sample' });
}

export function requestRouteDeletion(id: string): Promise<unknown> {
  return send({ method: 'delete', url: `/routes/${encodeURIComponent(id)}` });
}
