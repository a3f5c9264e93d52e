import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import type {
  ContactSummary,
  ContactWithPhones,
} from '@/contacts/domain/book/addressBook';
import {
  contactRisks,
  hasOnlyNumber,
} from '@/extraction/domain/reading/contactRisks';
import type { PersonReading } from '@/extraction/domain/reading/personReading';
import type { NameReading } from '@/extraction/domain/reading/nameReading';
import { readContactName } from '@/extraction/domain/reading/readName';
import { groupInto } from '@/lib/domain/groupInto';
import { createNumberIndex, type PhoneNumber } from '@/lib/domain/phoneNumber';
import type { Risk, RowSource } from '../batchRow';
import { bareNameKeys, isSamePerson } from './samePerson';

export interface MatchContext {
  contacts: readonly ContactWithPhones[];
  templates: KnownTemplates;
  region: string | null;
}

export type Match = Pick<RowSource, 'contact' | 'standingRisks' | 'unmatched'>;

export const adding = (...risks: Risk[]): Match => ({
  contact: null,
  standingRisks: risks,
  unmatched: null,
});

const renaming = (contact: ContactSummary, ...risks: Risk[]): Match => ({
  contact,
  // A contact that is only a number has nothing to lose.
  standingRisks: hasOnlyNumber(contact)
    ? risks
    : [...risks, ...contactRisks(contact)],
  unmatched: null,
});

function indexByBareName({ contacts, templates }: MatchContext) {
  const entries = contacts.flatMap((contact) =>
    [...bareNameKeys(readContactName(contact, templates))].map((key) => ({
      key,
      contact,
    })),
  );
  const index = groupInto(entries, ({ key }) => key);
  return (key: string) => index.get(key)?.map(({ contact }) => contact) ?? [];
}

/** Finds a listed person in the address book: by number if they have one, or else by name. */
export function createMatcher(
  context: MatchContext,
): (person: PersonReading) => Match {
  const withNumber = createNumberIndex(context.contacts, context.region);
  // Reading every stored name is the costly part, and most lists have numbers.
  let withBareName: ReturnType<typeof indexByBareName> | undefined;

  function matchNumber(reading: NameReading, phone: PhoneNumber): Match {
    const owners = withNumber(phone);
    const alike = owners.filter(
      (owner) =>
        hasOnlyNumber(owner) ||
        isSamePerson(reading, readContactName(owner, context.templates)),
    );
    const [owner] = owners;
    if (phone.isComplete && owners.length <= 1) {
      if (!owner) return adding();
      return alike[0] ? renaming(owner) : renaming(owner, 'someoneElse');
    }
    const risk = phone.isComplete ? 'sharedNumber' : 'incompleteNumber';
    return alike[0] ? renaming(alike[0], risk) : adding(risk);
  }

  function matchName(reading: NameReading): Match {
    withBareName ??= indexByBareName(context);
    const [contact, another] = new Set(
      [...bareNameKeys(reading)].flatMap(withBareName),
    );
    if (contact && !another) return renaming(contact, 'nameOnly');
    return { ...adding(), unmatched: contact ? 'severalMatches' : 'noMatch' };
  }

  return ({ reading, phone }) =>
    phone ? matchNumber(reading, phone) : matchName(reading);
}
