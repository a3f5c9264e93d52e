import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../../test/fakeExpoContacts';
import { launch, tap, type, wait } from '../../test/phoneApp';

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
