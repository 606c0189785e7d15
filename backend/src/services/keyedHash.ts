import { createHmac, type KeyObject } from 'node:crypto';

/**
 * Without the key, a copy of the database cannot be searched for guessable values such as codes and
 * addresses. `purpose` keeps the hashes of one value in different roles unrelated.
 */
export function createKeyedHash(secretKey: KeyObject, purpose: string, value: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest('base64url');
}
