import * as fc from 'fast-check';
import { formatName } from '@/categories/domain/formatName';
import { createContactSearch } from '@/contacts/domain/createContactSearch';
import extractCases from '../../../test/cases/extract.json';
import formatCases from '../../../test/cases/format.json';
import searchCases from '../../../test/cases/search.json';
import { extractName } from './extractName';
import { suggestName } from './suggestName';

test.each(formatCases)('format: $why', ({ template, input, result }) => {
  expect(formatName(template, input)).toBe(result);
});

test.each(extractCases)(
  'extract: $why',
  ({ text, templates, source, name, doubtful }) => {
    expect(extractName(text, templates, source)).toMatchObject({
      name,
      doubtful,
    });
  },
);

test.each(searchCases)('search: $query in $name', ({ query, name, found }) => {
  expect(
    createContactSearch([{ id: '1', displayName: name }])(query),
  ).toHaveLength(found ? 1 : 0);
});

test.each([
  ['컴공 23 김민지', '김민지'],
  ['양준오 대리', '양준오'],
  ['[Lab] Eun-woo Shin', 'Eun-woo Shin'],
  ['ADA#2 Minji', 'Minji'],
  ...['Min-ji Kim', '남궁민수', '박재형', 'John Smith III'].map((plain) => [
    plain,
    null,
  ]),
])('suggests for %s: %s', (stored, name) => {
  expect(suggestName(stored)).toBe(name);
});

test('extraction gives back a formatted name, so converting twice equals converting once', () => {
  const templates = [
    'Club/{name}',
    '{name} (Work)',
    '[동아리] {name}',
    '컴공 23 {name}',
    '*{name}*',
  ];
  const names = fc.stringMatching(/^[A-Za-z가-힣]{1,8}( [A-Za-z가-힣]{1,8})?$/);
  fc.assert(
    fc.property(fc.constantFrom(...templates), names, (template, name) => {
      const once = formatName(template, name);
      const extracted = extractName(once, templates, 'typed').name;
      expect(extracted).toBe(name);
      expect(formatName(template, extracted)).toBe(once);
    }),
    { seed: 1 },
  );
});
