import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '../Icon';

export interface Question {
  title: string;
  body: string;
  icon?: IconName;
  details?: { title: string; note: string }[];
  confirmLabel: string;
  destructive?: boolean;
  /** A second way forward, shown under the confirming button. */
  alternative?: { label: string; onPress: () => void };
  /** Null where the dialog only informs. */
  cancelLabel?: string | null;
}

interface DialogState {
  open: { question: Question; answer: (confirmed: boolean) => void } | null;
}

export const useDialogStore = create<DialogState>(() => ({ open: null }));

export function answerDialog(confirmed: boolean): void {
  const { open } = useDialogStore.getState();
  useDialogStore.setState({ open: null });
  open?.answer(confirmed);
}

export function withdrawQuestion(question: Question): void {
  if (useDialogStore.getState().open?.question === question)
    answerDialog(false);
}

/** Shows the app's one dialog. Resolves true if its confirming button was pressed. */
export function askUser(question: Question): Promise<boolean> {
  answerDialog(false);
  Keyboard.dismiss();
  return new Promise((answer) =>
    useDialogStore.setState({ open: { question, answer } }),
  );
}
