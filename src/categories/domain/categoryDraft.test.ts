import * as fc from 'fast-check';
import { cleanText } from '@/lib/domain/cleanText';
import { editor as en } from '@/strings/en/editor';
import { editor as ko } from '@/strings/ko/editor';
import { findDraftProblems, textsOf } from './categoryDraft';
import { formatName } from './formatName';
import { hasPlaceholder } from './template';

test.each([
  ['U10 Soccer', 'U10 Soccer/{name}'],
  [' 컴공\u200b  27\n', '컴공 27/{name}'],
  ['$& Co', '$& Co/{name}'],
  [' ', ''],
  ['Band-{name}', 'Band-{name}'],
  ['{이름} 선배', '{이름} 선배'],
])('the name %j gives the template %j', (name, template) => {
  expect(textsOf({ name, template: en.shapes[0] })).toEqual({ name, template });
});

test('in every shape, a valid name gives a valid template with that label', () => {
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
        expect(formatName(draft.template, 'Ara')).toContain(cleanText(name));
      },
    ),
    { seed: 12, numRuns: 500 },
  );
});
