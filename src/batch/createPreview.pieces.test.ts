import { previewOf } from '../../test/previews';
import { needsLook } from './domain/inclusion';

const COLLEAGUES = [
  '(전)한빛전자 강민호 영업팀장',
  '(전)한빛전자 한소희 인사팀 대리',
  '(전)한빛전자 윤재석 연구소장',
  '(전)한빛전자 서지우 PM',
  'Club/Tom Reed',
];
const WORKPLACES = {
  templates: ['새봄/{name}', 'Club/{name}', '(전)한빛전자 {name}'],
};

function tapInRow(preview, index, text) {
  const piece = preview.rows()[index].pieces.find((one) => one.text === text);
  preview.keepInRow(index, piece, !piece.isKept);
}

test('each piece is one pill, commonest first, and all titles share one', () => {
  expect(previewOf(COLLEAGUES, WORKPLACES).pills()).toEqual([
    '(전)한빛전자 4 off',
    'Titles 4 off',
    '인사팀 1 off',
    'Club/ 1 off',
  ]);
});

test.each([
  ['before', ['Titles', 'suggestions']],
  ['after', ['suggestions', 'Titles']],
])(
  'titles kept %s the suggestions stay wherever they stand, also in another category',
  (_, taps) => {
    const preview = previewOf(COLLEAGUES, WORKPLACES);
    for (const tap of taps) preview[tap === 'Titles' ? 'tapPill' : 'take'](tap);
    const kept = [
      '강민호 영업팀장',
      '한소희 대리',
      '윤재석 연구소장',
      '서지우 PM',
      'Tom Reed',
    ];
    expect(preview.applied()).toEqual(kept.map((name) => `새봄/${name}`));
    preview.retarget('Club/{name}');
    expect(preview.applied()).toEqual(kept.map((name) => `Club/${name}`));
    expect(preview.pills()).toContain('Titles 4 kept');
  },
);

test('a pill decides no name that needs a look', () => {
  const preview = previewOf(['양준오 대리']);
  preview.tapPill('Titles');
  preview.tapPill('Titles');
  expect(preview.applied()).toEqual(['양준오 대리']);
  preview.include(0, true);
  expect(preview.applied()).toEqual(['Club/양준오 대리']);
  expect(preview.pills()).toEqual(['Titles 1 kept']);
  preview.tapPill('Titles');
  expect(preview.applied()).toEqual(['Club/양준오']);
});

test('a kept title does not double the label', () => {
  const preview = previewOf(['김민지 선생님 (수학)'], {
    templates: ['{name}님'],
  });
  preview.tapPill('Titles');
  preview.take('suggestions');
  expect(preview.applied()).toEqual(['김민지 선생님']);
});

test('"No label" can take off one label and keep another', () => {
  const preview = previewOf(['Club/Tom Reed (Work)'], { target: '{name}' });
  expect(preview.pills()).toEqual(['Club/ 1 off', '(Work) 1 off']);
  preview.tapPill('(Work)');
  expect(preview.applied()).toEqual(['Tom Reed (Work)']);
});

test('contacts already in the format keep their pieces, under pills of their own', () => {
  const names = [
    'Club/Gus Day (Work)',
    'Club/Ivy Chen (Work)',
    'Club/곽은서 대리',
  ];
  const preview = previewOf([...names, 'Ara (Work)']);
  expect(preview.pills()).toEqual([
    '(Work) 2 kept',
    'Titles 1 kept',
    '(Work) 1 off',
  ]);
  expect(preview.rows().filter(needsLook)).toEqual([]);
  preview.take('suggestions');
  expect(preview.applied()).toEqual([...names, 'Club/Ara']);
  preview.tapPill('(Work)');
  expect(preview.applied()).toEqual([
    'Club/Gus Day',
    'Club/Ivy Chen',
    'Club/곽은서 대리',
    'Club/Ara',
  ]);
});

test("the target's own label twice comes off unasked", () => {
  const preview = previewOf(['Club/Club/Ara']);
  expect(preview.applied()).toEqual(['Club/Ara']);
  expect(preview.pills()).toEqual([]);
});

test("a pill overrules a row's own choice, but neither a hand edit nor a switch", () => {
  const preview = previewOf(
    ['Ara', 'Bomi', 'Chan', 'Dain'].map((name) => `${name} (Work)`),
  );
  tapInRow(preview, 0, '(Work)');
  preview.edit(2, 'Club/Chan (Work)');
  preview.include(3, false);
  expect(preview.applied().slice(0, 2)).toEqual([
    'Club/Ara (Work)',
    'Club/Bomi',
  ]);
  preview.tapPill('(Work)');
  preview.tapPill('(Work)');
  expect(preview.applied()).toEqual([
    'Club/Ara',
    'Club/Bomi',
    'Club/Chan (Work)',
    'Dain (Work)',
  ]);
});

test('an edited row strikes out what the edit leaves off', () => {
  const preview = previewOf(['Club/Tom Reed (Work)'], { target: '{name}' });
  preview.edit(0, 'Tommy Reed (Work)');
  expect(preview.store.getState().statuses[0].comingOff).toMatchObject([
    { text: 'Club/' },
  ]);
});

test('a pill does not count a row that was edited by hand', () => {
  const preview = previewOf(['Ara (Work)', 'Bomi (Work)']);
  preview.edit(0, 'Club/Ara (Work)');
  expect(preview.pills()).toEqual(['(Work) 1 off']);
});
