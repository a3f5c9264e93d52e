import * as fc from 'fast-check';
import Papa from 'papaparse';
import { formatName } from '@/categories/domain/formatName';
import { extractName } from '@/extraction/domain/extractName';
import { cleanText } from '@/lib/domain/cleanText';
import formats from '../../../../test/cases/format.json';
import moreLists from '../../../../test/cases/lists-more.json';
import lists from '../../../../test/cases/lists.json';
import { MAX_LIST_LENGTH, MAX_LIST_PEOPLE, readList } from './readList';

const read = (text, region = 'KR', templates = []) =>
  readList(text, { region, templates });
const digitsOf = (phone) => phone?.shown.replace(/\D/g, '') ?? null;
const pairsOf = ({ people }) =>
  people.map(({ text, phone }) => [text, digitsOf(phone)]);

test.each(lists)('$why', ({ text, region, templates = [], people }) => {
  expect(
    pairsOf(read(text, region, templates)).map(([labelled, number]) => [
      extractName(labelled, templates, 'typed').name,
      number,
    ]),
  ).toEqual(people);
});

test.each(moreLists)('$why', ({ why, text, region, templates, ...wanted }) => {
  const list = read(text, region, templates);
  expect({
    people: pairsOf(list),
    leftOutLines: list.leftOut.lines,
    leftOutColumns: list.leftOut.columns.map(({ heading }) => heading),
    clutter: list.clutter,
  }).toMatchObject(wanted);
});

describe('one typed name', () => {
  test.each(formats)('$why', ({ template, input, result }) => {
    expect(
      read(input).people.map(({ text }) => formatName(template, text)),
    ).toEqual(result ? [result] : []);
  });

  test.each([
    '김민ㅈ',
    '010-2345-6701',
    '1.',
    '-',
    '"',
    'Pike, Nora',
    'Owen Marsh, Jr.',
    'Robotics/Sumi',
    'Lena Voss, Intel Corporation',
    '50 Cent',
    'J. Nora Pike',
    '문지호/전기전자/22',
    '댄스팀: 유가은',
    '20231457 한도윤',
    '3학년 2반 권나윤',
    '★강민찬',
    'Dwayne "Rock" Stone',
    '[신입 명단]',
  ])('%s stays as it is after every key', (name) => {
    for (let length = 1; length <= name.length; length += 1) {
      const typed = name.slice(0, length);
      // Half of a company's name may read as a second person.
      if (/, Intel .+/.test(typed) && typed !== name) continue;
      expect(read(typed)).toEqual({
        people: [{ text: typed.trim(), phone: null }],
        leftOut: { lines: [], columns: [] },
        clutter: [],
        problem: null,
      });
    }
  });

  test('is one person at any length', () => {
    expect(pairsOf(read('a'.repeat(2000)))).toEqual([['a'.repeat(2000), null]]);
  });
});

describe('limits', () => {
  test.each(['\n', ', ', '\t'])('people between %j', (separator) => {
    const names = (count) => Array(count).fill('김민지').join(separator);
    expect(read(names(MAX_LIST_PEOPLE)).people).toHaveLength(MAX_LIST_PEOPLE);
    for (const count of [MAX_LIST_PEOPLE + 1, 5000])
      expect(read(names(count))).toMatchObject({
        people: [],
        problem: 'tooManyPeople',
      });
  });

  test('length', () => {
    expect(read('a'.repeat(MAX_LIST_LENGTH)).problem).toBeNull();
    expect(read('a\n'.repeat(MAX_LIST_LENGTH))).toMatchObject({
      people: [],
      problem: 'listTooLong',
    });
  });
});

describe('properties', () => {
  const NAMES = [
    '김민지',
    '박서준',
    '이하린',
    '최하윤',
    '남궁민수',
    'Nora Pike',
    'Owen Marsh',
    'Liam O’Connell',
  ];
  const people = fc.uniqueArray(
    fc.tuple(
      fc.constantFrom(...NAMES),
      fc.option(fc.stringMatching(/^010[2-9][0-9]{7}$/)),
    ),
    { minLength: 2, selector: ([name]) => name },
  );
  const writings = fc.constantFrom(
    '0$1-$2-$3',
    '0$1$2$3',
    '0$1 $2 $3',
    '0$1.$2.$3',
    '+82 $1-$2-$3',
    '$1$2$3',
  );
  const eachLine = (write) => (rows) => rows.map(write).join('\n');
  const sheet = (delimiter) => (rows) =>
    Papa.unparse(
      [
        ['학번', '연락처', '이름', '비고'],
        ...rows.map(([name, number], i) => [
          20231234 + i,
          number,
          name,
          'a,\nb',
        ]),
      ],
      { delimiter },
    );
  const layouts = fc.constantFrom(
    eachLine(([name, number], i) => `${i + 1}. ${name} ${number}`),
    eachLine(([name, number]) => `${number} ${name}`),
    eachLine(([name, number]) => `${name}\n${number}`),
    eachLine(([name, number], i) => `${i + 1}\t경영학과\t${name}\t${number}`),
    eachLine(([name, number]) => `${name}/컴공/23/${number}`),
    eachLine(([name, number]) => `이름: ${name} / 연락처: ${number}`),
    eachLine(([name, number], i) => `[u${i}] [오후 3:12] ${name} ${number}`),
    ...['\t', ',', ';'].map(sheet),
  );

  test('any people come back from any layout, each with their own number', () => {
    fc.assert(
      fc.property(people, writings, layouts, (rows, writing, layout) => {
        const text = layout(
          rows.map(([name, number]) => [
            name,
            number?.replace(/0(..)(....)(....)/, writing) ?? '',
          ]),
        );
        expect([text, pairsOf(read(text))]).toEqual([text, rows]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  const anyPaste = fc
    .array(
      fc.constantFrom(
        ...NAMES,
        ...['\n', '\n', '\n', '\t', '\t', ', ', ' ', '  ', '/', ': ', '"', '|'],
        ...['이름', '연락처', '1. ', '- ', '(', ')', '\u200b', ' a@b.co '],
        ...[' 010-2345-6701 ', ' 20231234 ', '[민지] [오후 3:12] '],
      ),
      { maxLength: 24, size: 'max' },
    )
    .map((parts) => parts.join(''));

  test('no name or number vanishes unseen, and every name is clean', () => {
    fc.assert(
      fc.property(anyPaste, (paste) => {
        const list = read(paste);
        for (const part of [...NAMES, '010-2345-6701', '20231234'])
          if (paste.includes(part))
            expect(JSON.stringify(list)).toContain(part);
        for (const { text } of list.people)
          expect(text).toBe(cleanText(text) || 'not empty');
        if (cleanText(paste) && !paste.includes('\n'))
          expect(list.people).not.toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
