import { clsx } from 'clsx';
import { memo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { FormattedName, type Target } from '@/categories';
import { StoreInput } from '@/components/StoreInput';
import { slotOf } from '@/extraction/domain/pieces';
import type { Preview } from '../../createPreview';

// Android takes plain `transparent` for no color at all.
const UNSEEN = { color: '#ffffff00' };

interface Props {
  preview: Preview;
  index: number;
  target: Target;
  label: string;
}

/** A field's text has one color, so at rest the name is drawn over it with its label in the category's. */
export const NewNameField = memo(function NewNameField({
  preview,
  index,
  target,
  label,
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const name = useStore(preview.store, ({ rows }) =>
    target && !isFocused
      ? slotOf(rows[index]?.newName ?? '', target.template)
      : null,
  );
  function noteFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    preview.noteFocus(hasFocus ? index : null);
  }

  return (
    <View className="shrink grow basis-32 flex-row web:!basis-[8rem]">
      <View
        aria-hidden
        pointerEvents="none"
        className="absolute inset-0 pr-1 pt-1"
      >
        {target && name !== null && (
          <FormattedName {...target} name={name} variant="rowTitle" />
        )}
        {/* iOS dashes only a whole border, so all but the top of one is cut off. */}
        <View className="absolute inset-x-0 bottom-3 h-[1px] overflow-hidden">
          <View
            className={clsx(
              'h-1 border',
              isFocused ? 'border-brass' : 'border-dashed border-brassEdge',
            )}
          />
        </View>
      </View>
      <StoreInput
        multiline
        testID="new-name"
        variant="wrapping"
        aria-label={label}
        style={name !== null && UNSEEN}
        store={preview.store}
        textOf={({ rows }) => rows[index]?.typed ?? rows[index]?.newName ?? ''}
        onChangeText={(text) => preview.edit(index, text)}
        onFocus={() => noteFocus(true)}
        onBlur={() => noteFocus(false)}
        onReturn={() => Keyboard.dismiss()}
      />
    </View>
  );
});
