import { randomUUID } from 'expo-crypto';
import { secureStorage } from './secureStorage';

const INSTALL_ID_KEY = 'rifqa.installId';
const getTokensKey = (accountId) => `rifqa.tokens.${accountId}`;

/** Returns `{ token, refreshToken }`, or null. */
export async function readTokens(accountId) {
  return JSON.parse(await secureStorage.getItem(getTokensKey(accountId)));
}

export function writeTokens(accountId, { token, refreshToken }) {
  return secureStorage.setItem(getTokensKey(accountId), JSON.stringify({ token, refreshToken }));
}

export function deleteTokens(accountId) {
  return secureStorage.removeItem(getTokensKey(accountId));
}

export async function loadInstallId() {
  const storedId = await secureStorage.getItem(INSTALL_ID_KEY);
  if (storedId) return storedId;
  const installId = randomUUID();
  await secureStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}
