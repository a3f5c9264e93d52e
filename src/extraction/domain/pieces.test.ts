import * as fc from 'fast-check';
import {
  findPieces,
  formatWithPieces,
  isInFormat,
  nameInFormat,
} from './pieces';

const templates = {
  current: [
    '새봄/{name}',
    'Club/{name}',
    '{name} (Work)',
    '컴공 {name}',
    '{name}님',
    '*{name}*',
  ],
  former: ['(전)한빛전자 {name}', '컴공 23 {name}'],
};
const piecesOf = (stored, name, target = '새봄/{name}') =>
  findPieces(stored, name, target, templates);
const renamed = (stored, name, isKept, target = '새봄/{name}') =>
  formatWithPieces(
    target,
    name,
    piecesOf(stored, name, target).map((piece) => ({
      ...piece,
      isKept: piece.kind !== 'repeat' && isKept(piece),
    })),
  );

test.each([
  [
    '(전)한빛전자 한소희 인사팀 대리',
    '한소희',
    'label (전)한빛전자, other 인사팀, title 대리',
  ],
  ['club / Tom Reed (Work)', 'Tom Reed', 'label Club/, label (Work)'],
  ['문지호/전기전자/22', '문지호', 'other 전기전자, other 22'],
  ['Dave - Morgan Stanley', 'Dave', 'other Morgan Stanley'],
  ['Emma Walsh (mom of Liam)', 'Emma Walsh', 'other (mom of Liam)'],
  ['ADA#2 Tess Quill she/her', 'Tess Quill', 'other ADA#2, other she/her'],
  ['표상훈 연구원님(KIST)', '표상훈', 'title 연구원님, other (KIST)'],
  ['송하늘 상무님', '송하늘', 'title 상무님'],
  ['송하늘님', '송하늘', 'label 님'],
  ['Ann Lee (Acme, CFO)', 'Ann Lee', 'other Acme, title CFO'],
  ['한빛[김민지]', '김민지', 'other 한빛, other [], other []'],
  ['Dance/Dan', 'Dan', 'other Dance'],
  ['*민지*', '민지', 'label *…*, label *…*'],
  ['새봄/새봄/민지', '민지', 'repeat 새봄/'],
  ['새봄/민지', '민지', ''],
  ['민지', '김민지', ''],
])('%s is %s and its pieces', (stored, name, pieces) => {
  expect(
    piecesOf(stored, name)
      .map(({ kind, text }) => `${kind} ${text}`)
      .join(', '),
  ).toBe(pieces);
});

test('a piece has one key, however it is joined on', () => {
  const keys = ['Tom (Work)', 'work/Tom', 'Tom - WORK'].map(
    (stored) => piecesOf(stored, 'Tom')[0].key,
  );
  expect(new Set(keys).size).toBe(1);
});

test.each([
  ['문지호/전기전자/22', '문지호', '22', '문지호/22'],
  ['2026_신입_송채원', '송채원', '2026', '2026_송채원'],
  ['Club/[Lab] Ivy Chen', 'Ivy Chen', 'Club/', 'Club/Ivy Chen'],
  ['Club/Tom Reed (Work)', 'Tom Reed', '(Work)', 'Tom Reed (Work)'],
  ['김민지(인사팀)대리', '김민지', '대리', '김민지 대리'],
  ['한빛전자(김민지)', '김민지', '한빛전자', '한빛전자 김민지'],
  ['Acme Inc.(Tom Reed)', 'Tom Reed', 'Acme Inc.', 'Acme Inc. Tom Reed'],
  ['Ann Lee (Acme, CFO) old', 'Ann Lee', 'Acme', 'Ann Lee (Acme)'],
  ['Ann Lee (Acme, CFO) old', 'Ann Lee', 'old', 'Ann Lee old'],
  ['Sean (한소율), 카카오', '한소율', 'Sean', 'Sean 한소율'],
  ['Sean (한소율), 카카오', '한소율', '카카오', '한소율, 카카오'],
])('%s, as %s with %s kept, is %s', (stored, name, kept, result) => {
  expect(renamed(stored, name, ({ text }) => text === kept, '{name}')).toBe(
    result,
  );
});

