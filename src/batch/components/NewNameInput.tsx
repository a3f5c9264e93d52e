import { useStore } from 'zustand';
import { FieldInput, type FieldInputProps } from '@/components/FieldInput';
import type { Preview } from '../domain/createPreview';

interface Props extends FieldInputProps {
  preview: Preview;
  index: number;
}

/** Only the input itself, since this renders on every keystroke. */
export function NewNameInput({ preview, index, ...input }: Props) {
  const text = useStore(
    preview.store,
    ({ rows }) => rows[index]?.typed ?? rows[index]?.newName,
  );
  return (
    <FieldInput
      testID="new-name"
      variant="rowTitle"
      enterKeyHint="done"
      value={text}
      onChangeText={(typed) => preview.edit(index, typed)}
      {...input}
    />
  );
}
