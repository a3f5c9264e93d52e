import { previewOf } from '../../test/previews';
import { requestsOf } from './domain/batchResult';
import { needsLook } from './domain/inclusion';

const NUMBER = '010-2345-6701';
const OTHER = '010-2345-6702';

const nameOf = (way) => (way === 'new' ? 'add' : `rename ${way.contact.id}`);

/** What each row does unasked and, after a question mark, what it offers. */
const describeRows = ({ rows }) =>
  rows().map((row) => {
    const idle = needsLook(row) ? 'look' : row.blocker;
    const offers = row.match.offered.map(nameOf).join(', ');
    return (
      (row.isIncluded ? nameOf(row.match.way) : idle) +
      (offers && `? ${offers}`)
    );
  });

const choose = (preview, index, name) =>
  preview.chooseWay(
    index,
    preview.rows()[index].match.offered.find((way) => nameOf(way) === name),
  );

test.each([
  [['김민지', NUMBER], [['박서준', OTHER]], 'add'],
  [['김민지', NUMBER], [['김민지', OTHER, '+82 10 2345 6701']], 'rename 0'],
  [['김민지', '+821023456701'], [['김민지 (Work)', '01023456701']], 'rename 0'],
  [['김민지', NUMBER], [['민지', NUMBER]], 'rename 0'],
  [['김민지', NUMBER], [['민지 김', NUMBER]], 'rename 0'],
  [['김민지', NUMBER], [[NUMBER, NUMBER]], 'rename 0'],
  [['Nora Pike', NUMBER], [['Nora', NUMBER]], 'rename 0'],
  [['Min-ji Kim', NUMBER], [['KIM Minji', NUMBER]], 'rename 0'],
  [['Hana Seo', NUMBER], [['Dr. Hana Seo', NUMBER]], 'rename 0'],
  [['Dr. Hana Seo', NUMBER], [['Hana Seo', NUMBER]], 'rename 0'],
  [['Soren Holm', NUMBER], [['Søren Holm', NUMBER]], 'rename 0'],

  [['김민지', NUMBER], [['Club/김민지', NUMBER]], 'unchanged'],
  [['김민지', NUMBER], [['Club/23 김민지', NUMBER]], 'unchanged? add'],
  [['정예린', NUMBER], [['Club/정예린(모)', NUMBER]], 'unchanged? add'],
  [['김민지', NUMBER], [['Club/박서준', NUMBER]], 'unchanged? add, rename 0'],
  [['김민지', NUMBER], [['Club/김민지', OTHER]], 'unchanged? add'],

  [['김민지', NUMBER], [['컴공 23 김민지', NUMBER]], 'look? add, rename 0'],
  [['정예린', NUMBER], [['정예린(모)', NUMBER]], 'look? add, rename 0'],
  [['Max Dunn', NUMBER], [['Max babysitter', NUMBER]], 'look? add, rename 0'],
  [['김민지', NUMBER], [['김민수', NUMBER]], 'look? add, rename 0'],
  [['Nora Pike', NUMBER], [['Owen Pike', NUMBER]], 'look? add, rename 0'],
  [['Nora Pike', NUMBER], [['Pike', NUMBER]], 'look? add, rename 0'],
  [['Kim Jisoo', NUMBER], [['Kim', NUMBER]], 'look? add, rename 0'],
  [['Nora', NUMBER], [['Nora Pike', NUMBER]], 'look? add, rename 0'],
  [
    ['김민지', NUMBER],
    [
      ['엄마', NUMBER],
      ['김민지', NUMBER],
    ],
    'look? add, rename 0, rename 1',
  ],
  [['김민지', NUMBER], [['#김민지', NUMBER]], 'look? add, rename 0'],

  [['Dana Roth', NUMBER], [['Dana Roth', OTHER]], 'look? add, rename 0'],
  [['Dana Roth', NUMBER], [['Roth, Dana']], 'look? add, rename 0'],
  [['김민지', NUMBER], [['민지 김']], 'look? add, rename 0'],
  [['Søren Holm', NUMBER], [['Dr. Soren Holm (Work)']], 'look? add, rename 0'],
  [['경영22 박서준 선배', NUMBER], [], 'look'],

  [['김민지', '010-123-567'], [], 'look'],
  [['김민지'], [['[동아리] 김민지', NUMBER]], 'look? rename 0'],
  [['김민지'], [['김민지'], ['[동아리] 김민지']], 'look? rename 0, rename 1'],
  [['김민지'], [['김민지 엄마'], ['민지']], 'look'],
])('%j against %j: %s', (person, book, expected) => {
  expect(describeRows(previewOf(book, { listed: [person] }))).toEqual([
    expected,
  ]);
});

