import { showFailure, showToast } from '@/components/toast/toastStore';
import { lightTap } from '@/lib/lightTap';
import { t } from '@/strings';
import { writeClipboard } from './api';

/** Copies, and tells the user how it went. */
export async function copyText(
  text: string,
  message = t.clipboard.copied,
): Promise<boolean> {
  const copied = await writeClipboard(text).catch(() => false);
  if (copied) {
    showToast({ message });
    lightTap();
  } else {
    showFailure(t.clipboard.failed);
  }
  return copied;
}
