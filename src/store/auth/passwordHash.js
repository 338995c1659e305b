import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

// Hermes derives the hash in interpreted JavaScript during each login, which
// limits the count. The keychain is the hash's main protection.
const ITERATION_COUNT = 10000;
const SALT_BYTE_COUNT = 16;

async function deriveKey(password, { salt, iterationCount }) {
  // The server applies NFKC too, so both accept the same input.
  const normalizedPassword = password.normalize('NFKC');
  return bytesToHex(
    await pbkdf2Async(sha256, normalizedPassword, salt, { c: iterationCount }),
  );
}

/** Resolves to `{ salt, iterationCount, derivedKey }`. */
export async function hashPassword(password) {
  const parameters = {
    salt: bytesToHex(randomBytes(SALT_BYTE_COUNT)),
    iterationCount: ITERATION_COUNT,
  };
  return { ...parameters, derivedKey: await deriveKey(password, parameters) };
}

export async function verifyPassword(password, passwordHash) {
  return (await deriveKey(password, passwordHash)) === passwordHash.derivedKey;
}
