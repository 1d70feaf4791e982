import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';

const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };
/** Without 0, 1, I, L and O, which are misread when copied by hand. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function derive(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) =>
    // Keyboards differ in how they encode "å".
    scrypt(password.normalize('NFKC'), salt, 32, SCRYPT_COST, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `${salt}:${(await derive(password, salt)).toString('hex')}`;
}

/** Takes as long when there is no such user. */
export async function matchesPassword(password: string, hash = ':'): Promise<boolean> {
  const [salt = '', key = ''] = hash.split(':');
  const derived = await derive(password, salt);
  return key !== '' && timingSafeEqual(derived, Buffer.from(key, 'hex'));
}

/** Enough for random secrets, which are too long to guess. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newRecoveryCode(): string {
  const letter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: 5 }, () => Array.from({ length: 4 }, letter).join('')).join('-');
}

/** Case, spaces and dashes do not matter. */
export function hashRecoveryCode(code: string): string {
  return sha256(code.toUpperCase().replace(/[^0-9A-Z]/g, ''));
}
