import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  View,
  type BlurEvent,
  type TextInput,
} from 'react-native';
import { useCategories } from '@/categories';
import { FieldFrame } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { selectRange } from '@/components/selectRange';
import { StoreInput } from '@/components/StoreInput';
import { showToast } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { useConversion, useConverter } from '../converter';
import { FieldButtons } from './FieldButtons';

// Room for the hint. It grows with the text size, until the buttons move to a line of their own.
const LEAST_WIDTH = 152;
// One large line, or two small ones.
const HEIGHT = 44;
const TALL_HEIGHT = 154;

/** Someone who has just made a category comes to Convert to try it. */
function useFocusOnNewCategory(field: RefObject<TextInput | null>): void {
  const isShown = useIsFocused();
  const categories = useCategories();
  // The very first category mounts the form on a hidden tab.
  const seen = useRef(isShown ? categories : []);

  useEffect(() => {
    if (!isShown) return;
    const ids = seen.current.map(({ id }) => id);
    if (categories.some(({ id }) => !ids.includes(id))) field.current?.focus();
    seen.current = categories;
  }, [isShown, categories, field]);
}

export function NameField() {
  const { fontScale } = useWindowDimensions();
  const { live, current, type, change, copy } = useConverter();
  const content = useConversion(({ text, isList }) => {
    if (isList) return 'list';
    if (text === '') return 'hint';
    return text.includes('\n') ? 'lines' : 'oneName';
  });
  const [isEditing, setEditing] = useState(false);
  const isTall = isEditing && content === 'list';
  const input = useRef<TextInput>(null);
  useFocusOnNewCategory(input);

  function copyAndSelect(text = current().text) {
    // In mid-syllable, Return can arrive before the change that finishes the name.
    if (text !== current().text) type(text);
    void copy();
    selectRange(input.current, 0, text.length);
  }

  function leave({ nativeEvent }: BlurEvent) {
    // In a browser a button takes the focus as it goes down, and shrinking would pull it from under the finger.
    if (!('relatedTarget' in nativeEvent && nativeEvent.relatedTarget))
      setEditing(false);
  }

  function clear() {
    const { draft, isList } = current();
    if (isList)
      showToast({
        message: t.convert.listCleared,
        action: { label: t.common.undo, onPress: () => change(() => draft) },
      });
    type('');
    input.current?.focus();
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <FieldFrame
        className="shrink grow web:!basis-[9.5rem]"
        style={{ flexBasis: LEAST_WIDTH * fontScale }}
        trailing={
          content !== 'hint' && (
            <View className={clsx('-ml-2', isTall && 'self-start')}>
              <IconButton
                repeatable
                icon="close-circle"
                size={18}
                label={t.convert.clear}
                onPress={clear}
              />
            </View>
          )
        }
      >
        {/* Multiline keeps the line breaks of a paste, and a set height keeps Copy in its place. */}
        <View
          className={clsx(
            'ml-3 flex-1 web:block web:[contain:strict]',
            isTall ? 'my-1.5 web:!h-[9.625rem]' : 'my-0.5 web:!h-[2.75rem]',
          )}
          style={{ height: (isTall ? TALL_HEIGHT : HEIGHT) * fontScale }}
        >
          <StoreInput
            ref={input}
            multiline
            testID="name-field"
            variant={content === 'list' ? 'lines' : content}
            aria-label={t.convert.name}
            placeholder={t.convert.nameHint}
            store={live}
            textOf={({ text }) => text}
            onChangeText={type}
            onFocus={() => setEditing(true)}
            onBlur={leave}
            onReturn={content === 'list' ? undefined : copyAndSelect}
          />
        </View>
      </FieldFrame>
      <FieldButtons isTall={isTall} setEditing={setEditing} />
    </View>
  );
}
