import { useQuery } from '@tanstack/react-query';
import { AppText } from '@/components/AppText';
import { digitsOf } from '@/lib/domain/phoneNumber';
import { t } from '@/strings';
import { addressBook } from '../api';

async function readNumberEnding(contactId: string) {
  const { phones } = await addressBook.read(contactId);
  return digitsOf(phones[0] ?? '').slice(-4);
}

export function NumberEnding({ contactId }: { contactId: string }) {
  // Read a row at a time, since few contacts share a name.
  const { data: digits } = useQuery({
    queryKey: ['numberEnding', contactId],
    queryFn: () => readNumberEnding(contactId),
  });
  if (!digits) return null;
  return (
    <AppText variant="note" tone="inkMuted" className="max-w-full">
      {t.contacts.numberEnding(digits)}
    </AppText>
  );
}
