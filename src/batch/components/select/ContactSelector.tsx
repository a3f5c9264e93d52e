import { ActivityIndicator } from 'react-native';
import type { Target } from '@/categories';
import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { AccessDeniedPanel, useContactList } from '@/contacts';
import { theme } from '@/design-system';
import { t } from '@/strings';
import type { SelectedContacts } from '../../domain/batchRow';
import { ContactChecklist } from './ContactChecklist';

interface Props {
  target: Target;
  onPreview: (batch: SelectedContacts) => void;
}

export function ContactSelector(props: Props) {
  const { data, isError, refetch } = useContactList();

  if (!data && isError) {
    return (
      <StatePanel picture="alert-circle-outline" title={t.batch.loadFailed}>
        <Button label={t.batch.tryAgain} onPress={refetch} />
      </StatePanel>
    );
  }
  if (!data) {
    const spinner = (
      <ActivityIndicator
        aria-label={t.batch.loading}
        size="large"
        color={theme.brass}
      />
    );
    return <StatePanel picture={spinner} title={t.batch.loading} />;
  }
  if (data.access === 'denied') return <AccessDeniedPanel />;

  return (
    <ContactChecklist
      contacts={data.contacts}
      isLimited={data.access === 'limited'}
      {...props}
    />
  );
}
