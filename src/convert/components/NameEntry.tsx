import { FieldInput, type FieldInputProps } from '@/components/FieldInput';
import { t } from '@/strings';
import { useConversion } from '../hooks/useConverter';

/** Only the input itself, since this renders on every keystroke. */
export function NameEntry(props: FieldInputProps) {
  const text = useConversion((_, draft) => draft.text);
  return (
    <FieldInput
      testID="name-field"
      aria-label={t.convert.name}
      placeholder={t.convert.name}
      enterKeyHint="done"
      // Phones read the first of these and browsers the second; both keep the keyboard up.
      submitBehavior="submit"
      blurOnSubmit={false}
      value={text}
      {...props}
    />
  );
}
