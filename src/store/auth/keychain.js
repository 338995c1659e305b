import { normalizeIdentifier } from '@tallybay/domain';

const TOKEN_KEY = 'sessionToken';
// One entry holds every user's credential, because the adapter can't list keys.
const CREDENTIALS_KEY = 'credentials';

// Android can lose the key that decrypts an entry. Treating the entry as absent
// lets an online login replace it; an error would block unsent data permanently.
function readEntry(secureStorage, key) {
  return secureStorage.getItem(key).catch(() => null);
}

export function readToken(secureStorage) {
  return readEntry(secureStorage, TOKEN_KEY);
}

export function saveToken(secureStorage, token) {
  return secureStorage.setItem(TOKEN_KEY, token);
}

export function eraseToken(secureStorage) {
  return secureStorage.removeItem(TOKEN_KEY);
}

function hasLoginId(credential, loginId) {
  return (
    normalizeIdentifier(credential.loginId) === normalizeIdentifier(loginId)
  );
}

async function readCredentials(secureStorage) {
  return JSON.parse((await readEntry(secureStorage, CREDENTIALS_KEY)) ?? '[]');
}

async function readOtherCredentials(secureStorage, { userId, loginId }) {
  const credentials = await readCredentials(secureStorage);
  // An admin can change a login ID, or assign it to another user.
  return credentials.filter(
    other => other.userId !== userId && !hasLoginId(other, loginId),
  );
}

/** Resolves to `{ userId, loginId, passwordHash }`, or undefined. */
export async function findCredential(secureStorage, loginId) {
  const credentials = await readCredentials(secureStorage);
  return credentials.find(credential => hasLoginId(credential, loginId));
}

export async function saveCredential(secureStorage, credential) {
  const others = await readOtherCredentials(secureStorage, credential);
  await secureStorage.setItem(
    CREDENTIALS_KEY,
    JSON.stringify([...others, credential]),
  );
}

export async function eraseCredential(secureStorage, credential) {
  const others = await readOtherCredentials(secureStorage, credential);
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(others));
}

export function eraseAllCredentials(secureStorage) {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}
