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
  const byEnding = new Map<string, { contact: T; text: string }[]>();
  for (const contact of contacts) {
    for (const text of contact.phones) {
      const ending = endingOf(text);
      const bucket = byEnding.get(ending) ?? [];
      bucket.push({ contact, text });
      byEnding.set(ending, bucket);
    }
  }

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
