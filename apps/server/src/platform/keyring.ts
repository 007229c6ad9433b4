import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';

import { compactDecrypt, CompactEncrypt } from 'jose';

export interface VersionedKey {
  version: string;
  secret: Uint8Array;
}

const SALT_BYTES = 12;

/**
 * Keys that live outside the database. A million possible PINs fall to any slow hash within hours,
 * so short secrets are protected by a key that a stolen database does not hold.
 */
export class Keyring {
  readonly #current: string;
  readonly #keys: Map<string, { mac: Uint8Array; seal: Uint8Array }>;

  /** The first key writes. The others are retired, and only read what they wrote. */
  constructor(current: VersionedKey, ...retired: VersionedKey[]) {
    this.#current = current.version;
    this.#keys = new Map(
      [current, ...retired].map(({ version, secret }) => [
        version,
        { mac: subkey(secret, 'mac'), seal: subkey(secret, 'seal') },
      ])
    );
  }

  /** A salted digest, bound to its owner so that it cannot be copied to another row. */
  digest(ownerId: string, secret: string): string {
    const salt = randomBytes(SALT_BYTES).toString('base64url');
    const mac = this.#mac(this.#current, salt, ownerId, secret);
    return `${this.#current}.${salt}.${mac.toString('base64url')}`;
  }

  matches(digest: string, ownerId: string, secret: string): boolean {
    const [version = '', salt = '', mac = ''] = digest.split('.');
    return timingSafeEqual(
      Buffer.from(mac, 'base64url'),
      this.#mac(version, salt, ownerId, secret)
    );
  }

  isCurrent(digest: string): boolean {
    return digest.startsWith(`${this.#current}.`);
  }

  /** Encrypts text that must be read again, such as a code that waits to be sent. */
  seal(text: string): Promise<string> {
    return new CompactEncrypt(Buffer.from(text))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', kid: this.#current })
      .encrypt(this.#key(this.#current).seal);
  }

  async unseal(sealed: string): Promise<string> {
    const { plaintext } = await compactDecrypt(sealed, ({ kid = '' }) => this.#key(kid).seal);
    return Buffer.from(plaintext).toString();
  }

  #mac(version: string, salt: string, ownerId: string, secret: string): Buffer {
    return createHmac('sha256', this.#key(version).mac)
      .update(`${salt}.${ownerId}.${secret}`)
      .digest();
  }

  // A missing key must fail loudly. Read as a wrong PIN, it would lock members out.
  #key(version: string) {
    const key = this.#keys.get(version);
    if (!key) throw new Error(`The keyring has no key of version ${version}`);
    return key;
  }
}

const subkey = (secret: Uint8Array, purpose: string) =>
  new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
