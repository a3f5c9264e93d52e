import { useQuery } from '@tanstack/react-query';
import { addressBook } from '../../api';
import { digitsOf } from '../../domain/book/addressBook';

/** Read a row at a time, since few contacts share a name. */
export function useNumberEnding(contactId: string): string | undefined {
  return useQuery({
    queryKey: ['numberEnding', contactId],
    queryFn: async () =>
      digitsOf(
        (await addressBook.read(contactId)).phones[0]?.number ?? '',
      ).slice(-4),
  }).data;
}
