import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { phone } from '../../test/fakeExpoContacts';
import { launch, returnToApp, tap } from '../../test/phoneApp';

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

test('a tick leaves the search ready for the next name, and the count shows who is ticked', async () => {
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

test('ticks are cleared only undoably, and going back asks first', async () => {
  await launch({ names: ['Ara', 'Bomi'] });
  await tap('batch-convert', 'select-all', 'Clear all ticks');
  expect(screen.getByText('0 selected')).toBeOnTheScreen();
  await tap('Undo', 'Back', 'Keep editing');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});
