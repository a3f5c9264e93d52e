import { fireEvent, screen } from '@testing-library/react-native';
import { category, CLUB, WORK } from '../../e2e/app';
import { phone } from '../../test/fakeExpoContacts';
import { device, launch, returnToApp, tap, type } from '../../test/phoneApp';

const result = () => screen.getByTestId('result');
const field = () => screen.getByTestId('name-field').props.value;
const pickedContact = () => screen.queryByText(/Contact to rename/);
const firstRow = () => phone.people.get('0').rows[0];
const withCategories = (...categories) => ({
  categories: { categories, formerTemplates: [] },
});
const documents = withCategories(CLUB, category('형', '{name}형'));
const LET_GO = 'Let go of this contact';
const LIST = '김민지\n박서준\n이하린';
const NUMBERS = [{ company: '010-5555-1234' }, { company: '010-5555-9876' }];

test('a contact stays picked while its name is erased and typed anew', async () => {
  await launch({ names: ['김하린'] });
  await tap('pick-contact');
  ['김하', '김', '', 'ㅇ'].forEach(type);
  await tap('Clear name');
  expect(screen.getByTestId('save')).toBeDisabled();
  type('이하린');
  await tap('save');
  expect(
    screen.getByText("'김하린' will become 'Club/이하린'."),
  ).toBeOnTheScreen();
  expect(firstRow().givenName).toBe('김하린');
  await tap('confirm');
  expect(firstRow().givenName).toBe('Club/이하린');
});

test('a list lets a contact go, but a key in a name with commas does not', async () => {
  await launch({ names: ['Lena Voss, Owen Marsh'] });
  await tap('pick-contact');
  type('Lena Voss, Owen Mars');
  expect(pickedContact()).toBeOnTheScreen();
  type(LIST);
  type('Ara');
  expect(pickedContact()).toBeNull();
});

test.each(['', 'Minji Lee', LIST])('letting go gives back %j', async (text) => {
  await launch({ names: ['김태형', 'Ara'], documents });
  type(text);
  await tap('pick-contact');
  expect(result()).toHaveTextContent('Club/김태형');
  phone.picked = '1';
  await tap('pick-contact');
  type('Ara Han');
  await tap(LET_GO);
  expect(field()).toBe(text);
});

test.each([
  ['', 'Ara'],
  ['Minji Lee', 'Minji Lee'],
  [LIST, LIST],
])('with %j typed, Save leaves %j in the field', async (text, left) => {
  await launch({ names: ['Ara'] });
  type(text);
  await tap('pick-contact', 'save');
  expect(field()).toBe(left);
  expect(pickedContact()).toBeNull();
});

test('a doubtful cut is offered, and not made', async () => {
  await launch({ names: ['김태형'], documents });
  await tap('pick-contact', 'copy', 'Use 김태', 'copy');
  expect(device.copy.mock.calls.flat()).toEqual(['Club/김태형', 'Club/김태']);
});

test.each([
  [['save', 'confirm'], 'Club/김태형'],
  [['save', 'Use Club/김태형'], 'Club/김태형'],
  [['save', 'Use Club/김태'], 'Club/김태'],
  [['save', 'Cancel'], '김태형'],
  [['Use 김태', 'save'], 'Club/김태'],
])('with a doubtful cut, %j writes %s', async (taps, name) => {
  await launch({ names: ['김태형'], documents });
  await tap('pick-contact', ...taps);
  expect(firstRow().givenName).toBe(name);
});

