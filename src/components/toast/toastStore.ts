import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { StorageProblem } from '@/lib/storage/StorageError';
import { t } from '@/strings';

export interface Toast {
  message: string;
  /** A second line, such as whom it is about. */
  detail?: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
  /** Names what the action works on, for `hideToast`. */
  key?: string;
}

/** A storage warning has its own slot, so it never hides "Copied" or Undo. */
export type ToastSlot = 'outcome' | 'storage';

interface ToastState extends Record<ToastSlot, Toast | null> {
  /** The height of the shown screen's footer, which toasts stay above. */
  footer: number;
}

export const useToastStore = create<ToastState>(() => ({
  outcome: null,
  storage: null,
  footer: 0,
}));

export function showToast(toast: Toast, slot: ToastSlot = 'outcome'): void {
  useToastStore.setState({ [slot]: toast });
  AccessibilityInfo.announceForAccessibility(
    [toast.message, toast.detail].filter(Boolean).join('. '),
  );
}

export function showFailure(message: string, more?: Partial<Toast>): void {
  showToast({ ...more, message, failed: true });
}

export function showStorageProblem(problem: StorageProblem): void {
  showToast({ message: t.storage[problem], failed: true }, 'storage');
}

/** Hides the last action's toast. Given a key, only if it is that toast's. */
export function hideToast(key?: string): void {
  if (!key || useToastStore.getState().outcome?.key === key)
    useToastStore.setState({ outcome: null });
}
