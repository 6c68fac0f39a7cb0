export const AFTER_FIRST_UNLOCK = 0;

/** What the keychain or keystore holds. */
export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export async function getItemAsync(key) {
  return keychain.get(checked(key)) ?? null;
}

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('Values must be strings');
  keychain.set(checked(key), value);
}
