import { inRenameTurn } from './storedRenames';

const listeners = new Set<() => void>();

/** Hears of the end of each Save, batch and Undo. Gives the way to stop listening. */
export function onContactsWritten(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function inWritingTurn<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  return inRenameTurn(work).finally(() =>
    listeners.forEach((listener) => listener()),
  );
}
