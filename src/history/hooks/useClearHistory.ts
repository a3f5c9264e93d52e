import { useMutation } from '@tanstack/react-query';
import { forgetRenames } from '@/contacts';
import { withoutEntries } from '../domain/historyLog';
import { storedHistory } from '../storedHistory';

// By id, so that what a failed read kept from view is not erased with the rest.
async function clearHistory() {
  const { entries, waiting = [] } = await storedHistory.read();
  const ids = [...entries, ...waiting].map(({ id }) => id);
  await Promise.all([
    storedHistory.update((log) => withoutEntries(log, ids)),
    forgetRenames(),
  ]);
}

export function useClearHistory() {
  return useMutation({ mutationFn: clearHistory }).mutate;
}
