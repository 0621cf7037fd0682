import { SettingsError, type Environment } from '../settings';
import { ADAPTERS } from './adapters';
import type { Client, PlatformAdapter } from './adapters/adapter';

export interface Platform {
  adapter: PlatformAdapter;
  client: Client;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Tokens and codes travel to these addresses, so plain HTTP will do only within the machine. */
function isSafeBase(text: string): boolean {
  if (!URL.canParse(text) || /[?#@]/.test(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
}

/** The platforms that the operator has given credentials for, by id. */
export function readPlatformSettings(environment: Environment): Map<string, Platform> {
  const problems: string[] = [];
  const platforms = new Map<string, Platform>();

  for (const adapter of ADAPTERS) {
    const prefix = adapter.id.toUpperCase();
    const baseUrl = (setting: string, fallback: string): string => {
      const url = environment[setting] || fallback;
      if (!isSafeBase(url)) problems.push(`${setting} must be an https:// URL with no query.`);
      return url.replace(/\/+$/, '');
    };
    const authUrl = baseUrl(`${prefix}_AUTH_URL`, adapter.defaults.authUrl);
    const apiUrl = baseUrl(`${prefix}_API_URL`, adapter.defaults.apiUrl);
    const clientId = environment[`${prefix}_CLIENT_ID`]?.trim();
    const clientSecret = environment[`${prefix}_CLIENT_SECRET`]?.trim();
    if (clientId && clientSecret) {
      platforms.set(adapter.id, { adapter, client: { clientId, clientSecret, authUrl, apiUrl } });
    } else if (clientId || clientSecret) {
      problems.push(`Set both ${prefix}_CLIENT_ID and ${prefix}_CLIENT_SECRET, or neither.`);
    }
  }

  if (platforms.size > 0 && !isSafeBase(environment.PUBLIC_URL ?? '')) {
    problems.push("PUBLIC_URL must be this server's https:// address, for platforms to return to.");
  }
  if (problems.length > 0) throw new SettingsError(problems.join('\n'));
  return platforms;
}
