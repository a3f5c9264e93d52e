import type { AddressBook, ContactCard } from '../book/addressBook';
import { explainError } from '../book/contactFailure';
import { sameParts, showsAs, spells } from '../book/storedName';
import type { RenameRecord } from './renameLog';
import type { Finding, Writer } from './writer';

/** Renames a contact that has one name and keeps its id, as on iOS. */
export function plainWriter(book: AddressBook, record: RenameRecord): Writer {
  const { contactId, before, newName } = record;

  function judge(card: ContactCard): Finding {
    if (sameParts(card.parts, before.parts) || showsAs(card, before.fullName))
      return 'untouched';
    return showsAs(card, newName) || spells(card.parts, newName)
      ? 'saved'
      : 'unconfirmed';
  }
  const inspect = () => book.read(contactId).then(judge);

  return {
    inspect,
    toRecord: () => record,

    async precheck() {
      return showsAs(await book.read(contactId), before.fullName)
        ? null
        : 'changed';
    },

    async write() {
      try {
        await book.writeName(contactId, { givenName: newName });
      } catch (error) {
        if ((await explainError(book, error)) === 'missing') return 'missing';
        throw error;
      }
      const finding = await inspect();
      return finding === 'untouched' ? 'readOnly' : finding;
    },

    async undo() {
      const finding = await inspect();
      if (finding !== 'saved')
        return finding === 'untouched' ? finding : 'changed';
      await book.writeName(contactId, before.parts);
      return (await inspect()) === 'untouched' ? 'restored' : 'refused';
    },
  };
}
