import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, SecureStore } from '../platform/storage';

// With the default, a reconnect on a locked iPhone could not read the password.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceKeyValueStore(): KeyValueStore {
  // By default MMKV discards the whole store when it finds corruption.
  const mmkv = createMMKV({ id: 'fardial', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
  };
}

export const deviceSecureStore: SecureStore = {
  getSecret: async (key) => (await getItemAsync(key, KEYCHAIN_OPTIONS)) ?? undefined,
  setSecret: (key, secret) => setItemAsync(key, secret, KEYCHAIN_OPTIONS),
  removeSecret: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
