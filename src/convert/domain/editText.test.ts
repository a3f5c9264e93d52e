import * as fc from 'fast-check';
import { chosenNames, convertDraft } from './convertDraft';
import { EMPTY_DRAFT, withoutPick, withPick } from './draft';
import { editText, peekName } from './editText';

const SEEDED = { seed: 17, numRuns: 200 };
const settings = {
  region: 'KR',
  templates: {
    current: ['Club/{name}', '{name} (Work)', '{name}형'],
    former: [],
  },
};
const empty = convertDraft(EMPTY_DRAFT, settings);
const lines = fc
  .array(
    fc.constantFrom(
      ...['Club/', '(Work)', '김태', '형', 'Nora Pike', '23', '010-2345-6701'],
      ...[' ', ',', '1. ', '\t', '\u200b', 'ㅇ'],
    ),
  )
  .map((parts) => parts.join(''));
const keysOf = (text) => [...text].map((_, end) => text.slice(0, end + 1));

test('the name that a key shows is the name that Copy takes', () => {
  fc.assert(
    fc.property(lines, (line) => {
      let before = empty;
      for (const text of keysOf(line)) {
        const shown = peekName(before, text);
        before = editText(before, text);
        if (shown) expect(chosenNames(before)).toEqual([shown]);
      }
    }),
    SEEDED,
  );
});

test('no keys lose a picked contact, or the text that waits behind it', () => {
  const contact = { id: '1', displayName: '김하린', hasNameParts: true };
  fc.assert(
    fc.property(fc.array(lines, { maxLength: 3 }), lines, (waiting, line) => {
      const { draft, text } = editText(empty, waiting.join('\n'));
      const typed = ['김하', '김', '', ...keysOf(line)].reduce(
        (before, keyed) => editText(before, keyed),
        convertDraft(withPick(draft, contact), settings),
      );
      expect(typed.text).toBe(line);
      expect(typed.draft.pick.contact).toBe(contact);
      expect(convertDraft(withoutPick(typed.draft), settings).text).toBe(text);
    }),
    SEEDED,
  );
});
