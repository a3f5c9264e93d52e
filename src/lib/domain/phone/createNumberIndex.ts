import { groupInto } from '../groupInto';
import { digitsOf } from './keypad';
import { readPhoneNumber, type PhoneNumber } from './readPhoneNumber';

// Every writing of a number ends in the same digits, with or without its codes.
const endingOf = (text: string) => digitsOf(text).slice(-7);

/** Whether `short` is `whole` without its area code: 555-0141 and (202) 555-0141. */
const lacksAreaCode = (short: string, whole: PhoneNumber | null) =>
  whole?.isComplete &&
  digitsOf(short) === whole.text.split(/\D+/).slice(-2).join('');

/**
 * Finds the contacts that have a number, however either is written. A missing
 * area code is overlooked only when nobody has the number itself.
 */
export function createNumberIndex<T extends { phones: string[] }>(
  contacts: readonly T[],
  region: string | null,
): (number: PhoneNumber) => T[] {
  const byEnding = groupInto(
    contacts.flatMap((contact) =>
      contact.phones.map((text) => ({ contact, text })),
    ),
    ({ text }) => endingOf(text),
  );

  return (number) => {
    const candidates = (byEnding.get(endingOf(number.text)) ?? []).map(
      (entry) => ({ ...entry, read: readPhoneNumber(entry.text, region) }),
    );
    const exact = candidates.filter(
      ({ text, read }) =>
        read?.key === number.key || digitsOf(text) === digitsOf(number.text),
    );
    const matches =
      exact.length > 0
        ? exact
        : candidates.filter(
            ({ text, read }) =>
              lacksAreaCode(text, number) || lacksAreaCode(number.text, read),
          );
    return [...new Set(matches.map(({ contact }) => contact))];
  };
}
