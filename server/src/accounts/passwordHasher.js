import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { CONFIG } from '../config.js';

const SALT_BYTES = 16;
const KEY_BYTES = 32;
const BLOCK_SIZE = 8;
const PARALLELIZATION = 3;

const scryptAsync = promisify(scrypt);

function deriveKey(password, salt, costExponent) {
  const cost = 2 ** costExponent;
  // Keyboards differ in how they compose accented and full-width characters.
  return scryptAsync(password.normalize('NFKC'), salt, KEY_BYTES, {
    cost,
    blockSize: BLOCK_SIZE,
    parallelization: PARALLELIZATION,
    // scrypt allocates slightly more than 128 × cost × blockSize bytes.
    maxmem: 256 * cost * BLOCK_SIZE,
  });
}

/** A hash is `scrypt$<cost exponent>$<salt>$<key>`, so the cost can change. */
@Injectable()
@Dependencies(CONFIG)
export class PasswordHasher {
  constructor(config) {
    this.costExponent = config.passwordHashCost;
  }

  async hashPassword(password) {
    const salt = randomBytes(SALT_BYTES).toString('hex');
    const key = await deriveKey(password, salt, this.costExponent);
    return ['scrypt', this.costExponent, salt, key.toString('hex')].join('$');
  }

  /** Replaces the `password` of an account's fields, if any, with `passwordHash`. */
  async hashPasswordField({ password, ...fields }) {
    return password === undefined
      ? fields
      : { ...fields, passwordHash: await this.hashPassword(password) };
  }

  /** `passwordHash` is undefined for an unknown account, which takes as long to reject. */
  async verifyPassword(password, passwordHash) {
    if (passwordHash === undefined) {
      await this.hashPassword(password);
      return false;
    }
    const [, costExponent, salt, expectedKey] = passwordHash.split('$');
    const key = await deriveKey(password, salt, Number(costExponent));
    return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
  }
}
