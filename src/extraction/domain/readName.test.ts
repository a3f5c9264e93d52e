import cases from '../../../test/cases/batch.json';
import { formatWithPieces } from './pieces';
import {
  decideName,
  readContactName,
  readTypedName,
  withAnswer,
} from './readName';

const read = (displayName, current = [], former = []) =>
  readContactName({ displayName, hasNameParts: true }, { current, former });
const offered = ({ offers }) => offers.map(({ name }) => name);

test.each(cases)(
  '$why: $stored',
  ({ templates, former, stored, right, sure }) => {
    const { name, concern, suggestion } = read(stored, templates, former);
    const written = concern ? suggestion : name;
    if (sure) expect(concern).toBeNull();
    expect([...right, null]).toContain(
      written && formatWithPieces(templates[0], written, [], () => false),
    );
  },
);

describe('a word of a saved template', () => {
  const templates = [
    'Hikers/{name}',
    'Church/{name}',
    'Grace/{name}',
    '새봄/{name}',
    '[햇살반] {name}',
    '{name} @Morgan Stanley',
    'Kim Lab/{name}',
    'ADA/{name}',
    '{name} 엄마',
    "St. Anne's {name}",
  ];

  test.each([
    ['Hikers-Emma Stone', 'Emma Stone'],
    ['hikers tom reed', 'tom reed'],
    ['Sarah Miller Hikers 2024', 'Sarah Miller'],
    ['Dave, Hikers', 'Dave'],
    ['HikersDave', 'Dave'],
    ['Church-Anna Price', 'Anna Price'],
    ['Dave - Morgan Stanley', 'Dave'],
    ["St Anne's-Tom Reed", 'Tom Reed'],
    ['새봄 민지', '민지'],
    ['햇살반아름', '아름'],
  ])('is suggested off %s', (stored, suggestion) => {
    expect(read(stored, templates)).toMatchObject({
      name: stored,
      concern: 'notPlain',
      suggestion,
    });
  });

  test.each([
    ['Colin Church', 'Colin'],
    ['Church, Colin', 'Colin'],
    ['Anna Price-Church', 'Anna Price'],
    ['Grace Ann Tully', 'Ann Tully'],
  ])('may belong to %s, so the rest is only offered', (stored, rest) => {
    const reading = read(stored, templates);
    expect(reading).toMatchObject({ concern: 'notPlain', suggestion: null });
    expect(offered(reading)).toEqual([rest]);
  });

  test.each([
    'Ann Churchill',
    '김새봄',
    'Minji Kim',
    'Ada Lovelace',
    'Stanley Voss',
    'Grace',
  ])('does not hold back %s', (stored) => {
    expect(read(stored, templates).concern).toBeNull();
  });

  test.each(['박지수(엄마)', '새봄 엄마', "Grace's mom"])(
    'does not turn %s into someone else',
    (stored) => {
      expect(offered(read(stored, templates))).toEqual([]);
    },
  );

  test('counts for a contact after the template is gone, and not for typed text', () => {
    const former = ['Hikers/{name}'];
    expect(read('Hikers Tom Reed', [], former).suggestion).toBe('Tom Reed');
    expect(
      readTypedName('Hikers Tom Reed', { current: [], former }).concern,
    ).toBeNull();
  });
});

test.each([
  ['{name}형', '김태형', '김태'],
  ['{name} Church', 'Colin Church', 'Colin'],
  ['{name} Law', 'Mary Jane Law', 'Mary Jane'],
  ['{name}님', '장모님', '장모'],
])(
  '%s is cut from %s only once the user has chosen %s',
  (template, text, cut) => {
    const typed = readTypedName(text, { current: [template], former: [] });
    expect(read(text, [template])).toEqual(typed);
    expect(typed).toMatchObject({
      name: text,
      concern: 'doubtfulCut',
      suggestion: null,
    });
    expect(offered(typed)).toEqual([cut]);
    expect(decideName(typed, cut)).toEqual({
      name: cut,
      method: 'pattern',
      concern: null,
    });
    expect(decideName(typed, text)).toEqual({
      name: text,
      method: 'none',
      concern: null,
    });
  },
);

test.each([
  ['{name} 대표', '김 대표', '김'],
  ['{name} 대표', '한빛 김 대표', '한빛 김'],
  ['{name}쌤', '김쌤', '김'],
  ['{name}언니', '큰언니', '큰'],
])(
  '%s does not leave the contact %s one syllable unasked, but typed text loses it',
  (template, text, cut) => {
    expect(read(text, [template])).toMatchObject({
      name: text,
      concern: 'doubtfulCut',
      suggestion: null,
    });
    const typed = readTypedName(text, { current: [template], former: [] });
    expect(typed.name).toBe(cut);
  },
);

test('a former label that may be a surname is offered off, and never suggested', () => {
  const reading = read('Anna Reed Voss', [], ['{name} Voss']);
  expect(reading.suggestion).toBeNull();
  expect(offered(reading)).toEqual(['Anna Reed']);
});

describe("a model's answer", () => {
  const answered = (stored, name) =>
    withAnswer(read(stored), { name, method: 'cloud_ai' });

  test('is sure where the suggestion agrees', () => {
    expect(answered('ADA#2 Minji', 'Minji')).toMatchObject({
      name: 'Minji',
      method: 'cloud_ai',
      concern: null,
    });
  });

  test('does not decide between two people', () => {
    const stored = 'Dave - Morgan Stanley';
    expect(offered(read(stored))).toEqual(['Dave', 'Morgan Stanley']);
    expect(answered(stored, 'Morgan Stanley')).toEqual(read(stored));
  });

  test.each([
    [
      'Emma Walsh (mom of Liam)',
      'Liam',
      [{ name: 'Emma Walsh', method: 'none' }],
    ],
    ['박지수(엄마)', '박지수', []],
  ])(
    'for %s is offered as its own, and leaves no suggestion',
    (stored, name, ours) => {
      expect(answered(stored, name)).toMatchObject({
        name: stored,
        concern: 'notPlain',
        suggestion: null,
        offers: [...ours, { name, method: 'cloud_ai' }],
      });
    },
  );
});
