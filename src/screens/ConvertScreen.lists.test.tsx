import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../../test/fakeExpoContacts';
import { device, launch, stored, tap, type, wait } from '../../test/phoneApp';

const field = () => screen.getByTestId('name-field');
const checkbox = (name) => screen.getByRole('checkbox', { name });
const toggle = (name) => fireEvent.press(checkbox(name));
const savedNames = () =>
  [...phone.people.values()].map(({ rows }) => rows[0].givenName);

async function copied() {
  await tap('copy');
  return device.copy.mock.lastCall[0].replaceAll('Club/', '').split('\n');
}

const SHEET = [
  '컴공 신입 연락망',
  '학번\t이름\t파트\t연락처',
  '20231234\t김민지\t기타\t+82 10-2345-6701',
  '20245678\t박서준\t드럼\t+82 10-2345-6702',
  '20241357\t이하린\t보컬\t+82 10-2345-6703',
  '',
  '총무 오세린 +82 10-9999-8888',
].join('\n');

test('a list follows the chip, is copied one a line, and each name is an entry', async () => {
  await launch();
  type('1. 김민지\n2. Club/박서준\n3. 이하린');
  fireEvent.press(screen.getByRole('radio', { name: 'Work' }));
  await wait(0);
  await tap('Copy 3');
  expect(device.copy.mock.calls).toEqual([
    ['김민지 (Work)\n박서준 (Work)\n이하린 (Work)'],
  ]);
  expect(screen.getByText('Copied 3 names')).toBeOnTheScreen();
  expect(stored('history').entries).toHaveLength(3);
  expect(screen.queryByTestId('result')).toBeNull();
});

test('a tap on a row copies that name and marks it', async () => {
  await launch();
  type('김민지\n박서준');
  await tap('list-row');
  expect(device.copy.mock.calls).toEqual([['Club/김민지']]);
  expect(screen.getAllByLabelText('Copied')).toHaveLength(1);
  expect(stored('history').entries).toHaveLength(1);
});

test('a list is copied as it is until its suggestions are taken', async () => {
  await launch();
  type('1. 김민지\n2. 경영22 박서준 선배\n3. 이하린');
  expect(await copied()).toContain('경영22 박서준 선배');
  await tap('use-suggestions');
  expect(await copied()).toEqual(['김민지', '박서준', '이하린']);
});

test('a guess starts unselected with its line, and a tap selects it', async () => {
  await launch();
  type(SHEET);
  expect(screen.getByText('3 of 4 people')).toBeOnTheScreen();
  expect(screen.getByText(/Below the list: “총무 오세린/)).toBeOnTheScreen();
  expect(screen.queryByTestId('use-suggestions')).toBeNull();
  toggle(/오세린/);
  toggle('박서준');
  expect(await copied()).toEqual(['김민지', '이하린', '오세린']);
});

