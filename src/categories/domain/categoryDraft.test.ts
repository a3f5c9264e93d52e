import * as fc from 'fast-check';
import { categoryPalette } from '@/design-system/theme';
import { cleanText } from '@/lib/domain/cleanText';
import { editor as en } from '@/strings/en/editor';
import { editor as ko } from '@/strings/ko/editor';
import { findDraftProblems, nextColorIndex, textsOf } from './categoryDraft';
import { formatName } from './formatName';
import { hasPlaceholder } from './template';

test.each([
  ['U10 Soccer', 'U10 Soccer/{name}'],
  [' 컴공\u200b  27\n', '컴공 27/{name}'],
  ['$& Co', '$& Co/{name}'],
  ['Team/', 'Team/{name}'],
  ['_Team - ', 'Team/{name}'],
  ['(Team)', 'Team/{name}'],
  ['(주)한빛 (서울)', '(주)한빛 (서울)/{name}'],
  ['A/V C++', 'A/V C++/{name}'],
  [' ', ''],
  ['Band-{name}', 'Band-{name}'],
  ['{이름} 선배', '{이름} 선배'],
])('the name %j gives the template %j', (name, template) => {
  expect(textsOf({ name, template: en.shapes[0] })).toEqual({ name, template });
});

test('in every shape, a valid name gives a valid template with that label', () => {
  const wordsOf = (text) => cleanText(text).replace(/[\p{P}|｜ ]/gu, '');
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom('{', '}', 'name', '이름', '$&', ' ', '\n'),
  );
  fc.assert(
    fc.property(
      fc.string({ unit: piece, maxLength: 15, size: 'max' }),
      fc.constantFrom(...en.shapes, ...ko.shapes),
      (name, template) => {
        const draft = { ...textsOf({ name, template }), colorIndex: 0 };
        const problems = findDraftProblems(draft, []);
        fc.pre(!problems.name && !hasPlaceholder(name));
        expect(problems.template).toBeNull();
        expect(wordsOf(formatName(draft.template, 'Ara'))).toContain(
          wordsOf(name),
        );
      },
    ),
    { seed: 12, numRuns: 500 },
  );
});

test('the first five categories get colors far apart, and twelve get one each', () => {
  const made = [];
  while (made.length < 12) made.push({ colorIndex: nextColorIndex(made) });
  const colors = made.map(
    ({ colorIndex }) => categoryPalette[colorIndex].strong,
  );
  expect(new Set(colors).size).toBe(12);

  const channels = colors
    .slice(0, 5)
    .map((hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16)));
  channels.slice(1).forEach((color, before) => {
    const distance = Math.hypot(
      ...color.map((value, i) => value - channels[before][i]),
    );
    expect(distance).toBeGreaterThan(90);
  });
});
