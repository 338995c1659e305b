import { createHash, randomBytes, randomInt } from 'node:crypto';
import { normalizeIdentifier } from '@tallybay/domain';

const TOKEN_BYTES = 32;
// Omits 0, 1, I and O, which are misread as each other. 5 bits per character.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 4;
const TERMINAL_CODE_GROUP_COUNT = 2;
const RECOVERY_CODE_GROUP_COUNT = 5;

function generateCodeGroup() {
  return Array.from(
    { length: CODE_GROUP_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function generateCode(groupCount) {
  return Array.from({ length: groupCount }, generateCodeGroup).join('-');
}

export function generateTerminalCode() {
  return generateCode(TERMINAL_CODE_GROUP_COUNT);
}

export function generateRecoveryCode() {
  return generateCode(RECOVERY_CODE_GROUP_COUNT);
}

export function generateToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Returns the comparison key of a terminal or recovery code; hyphens are optional. */
export function normalizeGeneratedCode(code) {
  return normalizeIdentifier(code).replace(/[\s-]/g, '');
}

/** SHA-256, which suffices for random secrets but not for passwords. */
export function hashText(text) {
  return createHash('sha256').update(text).digest();
}
