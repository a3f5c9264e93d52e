import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readSecret(entry: string): Promise<string | null> {
  return getItemAsync(entry, OPTIONS);
}

/** An empty text removes the entry. */
export function writeSecret(entry: string, text: string): Promise<void> {
  return text
    ? setItemAsync(entry, text, OPTIONS)
    : deleteItemAsync(entry, OPTIONS);
}
