// Preview's rows without a screen. A contact is its name and numbers, and so is a listed person.
import { createPreview } from '@/batch/createPreview';
import { gatherPills } from '@/batch/domain/pills';
import { createNameAssistant } from '@/extraction/domain/createNameAssistant';
import { readTypedName } from '@/extraction/domain/readName';
import { readPhoneNumber } from '@/lib/domain/phoneNumber';

export const TEMPLATES = ['Club/{name}', '{name} (Work)', '{name}형'];

/** Of the first `selected` contacts or, given `listed`, of that list. */
export function previewOf(
  book,
  {
    selected = book.length,
    listed,
    templates: current = TEMPLATES,
    former = [],
    target = current[0],
    unlabeled,
    extract,
  } = {},
) {
  const templates = { current, former };
  const contacts = book.map((entry, index) => {
    const [displayName, ...phones] = [entry].flat();
    const hasNameParts = displayName !== phones[0];
    return { id: `${index}`, displayName, hasNameParts, phones };
  });
  const people = listed?.map(([text, phone, columns]) => ({
    reading: readTypedName(text, templates),
    decision: null,
    phone: readPhoneNumber(phone ?? '', 'KR'),
    ...columns,
  }));
  const preview = createPreview(
    people
      ? { contacts, people }
      : { contacts, selected: contacts.slice(0, selected) },
    {
      template: target,
      templates,
      unlabeled,
      region: 'KR',
      assistant:
        extract && createNameAssistant(async () => 'device', { extract }, null),
    },
  );
  const rows = () => preview.store.getState().rows;
  const textOf = ({ kind, text }) => (kind === 'title' ? 'Titles' : text);

  /** The address book as Apply would leave it. */
  const bookAfter = () => [
    ...contacts.map((contact) => [
      preview.includedRows().find((row) => row.contact === contact)?.newName ??
        contact.displayName,
      ...contact.phones,
    ]),
    ...preview
      .includedRows()
      .filter(({ contact }) => !contact)
      .map(({ newName, phone }) => [newName, phone.text]),
  ];

  return {
    ...preview,
    rows,
    bookAfter,
    applied: () => bookAfter().map(([name]) => name),
    ask: () => preview.fillInAnswers(new AbortController().signal),
    pills: () =>
      gatherPills(rows()).map(
        (pill) =>
          `${textOf(pill)} ${pill.count} ${pill.isKept ? 'kept' : 'off'}`,
      ),
    tapPill(text) {
      const pill = gatherPills(rows()).find((one) => textOf(one) === text);
      preview.keepInAll(pill.key, !pill.isKept);
    },
  };
}