test('where the text has no shape, the suggested names are its guesses', async () => {
  await launch();
  type(
    'Best regards,\nLena Voss\nHead of Sales, Northwind Ltd\n+1 202 555 0141',
  );
  expect(screen.getByText('Nobody selected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
  expect(screen.getByTestId('add-to-contacts')).toBeDisabled();
  await tap('use-suggestions');
  expect(await copied()).toEqual(['Lena Voss']);
});

test('someone found in one sentence is a guess too', async () => {
  await launch();
  type("Hey it's Nora Pike from the gym, my number is +1 202 555 0141");
  expect(screen.getByTestId('add-to-contacts')).toBeDisabled();
  toggle('Nora Pike');
  expect(await copied()).toEqual(['Nora Pike']);
});

test('a left-out line is brought in by a tap, and stays in when it is corrected', async () => {
  await launch();
  const list = '1. 김민지\n2. 박서준\n3. 이하린';
  type(`동아리방 열쇠 담당\n${list}`);
  await tap(/Left out: 1 line/, 'left-out-line');
  expect(screen.queryByText(/Left out/)).toBeNull();
  type(`동아리방 열쇠 담당자\n${list}`);
  expect(await copied()).toEqual([
    '동아리방 열쇠 담당자',
    '김민지',
    '박서준',
    '이하린',
  ]);
});

test('Columns puts a year and a part beside each name, and they are added with no look', async () => {
  await launch();
  type(SHEET);
  toggle('이하린');
  await tap('columns', /20231234, as 23/, 'Before the name');
  await tap(/파트/, 'After the name', 'Done');
  expect(screen.queryByTestId('use-suggestions')).toBeNull();
  expect(await copied()).toEqual(['23 김민지 기타', '24 박서준 드럼']);
  await tap('add-to-contacts', 'apply');
  expect(savedNames()).toEqual(['Club/23 김민지 기타', 'Club/24 박서준 드럼']);
});

test('Columns settles whose name it is, for this list only', async () => {
  await launch();
  const sheet = (...rows) => ['Name\tParent', ...rows].join('\n');
  type(
    sheet(
      'Max Pike\tNora Pike',
      'Mia Marsh\tOwen Marsh',
      'Leo Stone\tIda Stone',
    ),
  );
  toggle(/Stone/);
  await tap('columns', /Parent/);
  fireEvent.press(screen.getAllByText('Name').at(-1));
  await tap('Done');
  expect(await copied()).toEqual(['Nora Pike', 'Owen Marsh']);
  type(sheet('Ava Voss\tLena Voss', 'Sam Reed\tTom Reed'));
  expect(await copied()).toEqual(['Ava Voss', 'Sam Reed']);
});

test('a tap on the role that a column already has changes nothing', async () => {
  await launch();
  type('First name\tLast name\nNora\tPike\nTom\tReed');
  await tap('columns', /First name/);
  fireEvent.press(screen.getAllByText('Name')[1]);
  await tap('Done');
  expect(await copied()).toEqual(['Nora Pike', 'Tom Reed']);
});

test('a column that is chosen as the name takes the number beside it', async () => {
  await launch();
  type(
    [
      '멘토\t연락처\t멘티\t연락처',
      '김민지\t010-2345-6701\t박서준\t010-2345-6702',
      '이하린\t010-2345-6703\t최유나\t010-2345-6704',
    ].join('\n'),
  );
  await tap('columns', /멘티/);
  fireEvent.press(screen.getAllByText('Name').at(-1));
  await tap('Done');
  expect(screen.getAllByTestId('list-row')[0]).toHaveTextContent(
    /박서준.*6702/,
  );
});

test('someone who is deselected stays so when their name is erased and retyped', async () => {
  await launch();
  const typeName = (name) =>
    type(`김민지 010-2345-6701\n${name} 010-2345-6702\n이하린 010-2345-6703`);
  typeName('박서준');
  toggle('박서준');
  for (const name of ['박서', '박', '', '백', '백서', '백서준']) {
    typeName(name);
    await wait(250);
  }
  expect(await copied()).toEqual(['김민지', '이하린']);
});

describe('with 박서준 deselected and a suggestion taken', () => {
  beforeEach(async () => {
    await launch({ paste: () => '- 김민지\n- 박서준\n- 23 이하린\n- 최하준' });
    type('- 김민지\n- 박서준\n- 23 이하린');
    toggle('박서준');
    await tap('use-suggestions');
  });

  test.each([
    [
      'a line is added',
      ['- 최하준\n- 김민지\n- 박서준\n- 23 이하린'],
      '최하준 김민지 이하린',
    ],
    ['a line is deleted', ['- 박서준\n- 23 이하린'], '이하린'],
    [
      'the lines are sorted',
      ['- 23 이하린\n- 김민지\n- 박서준'],
      '이하린 김민지',
    ],
    [
      'his name is corrected',
      ['- 김민지\n- 박서윤\n- 23 이하린'],
      '김민지 이하린',
    ],
    [
      'his name is retyped from its first syllable',
      ['박서', '박', '박성', '박성준'].map(
        (name) => `- 김민지\n- ${name}\n- 23 이하린`,
      ),
      '김민지 이하린',
    ],
    [
      'he is erased, and someone with his surname is typed',
      ['박서', '박', '', '박', '박지', '박지수'].map(
        (name) => `- 김민지\n- ${name}\n- 23 이하린`,
      ),
      '김민지 박지수 이하린',
    ],
    [
      'her name is corrected',
      ['- 김민지\n- 박서준\n- 23 이하윤'],
      '김민지 이하윤',
    ],
    [
      'his line is moved',
      ['- 김민지\n- 23 이하린', '- 김민지\n- 23 이하린\n- 박서준'],
      '김민지 이하린',
    ],
    [
      'someone takes his line',
      ['- 김민지\n- 최하준\n- 23 이하린'],
      '김민지 최하준 이하린',
    ],
  ])('the choices stay with their people when %s', async (_, edits, names) => {
    for (const text of edits) {
      type(text);
      await wait(250);
    }
    expect(await copied()).toEqual(names.split(' '));
  });

  test.each([
    ['typed over it', () => type('- 오세린\n- 박서준\n- 23 이하린\n- 최하준')],
    [
      'typed after it',
      () => ['', '- 김민지\n- 박서준\n- 23 이하린'].forEach(type),
    ],
    ['pasted', () => tap('paste')],
  ])('they do not pass to a list that is %s', async (_, replace) => {
    await replace();
    expect(await copied()).toEqual(
      expect.arrayContaining(['박서준', '23 이하린']),
    );
  });
});

test('a list is edited in a tall field, where Return makes a new line', async () => {
  await launch();
  type('김민지');
  fireEvent(field(), 'focus');
  expect(field().props.submitBehavior).toBe('submit');
  for (const text of ['김민지\n박서준', '김민지\n']) {
    type(text);
    expect(field().props.submitBehavior).not.toBe('submit');
    expect(screen.getByRole('button', { name: 'Collapse' })).toBeOnTheScreen();
  }
  await tap('Collapse');
  expect(screen.queryByText('Collapse')).toBeNull();
});

test('the rows wait for a pause in the typing', async () => {
  await launch();
  ['김민지\n박서주', '김민지\n박서준'].forEach(type);
  expect(field().props.value).toBe('김민지\n박서준');
  expect(checkbox('박서주')).toBeOnTheScreen();
  await wait(250);
  expect(checkbox('박서준')).toBeOnTheScreen();
});

test('Copy, the suggestions and Add act on the last key, and not on rows that lag', async () => {
  await launch();
  const typeName = (name) =>
    type(`1. 김민지 +82 10-2345-6701\n2. ${name} 선배 +82 10-2345-6702`);
  ['박서우', '박서윤'].forEach(typeName);
  expect(await copied()).toEqual(['김민지', '박서윤 선배']);
  typeName('박서진');
  await tap('use-suggestions');
  expect(checkbox('박서진')).toBeOnTheScreen();
  typeName('박서준');
  await tap('add-to-contacts', 'apply');
  expect(savedNames()).toEqual(['Club/김민지', 'Club/박서준']);
});

test.each([
  ['is cleared if everyone but a guess got in', SHEET, [], false],
  ['stays if someone was deselected', SHEET, ['list-check'], true],
  [
    'stays if someone had no number',
    SHEET.replace('+82 10-2345-6702', ''),
    [],
    true,
  ],
  [
    'stays if a guess in the middle of it did not get in',
    'Player\tParent\tPhone\nLiam Reed\tTom Reed\t202-555-0141\nAva Cho\t\t202-555-0142\nMia Pike\tNora Pike\t202-555-0143',
    [],
    true,
  ],
])('after Done the list %s', async (_, text, taps, stays) => {
  await launch();
  type(text);
  await tap(...taps, 'add-to-contacts', 'apply', 'Done');
  expect(field().props.value).toBe(stays ? text : '');
});

test.each(
  [
    ['김민지\n'.repeat(201), /at most 200 people/],
    ['김'.repeat(1_000_001), /over 1,000,000 characters/],
    ['김'.repeat(1001), /over 1,000 characters/],
    ['이름\t연락처\n\t010-2345-6701\n\t010-2345-6702', /No name was found/],
  ].map(([text, message]) => ({ text, message })),
)(
  'a text that cannot be used stays, and says $message',
  async ({ text, message }) => {
    await launch();
    type(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByTestId('copy')).toBeDisabled();
    expect(screen.queryByTestId('add-to-contacts')).toBeNull();
    expect(field().props.value).toBe(text);
  },
);
