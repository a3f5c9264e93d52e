import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import { t } from '@/strings';
import { openSystemSettings } from './access';

export function AccessDeniedPanel() {
  return (
    <StatePanel
      picture="people-outline"
      title={t.contacts.deniedTitle}
      body={t.contacts.deniedBody}
    >
      <Button label={t.contacts.openSettings} onPress={openSystemSettings} />
    </StatePanel>
  );
}
