// A browser has no secure store, so the key lasts only as long as the page.
let keyInMemory: string | null = null;

export async function readCloudKey(): Promise<string | null> {
  return keyInMemory;
}

export async function writeCloudKey(key: string): Promise<void> {
  keyInMemory = key || null;
}
