import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { Target } from '@/categories';
import { useLeaveQuestion } from '@/components/dialog/useLeaveQuestion';
import {
  ContactSearchField,
  useContactSearch,
  type ContactSummary,
} from '@/contacts';
import { useSelection } from '../../hooks/useSelection';
import { dropTicksQuestion } from '../../leaveQuestions';
import type { TickedContacts } from '../../types';
import { ContactChecklist } from './ContactChecklist';
import { SelectionFooter } from './SelectionFooter';

interface Props {
  contacts: readonly ContactSummary[];
  isLimited: boolean;
  target: Target;
  onPreview: (batch: TickedContacts) => void;
}

export function SelectionEditor({
  contacts,
  isLimited,
  target,
  onPreview,
}: Props) {
  const { field, shown, ...search } = useContactSearch(contacts);
  const selection = useSelection(contacts, target);
  // Those who were ticked when it opened, so that one unticked by mistake stays in view.
  const [review, setReview] = useState<readonly ContactSummary[] | null>(null);

  // A batch that is applied takes this screen away from underneath it.
  const isFocused = useIsFocused();
  useLeaveQuestion(
    isFocused && selection.ticked.length > 0 ? dropTicksQuestion : null,
  );

  return (
    <>
      <View className="px-4 pb-1 pt-2">
        <ContactSearchField
          {...field}
          onChangeText={(text) => {
            if (review) setReview(null);
            field.onChangeText(text);
          }}
        />
      </View>
      <ContactChecklist
        {...search}
        shown={review ?? shown}
        isReview={review !== null}
        isBookEmpty={contacts.length === 0}
        isLimited={isLimited}
        selection={selection}
      />
      <SelectionFooter
        count={selection.ticked.length}
        isReview={review !== null}
        onToggleReview={() => {
          field.onClear();
          setReview(review ? null : selection.ticked);
        }}
        onPreview={() => onPreview({ contacts, ticked: selection.ticked })}
      />
    </>
  );
}
