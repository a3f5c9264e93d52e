import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../../test/fakeExpoContacts';
import { launch, restart, tap, type, wait } from '../../test/phoneApp';

const givenNames = () =>
  [...phone.people.values()].map(({ rows }) => rows[0].givenName);

async function flip(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait(0);
}

test('"No label" takes labels off, and Select follows the new target', async () => {
  await launch({ names: ['Club/Ara', 'Bomi (Work)'] });
  await tap('batch-convert', 'select-all', 'preview', 'category-strip');
  await flip('radio', /No label/);
  await tap('Back');
  expect(screen.getByTestId('category-strip')).toHaveTextContent(/No label/);
  await tap('preview', 'apply');
  expect(givenNames()).toEqual(['Ara', 'Bomi']);
});

test.each([
  ['a switch', () => flip('switch', 'Include Ara')],
  ['a taken suggestion', () => tap('use-suggestions')],
])('going back asks before it drops %s', async (_, act) => {
  await launch({ names: ['Ara', '[동아리] 김민지'] });
  await tap('batch-convert', 'select-all', 'preview');
  await act();
  await tap('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test("namesakes show their number's end in the preview and the summary", async () => {
  await launch({
    names: ['1234', '5678'].map((end) => ({
      givenName: '김서연',
      phones: [`010-2345-${end}`],
    })),
  });
  await tap('batch-convert', 'select-all', 'preview');
  expect(screen.getByText('Number ends in 5678')).toBeOnTheScreen();
  await tap('apply');
  expect(screen.getByText('Number ends in 5678')).toBeOnTheScreen();
});

test('a failure that no retry can mend offers none', async () => {
  await launch({ names: ['Ara', 'Bomi'] });
  await tap('batch-convert', 'select-all', 'preview');
  phone.people.delete('1');
  await tap('apply');
  expect(screen.getByText('Contact no longer exists')).toBeOnTheScreen();
  expect(screen.queryByText('Retry failed')).toBeNull();
});

test('limited access is explained before anyone is added', async () => {
  await launch({ access: 'limited' });
  type('Nora Pike +1 202 555 0141');
  await tap('add-to-contacts');
  expect(
    screen.getByText(/cannot see who else has these numbers/),
  ).toBeOnTheScreen();
  await tap('apply');
  expect(screen.getByText('1 added, 0 failed')).toBeOnTheScreen();
  expect(givenNames()).toEqual(['Club/Nora Pike']);
});

test('Add to contacts without access explains itself and keeps the list', async () => {
  await launch({ access: 'none' });
  type('김민지\n박서준');
  await tap('add-to-contacts', 'Not now');
  expect(screen.getAllByTestId('list-row')).toHaveLength(2);
});

const textsOf = (testID) =>
  screen.queryAllByTestId(testID).map(({ props }) => props.children);
const newNames = () =>
  screen.getAllByTestId('new-name').map(({ props }) => props.value);

test('what comes off is struck out, and a pill keeps it, also under "No label"', async () => {
  await launch({ names: ['Club/Tom Reed (Work)'] });
  await tap('batch-convert', 'select-all', 'preview');
  expect(screen.getByText('No changes')).toBeOnTheScreen();
  await tap('category-strip');
  await flip('radio', /No label/);
  expect(textsOf('struck')).toEqual(['Club/', '(Work)']);
  await tap(/^\(Work\) ?1/);
  expect(textsOf('struck')).toEqual(['Club/']);
  await tap('apply');
  expect(givenNames()).toEqual(['Tom Reed (Work)']);
});

test.each([
  ['Select', [], ['preview']],
  ['Preview', ['preview'], []],
])(
  '"No label", chosen again in %s, leaves what it kept until that is tapped off',
  async (_, before, after) => {
    async function openWithNoLabel() {
      await tap('batch-convert', 'select-all', ...before, 'category-strip');
      await flip('radio', /No label/);
      await tap(...after);
    }
    await launch({ names: ['Club/Tom Reed (Work)'] });
    await openWithNoLabel();
    await tap(/^\(Work\) ?1/, 'apply');
    await restart();
    await openWithNoLabel();
    expect(screen.getByText('No changes')).toBeOnTheScreen();
    await tap('piece', 'apply');
    expect(givenNames()).toEqual(['Tom Reed']);
  },
);

test('suggestions can be taken back after a change of category', async () => {
  await launch({ names: ['양준오 대리'] });
  await tap('batch-convert', 'select-all', 'preview', 'use-suggestions');
  await tap('category-strip');
  await flip('radio', /Work/);
  await tap('Undo suggested names');
  expect(newNames()).toEqual(['양준오 대리 (Work)']);
});

test("a tap on an old name offers that row's own pieces", async () => {
  await launch({ names: ['Ara (Work)', 'Bomi (Work)'] });
  await tap('batch-convert', 'select-all', 'preview', 'old-name', 'row-piece');
  expect(newNames()).toEqual(['Club/Ara (Work)', 'Club/Bomi']);
});

test('the heading gives the usual reason once, and a shortcut can be taken back', async () => {
  await launch({ names: ['Dave - Morgan Stanley', '양준오 대리'] });
  await tap('batch-convert', 'select-all', 'preview');
  expect(screen.getByText(/may hold more than a name/)).toBeOnTheScreen();
  expect(screen.getByText('Use Morgan Stanley')).toBeOnTheScreen();
  await tap('use-suggestions');
  expect(newNames()).toEqual(['Club/Dave - Morgan Stanley', 'Club/양준오']);
  await tap('Use Dave');
  expect(screen.queryByText(/may hold more than a name/)).toBeNull();
  await tap('Undo suggested names', /^Titles/);
  expect(screen.getByText('Use 양준오 대리')).toBeOnTheScreen();
  await tap('apply');
  expect(givenNames()).toEqual(['Club/Dave', '양준오 대리']);
});

const LIST = [
  '정예린 010-2345-6704',
  'Dana Roth 010-2345-6705',
  'Priya Raman',
  '김민지 010-2345-6701',
]
  .map((line, index) => `${index + 1}. ${line}`)
  .join('\n');

async function previewList() {
  await launch({
    names: [
      { givenName: '정예린(모)', phones: ['010-2345-6704'] },
      { givenName: 'Dana Roth', phones: ['010-9999-1111'] },
    ],
  });
  type(LIST);
  await wait(0);
  await tap('add-to-contacts');
}

test('everyone in a list has a way in', async () => {
  await previewList();
  expect(screen.getByText('3 need a look')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByText('Add as new')[0]);
  await tap('Rename Dana Roth', 'Enter a number');
  fireEvent.changeText(screen.getByTestId('number-field'), '01023456706');
  expect(screen.getByText(/010-2345-6705 is not saved/)).toBeOnTheScreen();
  await tap('apply');
  expect(screen.getByText('3 added, 1 renamed, 0 failed')).toBeOnTheScreen();
  expect(givenNames()).toEqual([
    '정예린(모)',
    'Club/Dana Roth',
    'Club/정예린',
    'Club/Priya Raman',
    'Club/김민지',
  ]);
});

test('the summary says who was left out and why, and Done keeps their list', async () => {
  await previewList();
  await tap('Rename Dana Roth');
  await flip('switch', 'Include Dana Roth');
  await tap('apply');
  const rows = screen.getAllByTestId('result-row');
  [
    /정예린.*6704 is saved as 정예린\(모\)/,
    /Dana Roth.*You switched this one off/,
    /Priya Raman.*No number/,
  ].forEach((text, index) => expect(rows[index]).toHaveTextContent(text));
  await tap('Done');
  expect(screen.getByTestId('name-field')).toHaveProp('value', LIST);
});

test('contacts of one name are chosen between by their numbers', async () => {
  await launch({
    names: ['1234', '5678'].map((end) => ({
      givenName: '김서연',
      phones: [`010-2345-${end}`],
    })),
  });
  type('김서연\n박서준');
  await wait(0);
  await tap('add-to-contacts', 'Rename 김서연 · 5678', 'apply');
  expect(givenNames()).toEqual(['김서연', 'Club/김서연']);
});

test('a number that was saved elsewhere while Preview was open is not added again', async () => {
  await previewList();
  phone.people.get('1').phones = ['+82 10 2345 6701'];
  await tap('apply');
  expect(screen.getByText('1 failed')).toBeOnTheScreen();
  expect(
    screen.getByText(/number is already in your contacts/),
  ).toBeOnTheScreen();
  expect(givenNames()).toEqual(['정예린(모)', 'Dana Roth']);
});

test('the summary names those who were not selected in the list', async () => {
  await launch();
  type(LIST);
  await wait(0);
  await flip('checkbox', /Dana Roth/);
  await tap('add-to-contacts', 'apply');
  expect(screen.getAllByTestId('result-row')[1]).toHaveTextContent(
    /Dana Roth.*Not selected/,
  );
});

test("a new member with an old member's name is shown above the ready rows", async () => {
  await launch({
    names: [{ givenName: 'Club/김민지', phones: ['010-9999-1111'] }],
  });
  type('박서준 010-2345-6702\n김민지 010-2345-6701');
  await wait(0);
  await tap('add-to-contacts');
  expect(screen.getByText('May be someone else')).toBeOnTheScreen();
  expect(newNames()).toEqual(['Club/김민지', 'Club/박서준']);
  await tap('Add as new', 'apply');
  expect(screen.getByText('2 added, 0 failed')).toBeOnTheScreen();
});

test('a member whose year was typed by hand is not reported as left out', async () => {
  await launch({
    names: [{ givenName: 'Club/23 김민지', phones: ['010-2345-6701'] }],
  });
  type('박서준 010-2345-6702\n김민지 010-2345-6701');
  await wait(0);
  await tap('add-to-contacts', 'apply');
  expect(screen.getByText('Already in this format')).toBeOnTheScreen();
  expect(screen.queryByText('Left out')).toBeNull();
});
