import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listStorageKeys(keyPrefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Resolves to the `[key, value]` pairs whose key starts with `keyPrefix`. */
export async function readStorageRows(keyPrefix) {
  const keys = await listStorageKeys(keyPrefix);
  return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
}

export async function removeStorageRows(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
