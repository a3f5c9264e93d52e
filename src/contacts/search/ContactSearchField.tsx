import { memo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { FieldFrame } from '@/components/FieldFrame';
import { StoreInput } from '@/components/StoreInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { t } from '@/strings';

export const ContactSearchField = memo(function ContactSearchField({
  typed,
}: {
  typed: StoreApi<string>;
}) {
  const hasText = useStore(typed, (text) => text !== '');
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
            onPress={() => typed.setState('')}
          />
        )
      }
    >
      <StoreInput
        testID="contact-search"
        variant="prose"
        aria-label={t.contacts.search}
        placeholder={t.contacts.search}
        enterKeyHint="search"
        store={typed}
        textOf={(text) => text}
        onChangeText={(text) => typed.setState(text)}
      />
    </FieldFrame>
  );
});