test('"Add as new" leaves the contact alone, and tells the writer that the number is shared', () => {
  const preview = previewOf([['정예린(모)', NUMBER]], {
    listed: [
      ['정예린', NUMBER],
      ['박서준', OTHER],
    ],
  });
  choose(preview, 0, 'add');
  expect(preview.applied()).toEqual([
    '정예린(모)',
    'Club/정예린',
    'Club/박서준',
  ]);
  expect(requestsOf(preview.includedRows())).toMatchObject([
    { sharesNumber: true },
    { sharesNumber: false },
  ]);
});

test('a second person of one name is added in one tap, and stays new in another category', () => {
  const preview = previewOf([['Club/김민지', OTHER]], {
    listed: [['김민지', NUMBER]],
  });
  choose(preview, 0, 'add');
  expect(preview.applied()).toEqual(['Club/김민지', 'Club/김민지']);
  preview.retarget('{name} (Work)');
  expect(preview.applied()).toEqual(['Club/김민지', '김민지 (Work)']);
});

test.each([[undefined], ['010-123-567']])(
  'nobody is added with the number %s until a whole one is typed',
  (number) => {
    const preview = previewOf([['엄마', OTHER]], {
      listed: [['김민지', number]],
    });
    preview.include(0, true);
    preview.chooseWay(0, 'new');
    expect(preview.applied()).toEqual(['엄마']);
    preview.typeNumber(0, OTHER);
    expect(describeRows(preview)).toEqual(['look? add, rename 0']);
    preview.typeNumber(0, '01023456701');
    expect(preview.bookAfter()[1]).toEqual(['Club/김민지', NUMBER]);
    preview.typeNumber(0, '010234567');
    expect(preview.applied()).toEqual(['엄마']);
  },
);

test('two lines never rename one contact, nor add one number or name unasked', () => {
  const listed = [['박서준', NUMBER], ['김민지', NUMBER], ['김민지']];
  expect(describeRows(previewOf([['김민지', NUMBER]], { listed }))).toEqual([
    'look? add',
    'rename 0',
    'look',
  ]);
  expect(describeRows(previewOf([], { listed }))).toEqual([
    'add',
    'look? add',
    'look',
  ]);
  expect(
    describeRows(
      previewOf([], {
        listed: [
          ['김민지', NUMBER],
          ['김민지', OTHER],
        ],
      }),
    ),
  ).toEqual(['look', 'look']);

  const twice = previewOf(['김민지'], { listed: [['김민지'], ['김민지']] });
  twice.take('nameMatches');
  expect(describeRows(twice)).toEqual(['rename 0? rename 0', 'look']);
});

test('a typed number takes nothing from the row that was pasted with it', () => {
  const preview = previewOf([], { listed: [['김민지'], ['박서준', NUMBER]] });
  preview.typeNumber(0, NUMBER);
  expect(describeRows(preview)).toEqual(['look? add', 'add']);
});

test('one tap renames every single match by name, approves no other risk, and can be taken back', () => {
  const book = ['김민지', '#권오성', '박서준', '[동아리] 박서준'];
  const preview = previewOf(book, {
    listed: [['김민지'], ['권오성'], ['박서준']],
  });
  preview.take('nameMatches');
  expect(preview.applied()).toEqual(['Club/김민지', ...book.slice(1)]);
  preview.takeBack('nameMatches');
  expect(preview.applied()).toEqual(book);
});

test('pasting a list again keeps hand-typed years, unless their pill is tapped', () => {
  const preview = previewOf(
    [
      ['컴공 23 김민지', NUMBER],
      ['컴공 24 박서준', OTHER],
    ],
    {
      listed: [
        ['김민지', NUMBER],
        ['박서준', OTHER],
      ],
      templates: ['컴공 {name}'],
    },
  );
  ['suggestions', 'nameMatches'].forEach(preview.take);
  expect(preview.applied()).toEqual(['컴공 23 김민지', '컴공 24 박서준']);
  preview.tapPill('23');
  expect(preview.applied()).toEqual(['컴공 김민지', '컴공 24 박서준']);
});

