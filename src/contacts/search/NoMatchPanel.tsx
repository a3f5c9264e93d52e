import { StatePanel } from '@/components/StatePanel';
import { t } from '@/strings';

export function NoMatchPanel() {
  return (
    <StatePanel
      picture="search"
      title={t.contacts.noMatch}
      body={t.contacts.noMatchBody}
    />
  );
}
