import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A storage warning has its own slot, so it never hides "Copied" or Undo. */
export type ToastSlot = 'outcome' | 'storage';

export const useToastStore = create<Record<ToastSlot, Toast | null>>(() => ({
  outcome: null,
  storage: null,
}));

export function showToast(toast: Toast, slot: ToastSlot = 'outcome'): void {
  useToastStore.setState({ [slot]: toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showFailure(message: string, slot?: ToastSlot): void {
  showToast({ message, failed: true }, slot);
}

export function hideToast(slot: ToastSlot): void {
  useToastStore.setState({ [slot]: null });
}
