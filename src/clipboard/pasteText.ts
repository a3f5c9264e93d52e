import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { readClipboard } from './api';

/** Null once the user has been told that there is nothing. iOS prompts, so call it only on a tap. */
export async function pasteText(): Promise<string | null> {
  // iOS gives the same empty text for a refusal as for an empty clipboard.
  const text = await readClipboard().catch(() => '');
  if (text.trim()) return text;
  showFailure(t.clipboard.nothingToPaste);
  return null;
}