test.each([
  [['Robotics/Sumi'], /'Club\/Robotics\/Sumi'.*more than a name/],
  [['010-5555-1234'], /more than a name/],
  [[{ company: 'Daon' }], /no name of its own/],
  [['#권오성'], /Starts with #/],
  [['Ara', 'Club/Ara'], /same name/],
])('Save asks first for %j', async (names, question) => {
  await launch({ names });
  const before = { ...firstRow() };
  await tap('pick-contact', 'save');
  expect(screen.getAllByText(question).at(-1)).toHaveTextContent(/will become/);
  expect(firstRow()).toEqual(before);
  await tap('confirm');
  expect(firstRow().givenName).toMatch(/^Club\//);
});

test('a name typed before picking is offered back', async () => {
  await launch({ names: ['Minji'] });
  type('Minji Lee');
  await tap('pick-contact');
  expect(result()).toHaveTextContent('Club/Minji');
  await tap('Use Minji Lee');
  expect(result()).toHaveTextContent('Club/Minji Lee');
  expect(screen.getByText('Contact to rename: Minji')).toBeOnTheScreen();
});

test("a contact that is only a number gets the typed name, but never the last contact's", async () => {
  await launch({ names: NUMBERS });
  type('Minji Lee');
  await tap('pick-contact');
  type('Minji Leem');
  await tap('save', 'confirm');
  expect(firstRow().givenName).toBe('Club/Minji Leem');
  phone.picked = '1';
  await tap('pick-contact');
  expect(result()).toHaveTextContent('Club/010-5555-9876');
});

test.each([
  ['Minji Lee', ['copy']],
  ['', ['paste']],
  [LIST, []],
])(
  'a contact that is only a number gets no name from %j after %j',
  async (text, taps) => {
    await launch({ names: NUMBERS, paste: () => 'Minji Lee' });
    type(text);
    await tap(...taps, 'pick-contact');
    expect(result()).toHaveTextContent('Club/010-5555-1234');
    expect(pickedContact()).toBeOnTheScreen();
  },
);

test("Save's toast names the person, and its Undo gives the old name back", async () => {
  await launch({ names: ['Ara (Work)'] });
  await tap('pick-contact', 'save');
  expect(screen.getByText('Saved to contact')).toBeOnTheScreen();
  expect(screen.getByText('Ara')).toBeOnTheScreen();
  expect(firstRow().givenName).toBe('Club/Ara');
  await tap('Undo');
  expect(firstRow().givenName).toBe('Ara (Work)');
});

test.each([[['pick-contact']], [['tab-history', 'Clear all', 'confirm']]])(
  "Save's toast goes after %j",
  async (taps) => {
    await launch({ names: ['Ara', 'Bomi'] });
    await tap('pick-contact', 'save');
    phone.picked = '1';
    await tap(...taps);
    expect(screen.queryByText('Saved to contact')).toBeNull();
  },
);

test('a picked contact is read with a template that was added since', async () => {
  await launch({ names: ['Club/Minji Kim'], documents: withCategories(WORK) });
  await tap('pick-contact', 'tab-categories', 'new-category');
  fireEvent.changeText(screen.getByTestId('category-name'), 'Club');
  fireEvent.changeText(screen.getByTestId('category-template'), 'Club/{name}');
  await tap('category-save', 'tab-convert');
  expect(screen.getByTestId('name-field')).toHaveDisplayValue('Minji Kim');
});

test('a picked contact follows an Undo of her last rename', async () => {
  await launch({ names: ['Ara'] });
  await tap('pick-contact', 'save', 'pick-contact');
  await tap('tab-history', 'undo-rename', 'confirm', 'tab-convert');
  expect(firstRow().givenName).toBe('Ara');
  await tap('save');
  expect(firstRow().givenName).toBe('Club/Ara');
});

test('a picked contact follows an edit in Contacts, and one unseen is not overwritten', async () => {
  await launch({ names: ['Ara'] });
  await tap('pick-contact');
  firstRow().givenName = 'Ara Han';
  await returnToApp();
  expect(result()).toHaveTextContent('Club/Ara Han');

  firstRow().givenName = 'Ara Lim';
  await tap('save');
  expect(screen.getByText('Changed since the preview')).toBeOnTheScreen();
  expect(firstRow().givenName).toBe('Ara Lim');
});
