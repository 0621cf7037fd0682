import type { PlatformList } from '@cwg/contracts';
import type { Logger } from 'pino';
import { ApiError } from '../http/api-error';
import type { Environment, Settings } from '../settings';
import { ADAPTERS } from './adapters';
import { Background } from './background';
import { readPlatformSettings, type Platform } from './platform-settings';
import { openVault, type Vault } from './vault';

export interface Platforms {
  /** Those that have credentials, by id. */
  configured: Map<string, Platform>;
  vault: Vault;
  background: Background;
  /** When this server next looks at each platform's webhook subscription. */
  subscribeAt: Map<string, number>;
  /** The origin at which browsers reach this server. */
  publicUrl(): string;
  close(): Promise<void>;
}

export function openPlatforms(
  settings: Settings,
  { environment, log }: { environment: Environment; log: Logger },
  publicUrl: () => string,
): Platforms {
  const vault = openVault(settings);
  const configured = readPlatformSettings(environment);
  const background = new Background(log);
  return {
    configured,
    vault,
    background,
    subscribeAt: new Map(),
    publicUrl,
    close: () => background.close(),
  };
}

export function listPlatforms({ configured }: Platforms): PlatformList {
  return {
    platforms: ADAPTERS.map(({ id, name, credit = null }) => ({
      platform: id,
      name,
      configured: configured.has(id),
      credit,
    })),
  };
}

export function platformName(id: string): string {
  const adapter = ADAPTERS.find((candidate) => candidate.id === id);
  if (!adapter) throw new ApiError('not_found', 'There is no such platform.');
  return adapter.name;
}

export function requirePlatform({ configured }: Platforms, id: string): Platform {
  const platform = configured.get(id);
  if (platform) return platform;
  throw new ApiError('unavailable', `${platformName(id)} is not set up on this server.`);
}
