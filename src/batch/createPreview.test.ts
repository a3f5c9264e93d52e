import * as fc from 'fast-check';
import { createNameAssistant } from '@/extraction/domain/createNameAssistant';
import cases from '../../test/cases/batch.json';
import { createPreview } from './createPreview';
import { contactSource } from './domain/contactSource';
import { isIncluded } from './domain/inclusion';

const TEMPLATES = ['Club/{name}', '{name} (Work)', '{name}형'];

function previewOf(
  names,
  { selected = names.length, templates = TEMPLATES, former = [] } = {},
) {
  const contacts = names.map((displayName, index) => ({
    id: `${index}`,
    displayName,
    hasNameParts: true,
  }));
  const preview = createPreview({
    contacts,
    sources: contacts
      .slice(0, selected)
      .map((contact) =>
        contactSource(contact, { current: templates, former }, true),
      ),
    template: templates[0],
  });
  const rows = () => preview.store.getState().rows;
  return {
    ...preview,
    rows,
    /** The address book as Apply would leave it. */
    applied: () =>
      names.map((name, index) =>
        rows()[index] && isIncluded(rows()[index])
          ? rows()[index].newName
          : name,
      ),
    ask: (extract) =>
      preview.fillInAnswers(
        createNameAssistant('device', { extract }, null),
        new AbortController().signal,
      ),
  };
}

test.each(cases)('$stored: $why', ({ stored, right, sure, ...options }) => {
  const preview = previewOf([stored], options);
  const allowed = sure ? right : [...right, stored];
  expect(allowed).toContain(preview.applied()[0]);
  preview.takeAllOffers();
  expect(allowed).toContain(preview.applied()[0]);
});

test('an edit changes only its own row, so no other renders', () => {
  const preview = previewOf(['Ara', 'Bomi', 'Chan']);
  const before = preview.rows();
  preview.edit(1, 'Club/Bomi Seok');
  expect(preview.rows().map((row, index) => row === before[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('rows that need a look come first, and stay there once decided', () => {
  const preview = previewOf(['Ara', 'Robotics/Sumi', 'Bomi', '김태형']);
  preview.takeAllOffers();
  expect(preview.store.getState().items).toEqual(['look', 1, 3, 'rest', 0, 2]);
  expect(preview.store.getState().tally.toLookAt).toBe(1);
});

test('keeping every text makes no doubtful cut, and spares what was decided', () => {
  const preview = previewOf(['김태형', 'Robotics/Sumi', '[동아리] 노은재']);
  preview.decide(2, 'offer');
  preview.keepAllTexts();
  expect(preview.applied()).toEqual([
    'Club/김태형',
    'Club/Robotics/Sumi',
    'Club/노은재',
  ]);
});

test('titles are kept whether that is asked for before or after the suggestions', () => {
  const preview = previewOf([
    '(전)한빛전자 곽은서 대리',
    '양준오 대리',
    '[동아리] 노은재',
  ]);
  preview.decide(0, 'offer');
  preview.keepTitles(true);
  preview.takeAllOffers();
  expect(preview.applied()).toEqual([
    'Club/곽은서 대리',
    'Club/양준오 대리',
    'Club/노은재',
  ]);
});

test('a kept title does not double the label', () => {
  const preview = previewOf(['김민지 선생님 (수학)'], {
    templates: ['{name}님'],
  });
  preview.keepTitles(true);
  preview.takeAllOffers();
  expect(preview.applied()).toEqual(['김민지 선생님']);
});

test("a row keeps its other group's label, and never this one twice", () => {
  const preview = previewOf(['Ara (Work)', 'Club/Bomi (Work)']);
  [0, 1].forEach((index) => preview.keepOtherLabel(index, true));
  expect(preview.applied()).toEqual(['Club/Ara (Work)', 'Club/Bomi (Work)']);
});

test('typing a space and deleting it decides nothing', () => {
  const preview = previewOf(['김태형']);
  for (const text of ['Club/김태 ', 'Club/김태']) {
    preview.edit(0, text);
    expect(preview.rows()[0].concern).toBe('doubtfulCut');
    expect(preview.applied()).toEqual(['김태형']);
  }
});

test("a later clash withdraws a row's approval", () => {
  const preview = previewOf(['김태형', 'Ara']);
  preview.include(0, true);
  expect(preview.applied()).toEqual(['Club/김태', 'Club/Ara']);
  preview.edit(1, 'Club/김태');
  expect(preview.applied()).toEqual(['김태형', 'Ara']);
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
  preview.decide(0, 'whole');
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
  preview.decide(3, 'offer');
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
  ['[Lab] Eun-woo Shin', 'Shin', '[Lab] Eun-woo Shin', 'Club/Eun-woo Shin'],
  ['김민지/박서준', '박서준', '김민지/박서준', 'Club/박서준'],
  ['김민지/박서준', '박서', '김민지/박서준', '김민지/박서준'],
])(
  '%s, answered with %s, ends as %s, or as %s with suggestions',
  async (stored, answer, unasked, suggested) => {
    const preview = previewOf([stored]);
    await preview.ask(async () => answer);
    expect(preview.applied()).toEqual([unasked]);
    preview.takeAllOffers();
    expect(preview.applied()).toEqual([suggested]);
  },
);

test('a late answer does not change a row that was switched on', async () => {
  const preview = previewOf(['ADA#2 Minji']);
  await preview.ask(async () => {
    preview.include(0, true);
    return 'Minji';
  });
  expect(preview.applied()).toEqual(['Club/ADA#2 Minji']);
});

test('no model is given a plain name, a phone number or text without letters', async () => {
  const extract = jest.fn(async () => null);
  await previewOf([
    'PARK HA-EUN',
    '010-5555-1234',
    '김민지 (010) 5555 1234',
    '택배 ０１０－５５５５－１２３４',
    '#12',
    'ADA#2 Minji',
  ]).ask(extract);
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
      fc.subarray(['takeAllOffers', 'keepAllTexts']),
      fc.constantFrom('{name}', ...TEMPLATES),
      (names, selected, shortcuts, target) => {
        const preview = previewOf(names, { selected });
        shortcuts.forEach((shortcut) => preview[shortcut]());
        preview.retarget(target);
        expect(new Set(preview.applied()).size).toBe(names.length);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
