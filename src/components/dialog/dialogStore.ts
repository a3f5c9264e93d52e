import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '../Icon';

interface Alternative {
  label: string;
  onPress: () => void;
}

export interface Question {
  title: string;
  body: string;
  icon?: IconName;
  details?: { title: string; note: string }[];
  confirmLabel: string;
  destructive?: boolean;
  /** Other ways forward, shown under the confirming button. */
  alternatives?: Alternative[];
  /** Null where the dialog only informs. */
  cancelLabel?: string | null;
}

type Reply = 'confirm' | 'cancel' | Alternative;

interface Dialog {
  id: number;
  question: Question;
  reply?: Reply;
  deliver: (reply: Reply) => void;
}

interface DialogState {
  /** The first is on screen, or on its way out once it has a reply. */
  queue: Dialog[];
  isPresented: boolean;
}

export const useDialogStore = create<DialogState>(() => ({
  queue: [],
  isPresented: false,
}));

let lastId = 0;

function deliverReplies(): void {
  const { queue, isPresented } = useDialogStore.getState();
  // iOS drops a picker or dialog that is presented while the last one is still closing.
  if (isPresented && Platform.OS === 'ios') return;
  useDialogStore.setState({ queue: queue.filter(({ reply }) => !reply) });
  for (const { reply, deliver } of queue) if (reply) deliver(reply);
}

export function setDialogPresented(isPresented: boolean): void {
  useDialogStore.setState({ isPresented });
  deliverReplies();
}

export function answerDialog(reply: Reply): void {
  useDialogStore.setState(({ queue }) => ({
    queue: queue.map((dialog) => ({ reply, ...dialog })),
  }));
  deliverReplies();
}

export function withdrawQuestion(question: Question): void {
  if (useDialogStore.getState().queue.at(-1)?.question === question)
    answerDialog('cancel');
}

/**
 * Shows the app's one dialog, in place of any other. Resolves once it has
 * gone: true if its confirming button was pressed.
 */
export async function askUser(question: Question): Promise<boolean> {
  answerDialog('cancel');
  Keyboard.dismiss();
  const reply = await new Promise<Reply>((deliver) =>
    useDialogStore.setState(({ queue }) => ({
      queue: [...queue, { id: ++lastId, question, deliver }],
    })),
  );
  if (typeof reply === 'object') reply.onPress();
  return reply === 'confirm';
}
