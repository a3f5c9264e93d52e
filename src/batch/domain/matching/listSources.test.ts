import { readTypedName } from '@/extraction/domain/reading/readName';
import { readPhoneNumber } from '@/lib/domain/phoneNumber';
import { createPreview } from '../../createPreview';
import { isIncluded, risksOf } from '../inclusion';
import { listSources } from './listSources';

const templates = { current: ['Club/{name}', '{name} (Work)'], former: [] };
const NUMBER = '010-2345-6701';
const OTHER = '010-2345-6702';

/** Both are lists of a name and its numbers. */
function previewOf(listed, book) {
  const contacts = book.map(([displayName, ...phones], index) => ({
    id: `${index}`,
    displayName,
    hasNameParts: displayName !== phones[0],
    phones,
  }));
  const people = listed.map(([text, phone = '']) => ({
    reading: readTypedName(text, templates),
    decision: null,
    phone: readPhoneNumber(phone, 'KR'),
  }));
  return createPreview({
    contacts,
    sources: listSources(people, { contacts, templates, region: 'KR' }),
    template: 'Club/{name}',
  });
}

const describeRows = ({ store }) =>
  store.getState().rows.map((row) => {
    const action = row.contact ? `rename ${row.contact.id}` : 'add';
    return (
      row.blocker ?? (isIncluded(row) ? action : `${action}? ${risksOf(row)}`)
    );
  });

test.each([
  [['김민지', NUMBER], [['박서준', OTHER]], 'add'],
  [['김민지', NUMBER], [['김민지', OTHER, '+82 10 2345 6701']], 'rename 0'],
  [
    ['김민지', '+821023456701'],
    [['컴공 23 김민지', '01023456701']],
    'rename 0',
  ],
  [['김민지', NUMBER], [['민지', NUMBER]], 'rename 0'],
  [['김민지', NUMBER], [['민지 김', NUMBER]], 'rename 0'],
  [['김민지', NUMBER], [[NUMBER, NUMBER]], 'rename 0'],
  [['Min-ji Kim', NUMBER], [['KIM Minji', NUMBER]], 'rename 0'],
  [['김민지', NUMBER], [['Club/김민지', NUMBER]], 'unchanged'],
  [['김민지', NUMBER], [['김민수', NUMBER]], 'rename 0? someoneElse'],
  [['김민지', NUMBER], [['김민지 엄마', NUMBER]], 'rename 0? someoneElse'],
  [['Nora Pike', NUMBER], [['Owen Pike', NUMBER]], 'rename 0? someoneElse'],
  [['Nora', NUMBER], [['Nora Pike', NUMBER]], 'rename 0? someoneElse'],
  [['김민지', NUMBER], [['#김민지', NUMBER]], 'rename 0? hidden'],
  [
    ['김민지', NUMBER],
    [
      ['엄마', NUMBER],
      ['김민지', NUMBER],
    ],
    'rename 1? sharedNumber',
  ],
  [
    ['김민지', NUMBER],
    [
      ['엄마', NUMBER],
      ['아빠', NUMBER],
    ],
    'add? sharedNumber',
  ],
  [['김민지', '010-123-567'], [], 'add? incompleteNumber'],
  [['김민지', NUMBER], [['Club/김민지', OTHER]], 'add? clash'],
  [['경영22 박서준 선배', NUMBER], [], 'add? notPlain'],
  [['김민지'], [['[동아리] 김민지', NUMBER]], 'rename 0? nameOnly'],
  [['김민지'], [['김민지'], ['[동아리] 김민지']], 'severalMatches'],
  [['김민지'], [['김민지 엄마'], ['민지']], 'noMatch'],
])('%j against %j: %s', (person, book, expected) => {
  expect(describeRows(previewOf([person], book))).toEqual([expected]);
});

test('two lines never rename one contact, nor add one number or name unasked', () => {
  const sharing = [['박서준', NUMBER], ['김민지', NUMBER], ['김민지']];
  expect(describeRows(previewOf(sharing, [['김민지', NUMBER]]))).toEqual([
    'add? repeatedNumber',
    'rename 0',
    'matchTaken',
  ]);
  expect(describeRows(previewOf(sharing, []))).toEqual([
    'add',
    'add? repeatedNumber',
    'noMatch',
  ]);
  expect(
    describeRows(
      previewOf(
        [
          ['김민지', NUMBER],
          ['김민지', OTHER],
        ],
        [],
      ),
    ),
  ).toEqual(['add? clash', 'add? clash']);
});

test('one tap approves every match by name, and no other risk', () => {
  const preview = previewOf(
    [['김민지'], ['권오성']],
    [['김민지'], ['#권오성']],
  );
  preview.approveNameMatches();
  expect(describeRows(preview)).toEqual([
    'rename 0',
    'rename 1? nameOnly,hidden',
  ]);
});

test("a contact found by its number can keep its other group's label", () => {
  const preview = previewOf([['김민지', NUMBER]], [['민지 (Work)', NUMBER]]);
  preview.keepOtherLabel(0, true);
  expect(preview.store.getState().rows[0].newName).toBe('Club/김민지 (Work)');
});
