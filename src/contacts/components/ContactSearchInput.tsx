import { useStore } from 'zustand';
import { FieldInput } from '@/components/FieldInput';
import { t } from '@/strings';
import type { QueryStore } from '../hooks/useContactSearch';

/** Only the input itself, since this renders on every keystroke. */
export function ContactSearchInput({ typed }: { typed: QueryStore }) {
  return (
    <FieldInput
      testID="contact-search"
      variant="prose"
      aria-label={t.contacts.search}
      placeholder={t.contacts.search}
      enterKeyHint="search"
      value={useStore(typed)}
      onChangeText={(text) => typed.setState(text)}
    />
  );
}
