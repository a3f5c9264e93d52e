import { Button } from '@/components/Button';
import { readContactsWithPhones } from '@/contacts';
import type { PastedPeople } from '@/extraction/domain/personReading';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { useConversion, useConverter } from '../../hooks/useConverter';

export function AddToContactsButton({
  onAdd,
}: {
  onAdd: (batch: PastedPeople) => void;
}) {
  const { convert } = useConverter();
  const isOffered = useConversion(
    ({ people, single }) => people.length > 1 || !!single?.phone,
  );
  const add = useSingleFlight(async () => {
    const { people } = convert();
    const book = await readContactsWithPhones();
    if (book)
      onAdd({ ...book, people: people.map((person) => person.handOver()) });
  });

  if (!isOffered) return null;
  return (
    <Button
      testID="add-to-contacts"
      className="mt-2"
      look="outlined"
      icon="people-outline"
      label={t.convert.addToContacts}
      onPress={add}
    />
  );
}
