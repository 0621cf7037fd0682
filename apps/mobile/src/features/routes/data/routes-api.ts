import {
  courseSchema,
  importedRouteSchema,
  routePageSchema,
  routeSchema,
  type Course,
  type ImportedRoute,
  type Route,
} from '@cwg/contracts';
import { fetchAs, send, TIMEOUT_MS } from '@/infrastructure/http';
import type { PickedFile } from './picked-file';

/** An upload gets the usual time for its answer, plus what a slow line needs to carry it. */
const SLOW_BYTES_PER_MS = 100;

export async function fetchRoutes(): Promise<Route[]> {
  return (await fetchAs(routePageSchema, { url: '/routes' })).routes;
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

export function uploadRoute(
  { name, size, body }: PickedFile,
  track?: number,
): Promise<ImportedRoute> {
  return fetchAs(importedRouteSchema, {
    method: 'post',
    url: '/routes',
    params: { fileName: name, track },
    headers: { 'Content-Type': 'application/gpx+xml' },
    timeout: TIMEOUT_MS + Math.floor(size / SLOW_BYTES_PER_MS),
    ...body,
  });
}

export function requestSampleRoute(): Promise<Route> {
  return fetchAs(routeSchema, { method: 'post', url: '/routes/sample' });
}

export function requestRouteDeletion(id: string, forecasts: 'keep' | 'delete'): Promise<unknown> {
  return send({
    method: 'delete',
    url: `/routes/${encodeURIComponent(id)}`,
    params: { forecasts },
  });
}
