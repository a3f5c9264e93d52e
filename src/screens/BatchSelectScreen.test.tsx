import { screen } from '@testing-library/react-native';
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
