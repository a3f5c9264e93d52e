import { fireEvent, screen } from '@testing-library/react-native';
import { device, launch, stored, tap, type, wait } from '../../test/phoneApp';

const lastCopy = () => device.copy.mock.lastCall[0];
const result = () => screen.getByTestId('result');

test('a list follows the chip, is copied one a line, and each name is an entry', async () => {
  await launch();
  type('1. 김민지\n2. Club/박서준\n3. 이하린');
  fireEvent.press(screen.getByRole('radio', { name: 'Work' }));
  await wait(0);
  await tap('copy');
  expect(lastCopy()).toBe('김민지 (Work)\n박서준 (Work)\n이하린 (Work)');
  expect(screen.getByText('Copied 3 names')).toBeOnTheScreen();
  expect(stored('history').entries).toHaveLength(3);
  expect(screen.getByTestId('save')).toBeDisabled();
});

test('a tap on a row copies that name and ticks it', async () => {
  await launch();
  type('김민지\n박서준');
  await tap('list-row');
  expect(lastCopy()).toBe('Club/김민지');
  expect(screen.getAllByLabelText('Copied')).toHaveLength(1);
  expect(stored('history').entries).toHaveLength(1);
});

test('a list is copied as it is until its suggestions are taken', async () => {
  await launch();
  type('김민지\n경영22 박서준 선배\n이하린');
  await tap('copy');
  expect(lastCopy()).toContain('Club/경영22 박서준 선배');
  await tap('use-suggestions', 'copy');
  expect(lastCopy()).toBe('Club/김민지\nClub/박서준\nClub/이하린');
});

test('what a list left out is counted and can be shown', async () => {
  await launch();
  type(
    'Name\tEmail\nNora Pike\tnora@example.com\nOwen Marsh\towen@example.com',
  );
  await tap(/Left out: .*1 column/);
  expect(
    screen.getByText('nora@example.com, owen@example.com'),
  ).toBeOnTheScreen();
});

test('one name loses its clutter, a tap keeps it, and the next name loses it again', async () => {
  await launch();
  type('1. Nora Pike +1 202 555 0141');
  await tap('copy');
  expect(lastCopy()).toBe('Club/Nora Pike');
  expect(JSON.stringify(stored('history'))).not.toContain('555 0141');
  expect(screen.getByTestId('add-to-contacts')).toBeOnTheScreen();
  await tap(/Left out: 1\./);
  expect(result()).toHaveTextContent('Club/1. Nora Pike +1 202 555 0141');
  type('2. Owen Marsh');
  expect(result()).toHaveTextContent('Club/Owen Marsh');
  expect(screen.queryByTestId('add-to-contacts')).toBeNull();
});

test.each(
  [
    ['김민지\n'.repeat(201), /at most 200 people/],
    ['김'.repeat(100_001), /over 100,000 characters/],
    ['김'.repeat(1001), /over 1,000 characters/],
  ].map(([text, message]) => ({ text, message })),
)('too much text says $message', async ({ text, message }) => {
  await launch();
  type(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByTestId('copy')).toBeDisabled();
  expect(screen.getByTestId('name-field').props.value).toBe(text);
});

test('a sheet with nobody in it says so', async () => {
  await launch();
  type('이름\t연락처\n\t010-2345-6701\n\t010-2345-6702');
  expect(screen.getByText('No name was found in this text.')).toBeOnTheScreen();
  expect(screen.getByText(/Left out/)).toBeOnTheScreen();
});

test('the clipboard is read only when Paste a list is tapped', async () => {
  const paste = jest
    .fn()
    .mockReturnValueOnce('')
    .mockReturnValue('김민지\n박서준');
  await launch({ paste });
  type('Ara');
  expect(paste).not.toHaveBeenCalled();
  await tap('paste-list');
  expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
  expect(result()).toHaveTextContent('Club/Ara');
  await tap('paste-list');
  expect(screen.getAllByTestId('list-row')).toHaveLength(2);
});