test.each([
  ['(전)한빛전자 한소희 인사팀 대리', '한소희', '한소희 대리'],
  ['경영22 박서준 선배', '박서준', '박서준 선배'],
  ['한빛전자김민지책임연구원', '김민지', '김민지책임연구원'],
  ['팀장 한빛전자 곽은서', '곽은서', '팀장 곽은서'],
  ['밴드 태형이 형', '태형', '태형이 형'],
  ['한빛 곽은서(대리)', '곽은서', '곽은서(대리)'],
  ['[Lab] Prof. Helen Marsh', 'Helen Marsh', 'Prof. Helen Marsh'],
  [
    'Elodie Garnier, VP of Sales (Acme)',
    'Elodie Garnier',
    'Elodie Garnier, VP of Sales',
  ],
  ['営業部 田中さん', '田中', '田中さん'],
  ['(전)한빛전자 강민호 영업팀장', '강민호', '강민호 영업팀장'],
  ['강민호 품증팀장 한빛', '강민호', '강민호 품증팀장'],
  ['연구소장/한빛/윤도현', '윤도현', '연구소장/윤도현'],
  ['한빛 오세린 영업1팀장', '오세린', '오세린 영업1팀장'],
  ['한빛 오세린 PM', '오세린', '오세린 PM'],
  ['Tom Reed Acme CEO', 'Tom Reed', 'Tom Reed CEO'],
  [
    'Tom Reed - Senior Sales Manager, Acme',
    'Tom Reed',
    'Tom Reed - Senior Sales Manager',
  ],
  ['Tom Reed (Acme) Head of Sales', 'Tom Reed', 'Tom Reed Head of Sales'],
  ['Tom Reed, Cardiologist, Mercy', 'Tom Reed', 'Tom Reed, Cardiologist'],
  ['최유진(한빛전자 과장)', '최유진', '최유진(과장)'],
  ['23 [한빛/과장] 최유진', '최유진', '[과장] 최유진'],
  ['한빛전자(김민지 대리)', '김민지', '김민지 대리'],
  ['김민지((주)한빛 과장)', '김민지', '김민지(과장)'],
  ['병원 Dr. 김민지', '김민지', 'Dr. 김민지'],
])('%s, as %s with titles kept, is %s', (stored, name, titled) => {
  expect(renamed(stored, name, ({ kind }) => kind === 'title')).toBe(
    `새봄/${titled}`,
  );
});

test.each([
  ['Club/김민지 선생님', '김민지', '{name}님', '김민지 선생님'],
  ['Club/장모님', '장모님', '{name}님', '장모님'],
  ['Club/김태형', '김태형', '{name}형', '김태형형'],
])(
  '%s, as %s under %s, has the label once: %s',
  (stored, name, target, result) => {
    expect(renamed(stored, name, ({ text }) => text !== 'Club/', target)).toBe(
      result,
    );
  },
);

test.each([
  ['컴공 23 김민지', '컴공 {name}', '김민지'],
  ['새봄/곽은서 대리', '새봄/{name}', '곽은서'],
  ['Club/Gus Day (Work)', 'Club/{name}', 'Gus Day'],
  ['Club/Tom & Ann', 'Club/{name}', 'Tom & Ann'],
  ['Colin Church', '{name} Church', 'Colin'],
  ['Club/Club/Minji', 'Club/{name}', null],
  ['club / Minji', 'Club/{name}', null],
  ['*', '*{name}*', null],
  ['Minji', '{name}', null],
])('%s under %s is already in the format for %s', (stored, target, name) => {
  expect(nameInFormat(stored, target, templates)).toBe(name);
});

describe('for any pieces around a name', () => {
  const part = fc.constantFrom(
    ...[
      'Club/',
      '새봄/',
      '(Work)',
      '컴공 ',
      '23',
      '님',
      '대리',
      '선생님',
      'Acme',
      'Coach',
      '🐻',
    ],
    ...[' ', ' ', ' - ', '/', ', ', '*', '(', ')', '[Lab]'],
  );
  const side = fc.array(part, { maxLength: 4 }).map((parts) => parts.join(''));
  const cases = fc
    .tuple(
      side,
      fc.constantFrom('김민지', 'Tom Reed'),
      side,
      fc.constantFrom(...templates.current),
    )
    .map(([before, name, after, target]) => ({
      stored: (before + name + after).replace(/ +/g, ' ').trim(),
      name,
      target,
    }));
  const holds = (check) =>
    fc.assert(fc.property(cases, fc.func(fc.boolean()), check), {
      seed: 1,
      numRuns: 500,
    });

  test('all that comes off is struck out, and can be kept', () => {
    holds(({ stored, name }) => {
      const pieces = piecesOf(stored, name, '{name}');
      const unstruck = stored
        .split('')
        .filter(
          (_, at) => !pieces.some(({ start, end }) => start <= at && at < end),
        );
      expect(unstruck.join('').trim()).toBe(name);
      expect(renamed(stored, name, () => true, '{name}')).toBe(stored);
    });
  });

  test('converting twice equals converting once, whatever was kept', () => {
    holds(({ stored, name, target }, keeps) => {
      const once = renamed(stored, name, ({ key }) => keeps(key), target);
      expect(once).toContain(name);
      expect(isInFormat(once, target)).toBe(true);
      expect(
        renamed(
          once,
          nameInFormat(once, target, templates),
          () => true,
          target,
        ),
      ).toBe(once);
    });
  });
});
