import { useQuery } from '@tanstack/react-query';
import { contactListQuery } from '../contactListQuery';

export function useContactList() {
  return useQuery(contactListQuery);
}
