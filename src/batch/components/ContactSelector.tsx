import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { StatePanel } from '@/components/StatePanel';
import { AccessDeniedPanel, useContactList } from '@/contacts';
import { theme } from '@/design-system';
import { t } from '@/strings';
import { useSelection } from '../hooks/useSelection';
import { ContactChecklist } from './ContactChecklist';
import { SelectionFooter } from './SelectionFooter';

export function ContactSelector({
  onPreview,
}: {
  onPreview: (contactIds: string[]) => void;
}) {
  const { data, isError, refetch } = useContactList();
  const selection = useSelection();

  if (!data && isError) {
    return (
      <StatePanel
        picture={<IconTile name="alert-circle-outline" />}
        title={t.batch.loadFailed}
      >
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
    <>
      <ContactChecklist
        contacts={data.contacts}
        isLimited={data.access === 'limited'}
        selection={selection}
      />
      <SelectionFooter selection={selection} onPreview={onPreview} />
    </>
  );
}
