import { clsx } from 'clsx';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { StoreInput } from '@/components/StoreInput';
import type { Preview } from '../../createPreview';

interface Props {
  preview: Preview;
  index: number;
  label: string;
  onEditing: (index: number | null) => void;
}

export function NewNameField({ preview, index, label, onEditing }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  function noteFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onEditing(hasFocus ? index : null);
  }

  return (
    <View
      className={clsx(
        'ml-1.5 shrink grow basis-32 flex-row items-center rounded-tile pl-2 web:!basis-[8rem]',
        isFocused && 'bg-brassTint',
      )}
    >
      <Icon name="pencil" size={14} tone={isFocused ? 'brass' : 'outline'} />
      <StoreInput
        multiline
        testID="new-name"
        variant="wrapping"
        aria-label={label}
        store={preview.store}
        textOf={({ rows }) => rows[index]?.typed ?? rows[index]?.newName ?? ''}
        onChangeText={(text) => preview.edit(index, text)}
        onFocus={() => noteFocus(true)}
        onBlur={() => noteFocus(false)}
        onReturn={() => Keyboard.dismiss()}
      />
    </View>
  );
}
