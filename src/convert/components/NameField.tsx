import { useRef } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import { FieldFrame } from '@/components/FieldFrame';
import { StoreInput } from '@/components/StoreInput';
import { IconButton } from '@/components/IconButton';
import { selectRange } from '@/components/selectRange';
import { t } from '@/strings';
import { withText } from '../domain/draft';
import { useConversion, useConverter } from '../hooks/useConverter';
import { useCopyResult } from '../hooks/useCopyResult';

// Room for a name. It grows with the text size, until the Contacts button moves to a line of its own.
const LEAST_WIDTH = 160;

export function NameField() {
  const { fontScale } = useWindowDimensions();
  const { drafts } = useConverter();
  const hasText = useConversion((_, draft) => draft.text !== '');
  const copy = useCopyResult();
  const input = useRef<TextInput>(null);
  const type = (text: string) =>
    drafts.setState((draft) => withText(draft, text));

  function copyAndSelect(text = drafts.getState().text) {
    // In mid-syllable, Return can arrive before the change that finishes the name.
    if (text !== drafts.getState().text) type(text);
    void copy();
    selectRange(input.current, 0, text.length);
  }

  function clear() {
    type('');
    input.current?.focus();
  }

  return (
    <FieldFrame
      className="shrink grow web:!basis-[10rem]"
      style={{ flexBasis: LEAST_WIDTH * fontScale }}
      trailing={
        hasText && (
          <IconButton
            repeatable
            icon="close-circle"
            size={18}
            label={t.convert.clear}
            onPress={clear}
          />
        )
      }
    >
      <StoreInput
        ref={input}
        testID="name-field"
        aria-label={t.convert.name}
        placeholder={t.convert.name}
        enterKeyHint="done"
        // Phones read the first of these and browsers the second; both keep the keyboard up.
        submitBehavior="submit"
        blurOnSubmit={false}
        store={drafts}
        textOf={({ text }) => text}
        onChangeText={type}
        onSubmitEditing={(event) => copyAndSelect(event?.nativeEvent.text)}
      />
    </FieldFrame>
  );
}
