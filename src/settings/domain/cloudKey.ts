import { cleanText } from '@/lib/domain/cleanText';

// What an HTTP header can carry, at a size that every secure store takes.
const KEY = /^[!-~]{0,2000}$/;

/** The key as it is stored: empty for blank text, null for text that cannot be a key. */
export function parseCloudKey(text: string): string | null {
  const key = cleanText(text);
  return KEY.test(key) ? key : null;
}
