import { copyText } from '@/clipboard';
import { useAddHistory } from '@/history';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import type { ConvertedPerson } from '../domain/convertDraft';
import { withoutLateAnswer } from '../domain/draft';
import { useConverter } from './useConverter';

/** Copies these people's results, or else everyone's, one a line. Resolves true if it did. */
export function useCopyPeople() {
  const { drafts, category, convert } = useConverter();
  const addHistory = useAddHistory();

  return useSingleFlight(
    async (people: readonly ConvertedPerson[] = convert().people) => {
      if (people.length === 0) return false;
      drafts.setState(withoutLateAnswer);
      const copied = await copyText(
        people.map(({ result }) => result).join('\n'),
        people.length > 1 ? t.clipboard.copiedMany(people.length) : undefined,
      );
      if (copied)
        addHistory({
          category,
          action: 'copy',
          names: people.map(({ name, result }) => ({
            inputName: name,
            result,
            contactId: null,
          })),
        });
      return copied;
    },
  );
}
