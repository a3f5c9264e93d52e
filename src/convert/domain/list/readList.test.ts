import * as fc from 'fast-check';
import Papa from 'papaparse';
import { formatName } from '@/categories/domain/formatName';
import { extractName } from '@/extraction/domain/extractName';
import { suggestName } from '@/extraction/domain/suggestName';
import { cleanText } from '@/lib/domain/cleanText';
import formats from '../../../../test/cases/format.json';
import moreLists from '../../../../test/cases/lists-more.json';
import lists from '../../../../test/cases/lists.json';
import realLists from '../../../../test/cases/real-lists.json';
import { MAX_LIST_LENGTH, MAX_LIST_PEOPLE, readList } from './readList';

const read = (text, settings = {}) =>
  readList(text, { region: 'KR', templates: [], ...settings });
const pairOf = ({ text, phone }) => [
  text,
  phone?.shown.replace(/\D/g, '') ?? null,
];
const selected = ({ people }) =>
  people.filter(({ guess }) => !guess).map(pairOf);
const linesOf = (length, write) =>
  Array.from({ length }, (_, at) => write(at)).join('\n');
const nameAt = (at) =>
  `${'김이박최정'[at % 5]}${'민서하도지유'[Math.floor(at / 5) % 6]}준`;

test.each(lists)('$why', ({ text, region, templates = [], people }) => {
  expect(
    selected(read(text, { region, templates })).map(([labeled, number]) => [
      extractName(labeled, templates, 'typed').name,
      number,
    ]),
  ).toEqual(people);
});

test.each(moreLists)(
  '$why',
  ({ why, text, region, templates = [], ...wanted }) => {
    const list = read(text, { region, templates });
    expect({
      people: selected(list),
      guesses: list.people
        .filter(({ guess }) => guess)
        .map((person) => [...pairOf(person), person.guess]),
      leftOutLines: list.leftOut,
      leftOutColumns: list.columns
        .filter(({ role }) => role === 'leftOut')
        .map(({ heading, sample }) => heading ?? sample),
    }).toMatchObject(wanted);
  },
);

test.each(realLists)(
  '$id, with suggestions taken',
  ({ text, region, people }) => {
    const list = read(text, { region });
    const bare = (name) => name.replace(/[ .]/g, '').toLowerCase();
    const taken = list.people.filter(
      ({ guess }) => !list.nobody && (!guess || !list.hasShape),
    );
    expect(
      taken.map(({ text: name, phone }) => [
        bare(suggestName(name) ?? name),
        phone?.key ?? null,
      ]),
    ).toEqual(people.map(({ name, phone }) => [bare(name), phone]));
  },
);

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
    'Van Dyke, Mary Ann',
    'Owen Marsh, Jr.',
    'Robotics/Sumi',
    'Lena Voss, Intel Corporation',
    'Nora and Owen Pike',
    '50 Cent',
    'J. Nora Pike',
    '문지호/전기전자/22',
    '댄스팀: 유가은',
    '20231457 한도윤',
    '3학년 2반 권나윤',
    '23-김민지',
    '★강민찬',
    '🎸 강민찬',
    'Dwayne "Rock" Stone',
    '[신입 명단]',
    '[23] 김민지',
    '<band> Minji',
  ])('%s stays as it is after every key', (name) => {
    const keys = [...name];
    keys.forEach((_, at) => {
      const typed = keys.slice(0, at + 1).join('');
      expect(selected(read(typed))).toEqual([
        [typed.replace(/,? ?$/, ''), null],
      ]);
    });
  });

  test('is one person at any length', () => {
    expect(selected(read('a'.repeat(2000)))).toEqual([
      ['a'.repeat(2000), null],
    ]);
  });
});

test.each([
  [' \n\t', 'empty'],
  ['https://example.com/nora', 'link'],
  ['nora@example.com', 'link'],
  ['010-2345-6701', 'number'],
  ['010-2345-6701\n010-2345-6702', 'number'],
  ['see you there', 'sentence'],
  ['내일 학교에서 봐요', 'sentence'],
  ['Practice is off.\nSee you all on Friday!', 'sentence'],
  ['Hi Tran', null],
  ['Jin You', null],
  ['Tom from the gym', null],
  ['김민지 선배', null],
])('what %j is, if it names nobody: %s', (text, nobody) => {
  expect(read(text).nobody).toBe(nobody);
});

