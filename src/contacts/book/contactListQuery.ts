import { queryOptions, useQuery } from '@tanstack/react-query';
import { addressBook } from '../api';

export const contactListQuery = queryOptions({
  queryKey: ['contacts'],
  async queryFn({ client, queryKey }) {
    // It runs again on each return to the app, and Android's own prompt counts as leaving it.
    const hasAsked = client.getQueryData(queryKey) !== undefined;
    const access = await (hasAsked
      ? addressBook.getAccess()
      : addressBook.requestAccess());
    const contacts = access === 'denied' ? [] : await addressBook.list();
    return { access, contacts };
  },
});

export const useContactList = () => useQuery(contactListQuery);
