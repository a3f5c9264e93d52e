import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const ENTRY = 'cloudKey';
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readCloudKey(): Promise<string | null> {
  return getItemAsync(ENTRY, OPTIONS);
}

export function writeCloudKey(key: string): Promise<void> {
  return key
    ? setItemAsync(ENTRY, key, OPTIONS)
    : deleteItemAsync(ENTRY, OPTIONS);
}
