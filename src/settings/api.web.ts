// A browser has no secure store, so a secret lasts only as long as the page.
const secrets = new Map<string, string>();

export async function readSecret(entry: string): Promise<string | null> {
  return secrets.get(entry) || null;
}

export async function writeSecret(entry: string, text: string): Promise<void> {
  secrets.set(entry, text);
}
