import { fireEvent, screen } from '@testing-library/react-native';
import { CLUB } from '../../e2e/app';
import { device, launch, stored, tap, wait } from '../../test/phoneApp';

const keyBox = () => screen.getByLabelText('Cloud API key');

async function openWithKey(aiMode = 'cloud') {
  await launch({ cloudKey: 'sk-old', documents: { settings: { aiMode } } });
  await tap('Settings');
}

async function typeKey(...texts) {
  for (const text of texts) {
    fireEvent.changeText(keyBox(), text);
    await wait(0);
  }
}

describe.each([
  ['a tap elsewhere', () => fireEvent(keyBox(), 'blur')],
  ['Return', () => fireEvent(keyBox(), 'submitEditing')],
  ['another mode', () => fireEvent.press(screen.getByText('Off'))],
  ['Back', () => fireEvent.press(screen.getByLabelText('Back'))],
])('%s', (_, finish) => {
  test.each([
    ['stores a finished key', ['s', 'sk', ' sk-new\n'], 'sk-new'],
    ['keeps the old key if the box was emptied', ['s', ''], 'sk-old'],
    ['stores no part of a bad key', ['Bearer', 'Bearer sk-new'], 'sk-old'],
  ])('%s', async (_, texts, kept) => {
    await openWithKey();
    await typeKey(...texts);
    expect(device.cloudKey).toBe('sk-old');
    finish();
    await wait(0);
    expect(device.cloudKey).toBe(kept);
  });
});

test('"Saved" shows only once what was typed is stored, and a failure keeps the text', async () => {
  await openWithKey();
  jest
    .spyOn(jest.requireMock('expo-secure-store'), 'setItemAsync')
    .mockRejectedValueOnce(new Error('Locked'));
  await typeKey('sk-new');
  fireEvent(keyBox(), 'blur');
  await wait(0);
  expect(screen.getByText('Could not store the key')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();

  fireEvent(keyBox(), 'submitEditing');
  await wait(0);
  expect(device.cloudKey).toBe('sk-new');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test.each(['off', 'device'])(
  'a key can be removed in mode %s',
  async (mode) => {
    await openWithKey(mode);
    await tap('Remove key');
    expect(device.cloudKey).toBeUndefined();
    expect(screen.queryByText('Remove key')).toBeNull();
  },
);

test('Remove key also drops a half-typed one', async () => {
  await openWithKey();
  await typeKey('sk');
  await tap('Remove key', 'Back');
  expect(device.cloudKey).toBeUndefined();
});

test('former templates are shown, and forgotten once that is confirmed', async () => {
  const categories = { categories: [CLUB], formerTemplates: ['Band/{name}'] };
  await launch({ documents: { categories } });
  await tap('Settings', 'forget-templates');
  expect(screen.getByText('Band/{name}')).toBeOnTheScreen();
  await tap('Cancel');
  expect(stored('categories')).toMatchObject(categories);

  await tap('forget-templates', 'confirm');
  expect(stored('categories')).toMatchObject({
    categories: [CLUB],
    formerTemplates: [],
  });
  expect(screen.getByTestId('forget-templates')).toBeDisabled();
});
