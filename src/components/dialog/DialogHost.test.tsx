import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, Modal, Platform } from 'react-native';
import { launch, tap, wait } from '../../../test/phoneApp';
import { askUser, withdrawQuestion } from './dialogStore';

const question = (title, parts?) => ({
  title,
  body: 'Why',
  confirmLabel: 'Yes',
  ...parts,
});

async function modalReports(event) {
  fireEvent(screen.UNSAFE_getByType(Modal), event);
  await wait(0);
}

async function ask(asked) {
  const onAnswer = jest.fn();
  await act(async () => void askUser(asked).then(onAnswer));
  return onAnswer;
}

async function present(asked) {
  const onAnswer = await ask(asked);
  await modalReports('show');
  return onAnswer;
}

beforeEach(() => launch());

test('on iOS the answer comes once the dialog has gone', async () => {
  const onAnswer = await present(question('First'));
  await tap('confirm');
  expect(onAnswer).not.toHaveBeenCalled();
  await modalReports('dismiss');
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('on iOS the alternative runs once the dialog has gone', async () => {
  const alternative = { label: 'Share more', onPress: jest.fn() };
  const onAnswer = await present(
    question('First', { alternatives: [alternative] }),
  );
  await tap('Share more');
  expect(alternative.onPress).not.toHaveBeenCalled();
  await modalReports('dismiss');
  expect(alternative.onPress).toHaveBeenCalledTimes(1);
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test.each([
  ['open', [], false],
  ['closing', ['confirm'], true],
])(
  'on iOS a new question waits for one that is %s',
  async (_, taps, answer) => {
    const onAnswer = await present(question('First'));
    await tap(...taps);
    await ask(question('Second'));
    expect(screen.queryByText('Second')).toBeNull();
    await modalReports('dismiss');
    expect(onAnswer).toHaveBeenCalledWith(answer);
    expect(screen.getByText('Second')).toBeOnTheScreen();
  },
);

test('a question withdrawn while it waits is never shown', async () => {
  const second = question('Second');
  await present(question('First'));
  const onAnswer = await ask(second);
  act(() => withdrawQuestion(second));
  await modalReports('dismiss');
  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(screen.queryByText('Second')).toBeNull();
});

test('a dialog that iOS never presented holds up no other', async () => {
  const onAnswer = await ask(question('First'));
  await ask(question('Second'));
  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('Android, which reports no dismissal, answers at once', async () => {
  const onAnswer = await present(question('First'));
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await tap('confirm');
  platform.restore();
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('the buttons do not scroll away with the details', async () => {
  const details = Array.from({ length: 300 }, (_, line) => ({
    title: `Line ${line}`,
    note: 'Left out',
  }));
  await present(question('First', { details }));
  const dialog = within(screen.UNSAFE_getByType(Modal));
  const scrolled = within(dialog.UNSAFE_getByType(FlatList));
  expect(scrolled.getByText('Line 0')).toBeOnTheScreen();
  expect(scrolled.queryByTestId('confirm')).toBeNull();
  expect(screen.getByTestId('confirm')).toBeOnTheScreen();
});
