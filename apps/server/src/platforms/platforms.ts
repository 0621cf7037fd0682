import type { PlatformList } from '@cwg/contracts';
import type { Logger } from 'pino';
import { ApiError } from '../http/api-error';
import type { Environment, Settings } from '../settings';
import { ADAPTERS } from './adapters';
import { Background } from './background';
import { readPlatformSettings, type Platform } from './platform-settings';
import { startStandIn } from './stand-in/stand-in';
import { openVault, type Vault } from './vault';

export interface Platforms {
  /** Those that have credentials, by id. */
  configured: Map<string, Platform>;
  vault: Vault;
  background: Background;
  /** The origin at which browsers reach this server. */
  publicUrl(): string;
  close(): Promise<void>;
}

export async function openPlatforms(
  settings: Settings,
  { environment, log, now }: { environment: Environment; log: Logger; now(): number },
  publicUrl: () => string,
): Promise<Platforms> {
  const vault = openVault(settings);
  const standIn = settings.demo ? await startStandIn({ now }) : null;
  // The demo reads none of the operator's platform settings, so it cannot reach a real platform.
  const configured = readPlatformSettings(
    standIn ? { ...standIn.settings, PUBLIC_URL: `http://${settings.HOST}` } : environment,
  );
  const background = new Background(log);
  const close = async (): Promise<void> => {
    await background.close();
    await standIn?.close();
  };
  return { configured, vault, background, publicUrl, close };
}

export function listPlatforms({ configured }: Platforms): PlatformList {
  return {
    platforms: ADAPTERS.map(({ id, name }) => ({
      platform: id,
      name,
      configured: configured.has(id),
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
