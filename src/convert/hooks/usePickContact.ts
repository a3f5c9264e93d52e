import { useRef } from 'react';
import { pickContact } from '@/contacts';
import { useNameAssistant } from '@/extraction';
import { isWorthAsking } from '@/extraction/domain/aiRules';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { withAnswerFor, withPick } from '../domain/draft';
import { useConverter } from './useConverter';

export function usePickContact() {
  const { drafts, convert } = useConverter();
  const startAssistant = useNameAssistant();
  const lastQuestion = useRef<AbortController>(null);

  // On iOS, opening the picker while it is open rejects.
  return useSingleFlight(async () => {
    const contact = await pickContact();
    if (!contact) return;
    lastQuestion.current?.abort();
    drafts.setState((draft) =>
      withPick(draft, { contact, found: null, ai: 'idle' }),
    );

    const assistant = startAssistant();
    const { single, isPicked } = convert();
    if (!assistant || !isPicked || !single || !isWorthAsking(single.reading))
      return;

    drafts.setState({ pick: { contact, found: null, ai: 'asking' } });
    lastQuestion.current = new AbortController();
    void assistant(contact.displayName, lastQuestion.current.signal).then(
      (answer) =>
        drafts.setState((draft) => withAnswerFor(draft, contact, answer)),
    );
  });
}
