import { fireEvent, screen } from '@testing-library/react-native';
import { category, CLUB, WORK } from '../../e2e/app';
import { phone } from '../../test/fakeExpoContacts';
import { device, launch, returnToApp, tap, type } from '../../test/phoneApp';

const result = () => screen.getByTestId('result');
const firstRow = () => phone.people.get('0').rows[0];
const withCategories = (...categories) => ({
  categories: { categories, formerTemplates: [] },
});
const documents = withCategories(CLUB, category('형', '{name}형'));

test('a tap on the result copies it', async () => {
  await launch();
  type('Ara');
  await tap('result');
  expect(device.copy.mock.calls).toEqual([['Club/Ara']]);
});

test('pasted text gets an offer, which Copy does not wait for', async () => {
  await launch();
  type('경영22 박서준 선배');
  await tap('copy', /Use 박서준/, 'copy');
  expect(device.copy.mock.calls.flat()).toEqual([
    'Club/경영22 박서준 선배',
    'Club/박서준',
  ]);
});

test('a half-typed name gets no offer', async () => {
  await launch();
  for (const text of ['김민ㅈ', 'Min-', 'Liam O’', 'Pike,']) {
    type(text);
    expect(screen.queryByText(/^Use /)).toBeNull();
  }
});

test('typed text is only offered a doubtful cut', async () => {
  await launch({ documents });
  type('김태형');
  expect(result()).toHaveTextContent('Club/김태형');
  await tap(/Use 김태/);
  expect(result()).toHaveTextContent('Club/김태');
});

test('a kept label lasts while typing on, and not for another name', async () => {
  await launch();
  type('Club/김민');
  await tap(/Keep the label/);
  ['Club/김믽', 'Club/김민지'].forEach(type);
  expect(result()).toHaveTextContent('Club/Club/김민지');
  type('Club/김민수');
  expect(result()).toHaveTextContent('Club/김민수');
});

test.each([
  [['김태형'], /'김태형' will become 'Club\/김태'.*part of this name/],
  [['Robotics/Sumi'], /'Club\/Robotics\/Sumi'.*more than a name/],
  [['010-5555-1234'], /more than a name/],
  [[{ company: 'Daon' }], /no name of its own/],
  [['#권오성'], /Starts with #/],
  [['Ara', 'Club/Ara'], /same name/],
])('Save asks first for %j', async (names, question) => {
  await launch({ names, documents });
  const before = { ...firstRow() };
  await tap('pick-contact', 'save');
  expect(screen.getAllByText(question).at(-1)).toHaveTextContent(/will become/);
  expect(firstRow()).toEqual(before);
  await tap('confirm');
  expect(firstRow().givenName).toMatch(/^Club\//);
});

test('a doubtful cut that was taken back is saved without a question', async () => {
  await launch({ names: ['김태형'], documents });
  await tap('pick-contact', /Use 김태형/, 'save');
  expect(firstRow().givenName).toBe('Club/김태형');
});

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

test('a name typed before picking is offered back', async () => {
  await launch({ names: ['Minji'] });
  type('Minji Lee');
  await tap('pick-contact');
  expect(result()).toHaveTextContent('Club/Minji');
  await tap(/You typed 'Minji Lee'/);
  expect(result()).toHaveTextContent('Club/Minji Lee');
  expect(screen.getByText('Contact to rename: Minji')).toBeOnTheScreen();
});

test("a contact that is only a number gets the typed name, but never the last contact's", async () => {
  await launch({
    names: [{ company: '010-5555-1234' }, { company: '010-5555-9876' }],
  });
  type('Minji Lee');
  await tap('pick-contact', 'save', 'confirm');
  expect(firstRow().givenName).toBe('Club/Minji Lee');
  phone.picked = '1';
  await tap('pick-contact');
  expect(result()).toHaveTextContent('Club/010-5555-9876');
});
