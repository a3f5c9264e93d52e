import { showToast, type Toast } from '@/components/toast/toastStore';
import { lightTap } from '@/lib/lightTap';
import { t } from '@/strings';
import { writeClipboard } from './api';

/** Copies, and tells the user how it went. */
export async function copyText(
  text: string,
  toast?: Partial<Toast>,
): Promise<boolean> {
  const copied = await writeClipboard(text).catch(() => false);
  if (copied) {
    showToast({ message: t.clipboard.copied, ...toast });
    lightTap();
  } else {
    showToast({ ...toast, message: t.clipboard.failed, failed: true });
  }
  return copied;
}
