import { AppText } from '@/components/AppText';
import { t } from '@/strings';
import { useNumberEnding } from '../hooks/useNumberEnding';

export function NumberEnding({ contactId }: { contactId: string }) {
  const digits = useNumberEnding(contactId);
  if (!digits) return null;
  return (
    <AppText variant="note" tone="inkMuted" className="max-w-full">
      {t.contacts.numberEnding(digits)}
    </AppText>
  );
}
