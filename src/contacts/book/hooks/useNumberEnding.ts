import { useQuery } from '@tanstack/react-query';
import { addressBook } from '../../api';

/** Read a row at a time, since few contacts share a name. */
export function useNumberEnding(contactId: string): string | undefined {
  return useQuery({
    queryKey: ['numberEnding', contactId],
    queryFn: async () =>
      ((await addressBook.read(contactId)).phones[0]?.number ?? '')
        .replace(/\D/g, '')
        .slice(-4),
  }).data;
}
