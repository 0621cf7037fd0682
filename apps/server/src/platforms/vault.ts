import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { KEY_FORMAT, SettingsError, type Settings } from '../settings';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Keeps platform tokens unreadable to anyone who has only the database. */
export class Vault {
  private readonly sealingKey: Buffer;
  private readonly markingKey: Buffer;

  constructor(secret: Buffer) {
    const derive = (use: string): Buffer => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
    this.sealingKey = derive('seal');
    this.markingKey = derive('mark');
  }

  seal(value: object): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.sealingKey, nonce);
    const sealed = [nonce, cipher.update(JSON.stringify(value)), cipher.final()];
    return Buffer.concat([...sealed, cipher.getAuthTag()]).toString('base64url');
  }

  /** Null for what was altered, or sealed under another key. */
  open<Value extends object>(sealed: string): Value | null {
    const bytes = Buffer.from(sealed, 'base64url');
    try {
      const decipher = createDecipheriv(CIPHER, this.sealingKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
      return JSON.parse(Buffer.concat(text).toString()) as Value;
    } catch {
      return null;
    }
  }

  /** The same for the same text, and meaningless without the key. */
  mark(text: string): string {
    return createHmac('sha256', this.markingKey).update(text).digest('base64url');
  }
}

/** Linked into place whole, so that servers which start together all read the first one's key. */
function createKeyFile(path: string): void {
  const draft = `${path}.${randomBytes(8).toString('hex')}`;
  writeFileSync(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
  try {
    linkSync(draft, path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    rmSync(draft);
  }
}

function storedKey(dataDir: string): string {
  const path = join(dataDir, 'secret.key');
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    if (!existsSync(path)) createKeyFile(path);
    const key = readFileSync(path, 'utf8').trim();
    if (KEY_FORMAT.test(key)) return key;
    throw new Error('it must hold 64 hex digits');
  } catch (error) {
    const reason = (error as Error).message;
    throw new SettingsError(`Cannot use secret.key in DATA_DIR (${reason}). Or set SECRET_KEY.`);
  }
}

export function openVault({ SECRET_KEY, DATA_DIR }: Settings): Vault {
  return new Vault(Buffer.from(SECRET_KEY ?? storedKey(DATA_DIR), 'hex'));
}
