import type { Connection } from '@cwg/contracts';
import { strings } from '@/localization/strings';

export function progressLine({ done, total }: NonNullable<Connection['progress']>): string {
  return total === null ? strings.connections.listing : strings.connections.progress(done, total);
}

export function problemLine({ status, problem }: Connection, name: string): string | null {
  return problem ?? (status === 'connected' ? null : strings.connections.expired(name));
}
