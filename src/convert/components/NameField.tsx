import { useRef } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { FieldFrame } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { selectRange } from '@/components/selectRange';
import { StoreInput } from '@/components/StoreInput';
import { t } from '@/strings';
import { useConversion, useConverter } from '../hooks/useConverter';
import { useCopyPeople } from '../hooks/useCopyPeople';
import { useFocusOnNewCategory } from '../hooks/useFocusOnNewCategory';

// Room for the hint. It grows with the text size, until the Contacts button moves to a line of its own.
const LEAST_WIDTH = 160;
// One large line, or two small ones.
const HEIGHT = 44;

export function NameField() {
  const { fontScale } = useWindowDimensions();
  const { drafts, category, convert, type } = useConverter();
  const variant = useConversion(({ text }) => {
    if (text === '') return 'hint';
    return text.includes('\n') ? 'lines' : 'oneName';
  });
  const copy = useCopyPeople();
  const input = useRef<TextInput>(null);
  useFocusOnNewCategory(category, input);

  function copyAndSelect(text = convert().text) {
    // In mid-syllable, Return can arrive before the change that finishes the name.
    if (text !== convert().text) type(text);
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
        variant !== 'hint' && (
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
      {/* Multiline keeps the line breaks of a paste, and one height keeps Copy in its place. */}
      <View
        className="my-0.5 ml-3.5 flex-1 web:block web:!h-[2.75rem] web:[contain:strict]"
        style={{ height: HEIGHT * fontScale }}
      >
        <StoreInput
          ref={input}
          multiline
          testID="name-field"
          variant={variant}
          aria-label={t.convert.name}
          placeholder={t.convert.nameHint}
          store={drafts}
          textOf={(draft) => convert(draft).text}
          onChangeText={type}
          onReturn={copyAndSelect}
        />
      </View>
    </FieldFrame>
  );
}
