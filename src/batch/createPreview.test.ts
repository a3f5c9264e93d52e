import * as fc from 'fast-check';
import cases from '../../test/cases/batch.json';
import { previewOf, TEMPLATES } from '../../test/previews';
import { arrangeRows } from './domain/arrangeRows';

test.each(cases)('$stored: $why', ({ stored, right, sure, ...options }) => {
  const preview = previewOf([stored], options);
  const allowed = sure ? right : [...right, stored];
  expect(allowed).toContain(preview.applied()[0]);
  preview.take('suggestions');
  expect(allowed).toContain(preview.applied()[0]);
});

test('after the first key of an edit, nothing but its field renders', () => {
  const preview = previewOf(['Ara', 'Bomi (Work)', 'Chan']);
  preview.edit(1, 'Club/Bomi S');
  const { statuses } = preview.store.getState();
  preview.edit(1, 'Club/Bomi Seok');
  expect(preview.store.getState().statuses).toBe(statuses);
  expect(preview.applied()[1]).toBe('Club/Bomi Seok');
});

test('rows that need a look come first, and those in the format last', () => {
  const { rows } = previewOf(['Club/Chan', 'Robotics/Sumi', 'Bomi', '김태형']);
  expect(arrangeRows(rows())).toEqual([
    'look',
    1,
    3,
    'ready',
    2,
    'unchanged',
    0,
  ]);
});

test.each(['suggestions', 'wholeNames'])(
  '%s can be taken back, which spares the choices made in a row',
  (shortcut) => {
    const preview = previewOf(['Robotics/Sumi', 'SNU Jiho', '[동아리] 노은재']);
    preview.decide(0, 'Sumi');
    preview.take(shortcut);
    preview.decide(1, 'Jiho');
    preview.takeBack(shortcut);
    expect(preview.applied()).toEqual([
      'Club/Sumi',
      'Club/Jiho',
      '[동아리] 노은재',
    ]);
  },
);

test('using whole names makes no doubtful cut, and spares what was decided', () => {
  const preview = previewOf(['김태형', 'Robotics/Sumi', '[동아리] 노은재']);
  preview.decide(2, '노은재');
  preview.take('wholeNames');
  expect(preview.applied()).toEqual([
    'Club/김태형',
    'Club/Robotics/Sumi',
    'Club/노은재',
  ]);
});

test('typing a space and deleting it decides nothing', () => {
  const preview = previewOf(['김태형']);
  for (const text of ['Club/김태형 ', 'Club/김태형']) {
    preview.edit(0, text);
    expect(preview.rows()[0].concern).toBe('doubtfulCut');
    expect(preview.applied()).toEqual(['김태형']);
  }
});

test("a later clash withdraws a row's approval", () => {
  const preview = previewOf(['김태형', '[동아리] 김태형']);
  preview.include(0, true);
  expect(preview.applied()[0]).toBe('Club/김태형');
  preview.decide(1, '김태형');
  expect(preview.applied()).toEqual(['김태형', '[동아리] 김태형']);
});

test("an edit that takes another row's name holds back only itself", () => {
  const preview = previewOf(['Ara', 'Bomi']);
  preview.edit(1, 'Club/Ara');
  expect(preview.applied()).toEqual(['Club/Ara', 'Bomi']);
});

test('a name is not free while its contact has it, since that rename may fail', () => {
  const preview = previewOf(['Ara', 'Club/Ara']);
  preview.edit(1, 'Club/Ara Han');
  expect(preview.applied()).toEqual(['Ara', 'Club/Ara Han']);
});

test('trying other targets and coming back leaves hand edits as they were typed', () => {
  const edits = ['Club/Tom Reed (Work)', 'Club/류하은 회장'];
  const preview = previewOf(['Tom Reed', '류하은']);
  edits.forEach((text, at) => preview.edit(at, text));
  ['{name} (Work)', '{name}님', 'Club/{name}'].forEach((to) =>
    preview.retarget(to),
  );
  expect(preview.applied()).toEqual(edits);
});

test('an approved clash does not cover another', () => {
  const preview = previewOf(['Ara', 'Club/Ara', 'Club/Bomi'], { selected: 1 });
  preview.include(0, true);
  expect(preview.applied()[0]).toBe('Club/Ara');
  preview.edit(0, 'Club/Bomi');
  expect(preview.applied()[0]).toBe('Ara');
});

