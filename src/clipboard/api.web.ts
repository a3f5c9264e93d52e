// expo-clipboard answers true on the web even when its fallback failed, so ask the browser itself.
export async function writeClipboard(text: string): Promise<boolean> {
  await navigator.clipboard.writeText(text);
  return true;
}

export const readClipboard = () => navigator.clipboard.readText();
