import { queryOptions } from '@tanstack/react-query';
import { languageTag } from '@/strings';
import { addressBook } from '../api';

const collator = new Intl.Collator(languageTag, { numeric: true });

export const contactListQuery = queryOptions({
  queryKey: ['contacts'],
  async queryFn({ client, queryKey }) {
    // It runs again on each return to the app, and Android's own prompt counts as leaving it.
    const hasAsked = client.getQueryData(queryKey) !== undefined;
    const access = await (hasAsked
      ? addressBook.getAccess()
      : addressBook.requestAccess());
    const contacts = access === 'denied' ? [] : await addressBook.list();
    return {
      access,
      contacts: contacts.sort((a, b) =>
        collator.compare(a.displayName, b.displayName),
      ),
    };
  },
});
