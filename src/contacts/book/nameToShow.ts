import { t } from '@/strings';

/** A contact can have no name, company or number at all. */
export function nameToShow(name: string): string {
  return name || t.contacts.noName;
}
