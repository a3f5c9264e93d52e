import { memo } from 'react';
import { useStore } from 'zustand';
import { FieldFrame } from '@/components/FieldFrame';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { t } from '@/strings';
import type { QueryStore } from '../hooks/useContactSearch';
import { ContactSearchInput } from './ContactSearchInput';

export const ContactSearchField = memo(function ContactSearchField({
  typed,
}: {
  typed: QueryStore;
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
      <ContactSearchInput typed={typed} />
    </FieldFrame>
  );
});
