import pLimit from 'p-limit';
import type { WriteRecord } from '../domain/writing/renameLog';

/** Nothing that changes contacts or the undo record interleaves. */
export const inWritingTurn = pLimit(1);

type Listener = (undone: readonly WriteRecord[]) => void;

const listeners = new Set<Listener>();

/** Hears of the end of each Save, batch and Undo. Gives the way to stop listening. */
export function onContactsWritten(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceWrites(undone: readonly WriteRecord[]): void {
  listeners.forEach((listener) => listener(undone));
}
