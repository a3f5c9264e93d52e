import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { phone } from '../../test/fakeExpoContacts';
import { launch, returnToApp, tap } from '../../test/phoneApp';
import { useContactSearch } from '@/contacts';

test('the list shows once access was granted in Settings', async () => {
  await launch({ names: ['Ara'], access: 'none' });
  await tap('batch-convert');
  expect(screen.getByText('Contacts access is off')).toBeOnTheScreen();
  phone.access = 'all';
  await returnToApp();
  expect(screen.getByRole('checkbox', { name: 'Ara' })).toBeOnTheScreen();
});

test('limited access is explained, and more contacts can be shared', async () => {
  await launch({ names: ['Ara'], access: 'limited' });
  await tap('batch-convert');
  phone.people.set('1', { rows: [{ givenName: 'Bomi' }] });
  await tap('Share more contacts');
  expect(screen.getAllByTestId('contact-row')).toHaveLength(2);
});

test('selecting past 200 says what the limit is', async () => {
  await launch({
    names: Array.from({ length: 201 }, (_, index) => `Person ${index}`),
  });
  await tap('batch-convert', 'select-all');
  expect(screen.getByText('200 selected')).toBeOnTheScreen();
  expect(
    screen.getByText('A batch holds at most 200 contacts.'),
  ).toBeOnTheScreen();
});

test('Select all shown takes those not yet in the format first', async () => {
  const done = Array.from({ length: 200 }, (_, index) => `Club/Ara ${index}`);
  await launch({ names: [...done, 'Yuna', 'Zoe'] });
  await tap('batch-convert', 'select-all', 'preview');
  expect(screen.getByText('2 to rename')).toBeOnTheScreen();
});

test('selecting leaves the search ready for the next name, and the count shows who is selected', async () => {
  TextInput.prototype.setSelection = jest.fn();
  await launch({ names: ['Ara', 'Bomi', 'Chan'] });
  await tap('batch-convert');
  for (const name of ['Ara', 'Chan']) {
    fireEvent.changeText(screen.getByTestId('contact-search'), name);
    await tap('contact-row');
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(
      0,
      name.length,
    );
  }
  await tap(/2 selected/);
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('a selection is cleared only undoably, and going back asks first', async () => {
  await launch({ names: ['Ara', 'Bomi'] });
  await tap('batch-convert', 'select-all', 'Clear selection');
  expect(screen.getByText('None selected')).toBeOnTheScreen();
  await tap('Undo', 'Back', 'Keep editing');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('undoing Clear keeps those selected since', async () => {
  await launch({ names: ['Ara', 'Bomi', 'Chan'] });
  await tap('batch-convert', 'contact-row', 'Clear selection');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Chan' }));
  await tap('Undo');
  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(
    'Bomi',
  );
});

test('the rows painted before the book is sorted are the top of the sorted list', () => {
  const contacts = Array.from({ length: 1000 }, (_, index) => ({
    id: `${index}`,
    displayName: `Person ${(index * 37) % 400}`,
  }));
  const painted = [];
  renderHook(() => painted.push(useContactSearch(contacts).shown));
  const [top, whole] = painted;
  expect(whole.map(({ displayName }) => Number(displayName.slice(7)))).toEqual(
    contacts.map((_, index) => (index * 37) % 400).sort((a, b) => a - b),
  );
  expect(top).toEqual(whole.slice(0, 60));
});
