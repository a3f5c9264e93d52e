import { assemble, disassemble } from 'es-hangul';
import * as fc from 'fast-check';
import cases from '../../../test/cases/search.json';
import { createContactSearch } from './createContactSearch';

const finds = (query, displayName) =>
  createContactSearch([{ id: '1', displayName }])(query).length === 1;

test.each(cases)('$query in $name: $found', ({ query, name, found }) => {
  expect(finds(query, name)).toBe(found);
});

test.each([
  ['min-ji', 'Minji Kim'],
  ['minji', 'Kim Min Ji'],
  ['kjaer', 'Søren Kjær'],
  ['soren', 'Søren Kjær'],
  ['weiß', 'Jan Weiss'],
  ['lukasz', 'Łukasz Nowak'],
  ['ΚΩΣ', 'Κώστας'],
  ['ㅂㅉ', '박지진'],
  ['ㄲ', '김꽃님'],
  ['밖', '박경수'],
  ['23기', '23기 김민지'],
  ['컴공23', '컴공 23 김민지'],
  ['23-김민', '컴공23김민지'],
  ['0102345', '010-2345-6701'],
])('%s finds %s', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test('a doubled initial needs both syllables', () => {
  expect(finds('ㄲㅇ', '김은지')).toBe(false);
});

test.each([
  ['23기', '23-김민지'],
  ['2b', 'Room 2 Ben'],
])('%s does not find %s, since a number does not run on', (query, name) => {
  expect(finds(query, name)).toBe(false);
});

test('a name stays found at every key on the way to typing it', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(
      fc.string({ unit: syllable, minLength: 1, maxLength: 4 }),
      (name) => {
        const keys = [...disassemble(name)];
        const typed = keys.map((_, index) =>
          assemble(keys.slice(0, index + 1)),
        );
        expect(typed.filter((query) => !finds(query, name))).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('any text finds itself, so none of it is read as a pattern', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(finds(text, `x${text}`)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