test("a column's text needs no look, is never doubled, and reaches one in the format by a tap on its row", () => {
  const year = { before: '23' };
  const preview = previewOf(
    [
      ['23 김민지', NUMBER],
      ['컴공 박서준', OTHER],
    ],
    {
      listed: [
        ['김민지', NUMBER, year],
        ['박서준', OTHER, year],
        ['이하린', '010-2345-6703', { ...year, after: '보컬' }],
      ],
      templates: ['컴공 {name}'],
    },
  );
  expect(preview.applied()).toEqual([
    '컴공 23 김민지',
    '컴공 박서준',
    '컴공 23 이하린 보컬',
  ]);
  choose(preview, 1, 'rename 1');
  expect(preview.applied()[1]).toBe('컴공 23 박서준');
});

test("the pieces of a contact's name and of a listed one can both be kept, each once", () => {
  const preview = previewOf(
    [['민지 (Work)', NUMBER], ['박서준 선배', OTHER], ['Dr. Hana Seo']],
    {
      listed: [['김민지', NUMBER], ['경영22 박서준 선배', OTHER], ['Hana Seo']],
    },
  );
  choose(preview, 1, 'rename 1');
  ['suggestions', 'nameMatches'].forEach(preview.take);
  expect(preview.applied()).toEqual([
    'Club/김민지',
    'Club/박서준',
    'Club/Hana Seo',
  ]);
  ['(Work)', 'Titles'].forEach(preview.tapPill);
  expect(preview.applied()).toEqual([
    'Club/김민지 (Work)',
    'Club/박서준 선배',
    'Club/Dr. Hana Seo',
  ]);
});

test('no shortcut renames a contact that may be someone else', () => {
  const book = [['Dave - Morgan Stanley'], ['Club/박서준', NUMBER]];
  const preview = previewOf(book, {
    listed: [['Morgan Stanley'], ['김민지', NUMBER]],
  });
  preview.take('nameMatches');
  expect(describeRows(preview)).toEqual([
    'look? rename 0',
    'unchanged? add, rename 1',
  ]);
});

test.each([
  ['Dave 대리', 'Dave 대리님', 'unchanged'],
  ['Ivy - Morgan Stanley', 'Dave - Morgan Stanley님', 'look? rename 0'],
])('with no number, %s against %s is %s', (text, stored, expected) => {
  const preview = previewOf([stored], {
    listed: [[text]],
    templates: ['{name}님'],
  });
  expect(describeRows(preview)).toEqual([expected]);
});

test('a new category does not turn "Add as new" into a rename', () => {
  const preview = previewOf([['Club/민지', NUMBER]], {
    listed: [['김민지', NUMBER]],
  });
  choose(preview, 0, 'add');
  preview.retarget('{name} (Work)');
  expect(preview.applied()).toEqual(['Club/민지', '김민지 (Work)']);
});

test('a switch that chooses a contact does not approve a risk that was not yet shown', () => {
  const preview = previewOf(['#권오성'], { listed: [['권오성']] });
  preview.include(0, true);
  expect(preview.applied()).toEqual(['#권오성']);
  preview.include(0, true);
  expect(preview.applied()).toEqual(['Club/권오성']);
});

test('a switch does not choose between contacts of one name', () => {
  const book = [
    ['최유나', NUMBER],
    ['최유나', OTHER],
  ];
  const preview = previewOf(book, { listed: [['최유나']] });
  preview.include(0, true);
  expect(preview.bookAfter()).toEqual(book);
});

test.each([
  ['Club/정예린', OTHER],
  ['Club/정예린(모)', NUMBER],
])('editing a new member does not rename %s', (...contact) => {
  const preview = previewOf([contact], { listed: [['정예린', NUMBER]] });
  preview.edit(0, 'Club/정예린B');
  expect(preview.bookAfter()).toEqual([contact]);
  preview.include(0, true);
  expect(preview.bookAfter()).toEqual([contact, ['Club/정예린B', NUMBER]]);
});
