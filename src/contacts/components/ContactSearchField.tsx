import { FieldFrame } from '@/components/FieldFrame';
import { FieldInput } from '@/components/FieldInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { t } from '@/strings';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function ContactSearchField({ query, onChange }: Props) {
  return (
    <FieldFrame className="pl-3.5">
      <Icon name="search" size={18} />
      <FieldInput
        testID="contact-search"
        variant="prose"
        aria-label={t.contacts.search}
        placeholder={t.contacts.search}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          label={t.contacts.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </FieldFrame>
  );
}
