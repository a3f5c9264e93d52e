import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { FieldFrame } from '@/components/FieldFrame';
import { FieldInput } from '@/components/FieldInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { t } from '@/strings';

interface Props {
  ref?: Ref<TextInput>;
  hasText: boolean;
  onClear: () => void;
  onChangeText: (text: string) => void;
}

/** The input holds its own text, so a key never waits for the list. */
export function ContactSearchField({ hasText, onClear, ...input }: Props) {
  return (
    <FieldFrame
      className="pl-3.5"
      leading={<Icon name="search" size={18} />}
      trailing={
        hasText && (
          <IconButton
            icon="close-circle"
            size={18}
            label={t.contacts.clearSearch}
            onPress={onClear}
          />
        )
      }
    >
      <FieldInput
        testID="contact-search"
        variant="prose"
        aria-label={t.contacts.search}
        placeholder={t.contacts.search}
        enterKeyHint="search"
        {...input}
      />
    </FieldFrame>
  );
}