test("a later doubtful cut withdraws a row's approval", () => {
  const preview = previewOf(['김태형']);
  preview.decide(0, '김태형');
  preview.include(0, true);
  preview.decide(0, null);
  expect(preview.applied()).toEqual(['김태형']);
});

test('a new target keeps switches, choices and hand edits', () => {
  const preview = previewOf([
    'Ara',
    'Bomi',
    'Chan',
    'Robotics/Sumi',
    'SNU Jiho',
    'Club/Dain',
  ]);
  preview.include(0, false);
  preview.edit(1, 'Club/Bomi Seok');
  preview.edit(2, 'Captain Chan');
  preview.decide(3, 'Sumi');
  preview.include(4, true);
  preview.retarget('{name} (Work)');
  expect(preview.applied()).toEqual([
    'Ara',
    'Bomi Seok (Work)',
    'Captain Chan',
    'Sumi (Work)',
    'SNU Jiho (Work)',
    'Dain (Work)',
  ]);
  preview.retarget('{name}');
  expect(preview.applied()).toEqual([
    'Ara',
    'Bomi Seok',
    'Captain Chan',
    'Sumi',
    'SNU Jiho',
    'Dain',
  ]);
});

test.each([
  ['ADA#2 Minji', 'Minji', 'Club/Minji', 'Club/Minji'],
  ['ADA#2 Minji', 'ADA#2', 'ADA#2 Minji', 'Club/Minji'],
  ['[Lab] Eun-woo Shin', 'Shin', '[Lab] Eun-woo Shin', '[Lab] Eun-woo Shin'],
  ['김민지/박서준', '박서준', '김민지/박서준', '김민지/박서준'],
  ...[
    ['Emma Walsh (mom of Liam)', 'Liam'],
    ['Dave - Morgan Stanley', 'Morgan Stanley'],
    ['Dave - Morgan Stanley', 'Dave'],
  ].map(([stored, answer]) => [stored, answer, stored, stored]),
  ['김민지/박서준', '박서', '김민지/박서준', '김민지/박서준'],
])(
  '%s, answered with %s, ends as %s, or as %s with suggestions',
  async (stored, answer, unasked, suggested) => {
    const preview = previewOf([stored], { extract: async () => answer });
    await preview.ask();
    expect(preview.applied()).toEqual([unasked]);
    preview.take('suggestions');
    expect(preview.applied()).toEqual([suggested]);
  },
);

test('a late answer does not change a row that was switched on', async () => {
  const preview = previewOf(['ADA#2 Minji'], {
    async extract() {
      preview.include(0, true);
      return 'Minji';
    },
  });
  await preview.ask();
  expect(preview.applied()).toEqual(['Club/ADA#2 Minji']);
});

test('no model is given a plain name, a phone number or text without letters', async () => {
  const extract = jest.fn(async () => null);
  await previewOf(
    [
      'PARK HA-EUN',
      '010-5555-1234',
      '김민지 (010) 5555 1234',
      '택배 ０１０－５５５５－１２３４',
      '#12',
      'ADA#2 Minji',
    ],
    { extract },
  ).ask();
  expect(extract.mock.calls.map(([text]) => text)).toEqual(['ADA#2 Minji']);
});

test('with no row switched on by hand, a batch never gives two different people one name', () => {
  const stored = fc
    .tuple(
      fc.constantFrom('Ara', '김태', '김민지'),
      fc.constantFrom('@', 'Club/@', '@ (Work)', '@형', '[동아리] @', '#@'),
    )
    .map(([name, label]) => label.replace('@', name));
  fc.assert(
    fc.property(
      fc.uniqueArray(stored, { minLength: 1, maxLength: 8 }),
      fc.nat(8),
      fc.subarray(['suggestions', 'wholeNames']),
      fc.constantFrom('{name}', ...TEMPLATES),
      (names, selected, shortcuts, target) => {
        const preview = previewOf(names, { selected });
        shortcuts.forEach(preview.take);
        preview.retarget(target);
        expect(new Set(preview.applied()).size).toBe(names.length);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