describe('correcting', () => {
  const SHEET = [
    '컴공 신입 연락망',
    '학번\t이름\t보호자\t연락처\t집 전화',
    '20231234\t김민지\t김광수\t010-2345-6701\t02-555-0101',
    '20241234\t박서준\t박경아\t010-2345-6702\t02-555-0102',
    '총무 오세린 010-9999-8888',
    '동방 02-555-0100',
  ].join('\n');
  const withRoles = (text, roles) => {
    const ids = read(text).columns.flatMap(({ id, heading, sample }) => {
      const role = roles[heading ?? sample];
      return role ? [[id, role]] : [];
    });
    return read(text, { roles: new Map(ids) });
  };

  test('a sheet gives its columns, a guess with its line, and the rest', () => {
    expect(read(SHEET)).toMatchObject({
      people: [
        { text: '김광수', guess: null },
        { text: '박경아', guess: null },
        { guess: 'below', line: '총무 오세린 010-9999-8888' },
      ],
      columns: [
        { heading: '학번', sample: '20231234', year: '23', role: 'leftOut' },
        { heading: '이름', year: null, role: 'leftOut' },
        { heading: '보호자', role: 'name' },
        { heading: '연락처', role: 'number' },
        { heading: '집 전화', role: 'leftOut' },
      ],
      hasShape: true,
      leftOut: [
        '컴공 신입 연락망',
        '학번 이름 보호자 연락처 집 전화',
        '동방 02-555-0100',
      ],
    });
  });

  test('a chosen role replaces the one that was found', () => {
    const { people } = withRoles(SHEET, {
      학번: 'before',
      이름: 'name',
      보호자: 'after',
      '집 전화': 'number',
    });
    expect(people[1]).toMatchObject({
      before: '24',
      text: '박서준',
      after: '박경아',
      phone: { text: '02-555-0102' },
    });
    expect(pairOf(people[2])).toEqual(['오세린', '01099998888']);
  });

  test('a chosen role outlasts an edit of the header', () => {
    const roles = new Map([[read(SHEET).columns[0].id, 'before']]);
    const { people } = read(SHEET.replace('학번', '입학 학번'), { roles });
    expect(people[0].before).toBe('23');
  });

  test('with no name column, everyone is only a guess', () => {
    const list = withRoles(SHEET, { 보호자: 'leftOut' });
    expect([selected(list), list.columns.length]).toEqual([[], 5]);
  });

  test.each([
    [
      '컴공 23 김민지 010-2345-6701\n경영 24 박서준 010-2345-6702',
      { 컴공: 'leftOut', 23: 'before' },
    ],
    [
      '김민지 23 컴공 010-2345-6701\n박서준 24 경영 010-2345-6702',
      { 컴공: 'leftOut', 23: 'before' },
    ],
    ['김민지 20231234\n박서준 20241234', { 20231234: 'before' }],
    [
      '이름: 김민지\n학번: 231234\n\n이름: 박서준\n학번: 241234',
      { 학번: 'before' },
    ],
    [
      '김민지\n23학번\n010-2345-6701\n박서준\n24학번\n010-2345-6702',
      { '23학번': 'before' },
    ],
    [
      '[23 김민지] [오후 3:12] 010-2345-6701\n[24 박서준] [오후 3:13] 010-2345-6702',
      { 23: 'before' },
    ],
  ])('%j has a column for the year', (text, roles) => {
    expect(withRoles(text, roles).people).toMatchObject([
      { before: '23', text: '김민지' },
      { before: '24', text: '박서준' },
    ]);
  });

  test('a left-out line comes in with its number', () => {
    const list = read(SHEET, { broughtIn: new Set(['동방 02-555-0100']) });
    expect(selected(list).at(-1)).toEqual(['동방', '025550100']);
    expect(list.leftOut).toHaveLength(2);
  });

  test('keys tell namesakes apart, and outlast edits of the other lines', () => {
    const keysOf = (text) => read(text).people.map(({ key }) => key);
    const keys = keysOf('김민지 010-2345-6701\n김민지 010-2345-6702\n박서준');
    expect(new Set(keys).size).toBe(3);
    expect(
      keysOf(
        '1. 박서준 010-2345-6703\n2. 김민지 010-2345-6702\n3. 김민지 010-2345-6701',
      ),
    ).toEqual(keys.reverse());
  });
});

describe('limits', () => {
  test.each(['\n', ', ', '\t'])('people between %j', (separator) => {
    const names = (count) => Array(count).fill('김민지').join(separator);
    expect(read(names(MAX_LIST_PEOPLE)).people).toHaveLength(MAX_LIST_PEOPLE);
    for (const count of [MAX_LIST_PEOPLE + 1, 100_000])
      expect(read(names(count))).toMatchObject({
        people: [],
        problem: 'tooManyPeople',
      });
  });

  test('a long chat or a wide sheet has only as many people as it names', () => {
    const chat = linesOf(2100, (at) => {
      const message =
        at < 30 ? `010-2345-${6700 + at}` : '내일 몇 시에 만나요?';
      return `[${nameAt(at)}] [오후 3:12] ${message}`;
    });
    const answers = `\t${'열심히 하겠습니다. '.repeat(15)}`.repeat(15);
    const sheet = linesOf(
      60,
      (at) => `${nameAt(at)}\t010-2345-${6700 + at}${answers}`,
    );
    expect(selected(read(chat))).toHaveLength(30);
    expect(selected(read(sheet))).toHaveLength(60);
  });

  test('people are found after thousands of lines of talk or of a photo', () => {
    const talk = '[민지] [오후 3:12] 내일 몇 시에 만나요?\n'.repeat(5000);
    const photo = ' QUJDREVGR0hJSktMTU5PUFFSU1RVVldYWVo\n'.repeat(5000);
    const card = (name, number) =>
      `BEGIN:VCARD\nFN:${name}\nPHOTO:\n${photo}TEL:${number}\nEND:VCARD\n`;
    for (const text of [
      `${talk}[김민지] [오후 3:13] 010-2345-6701\n${talk}[박서준] [오후 3:14] 010-2345-6702`,
      card('김민지', '010-2345-6701') + card('박서준', '010-2345-6702'),
    ])
      expect(selected(read(text))).toEqual([
        ['김민지', '01023456701'],
        ['박서준', '01023456702'],
      ]);
  });

  test('length', () => {
    expect(read('a'.repeat(MAX_LIST_LENGTH)).problem).toBeNull();
    expect(read('a'.repeat(MAX_LIST_LENGTH + 1))).toMatchObject({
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
        expect([text, read(text).people.map(pairOf)]).toEqual([text, rows]);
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
