import { fireEvent, screen } from '@testing-library/react-native';
import { CLUB } from '../../e2e/app';
import {
  device,
  launch,
  restart,
  stored,
  tap,
  wait,
} from '../../test/phoneApp';

const keyBox = () => screen.getByLabelText('Cloud API key');

const launchWith = (cloudKey, aiMode = 'cloud', names = ['ADA#2 Minji']) =>
  launch({ cloudKey, names, documents: { settings: { aiMode } } });

async function openWithKey(aiMode) {
  await launchWith('sk-old', aiMode);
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
    ['stores a first key', undefined, ['s', 'sk', ' sk-new\n'], 'sk-new'],
    [
      'stores no part of a bad key',
      undefined,
      ['Bearer', 'Bearer sk'],
      undefined,
    ],
    ['replaces no key', 'sk-old', ['x'], 'sk-old'],
  ])('%s', async (_, before, texts, after) => {
    await launchWith(before);
    await tap('Settings');
    await typeKey(...texts);
    expect(device.cloudKey).toBe(before);
    finish();
    await wait(0);
    expect(device.cloudKey).toBe(after);
  });
});

test('Back asks before it drops a key that was typed over the saved one', async () => {
  await openWithKey();
  await typeKey('x');
  await tap('Back', 'Discard');
  expect(screen.queryByLabelText('Cloud API key')).toBeNull();
  expect(device.cloudKey).toBe('sk-old');
});

test('"Saved" shows only once what was typed is stored, and a failure keeps the text', async () => {
  await openWithKey();
  jest
    .spyOn(jest.requireMock('expo-secure-store'), 'setItemAsync')
    .mockRejectedValueOnce(new Error('Locked'));
  await typeKey('sk-new');
  await tap('Replace key');
  expect(screen.getByText('Could not store the key')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();

  await tap('Replace key');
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

describe('with a cloud endpoint', () => {
  const REFUSED = /refused this key/;
  function answerWith(status) {
    const choices = [{ message: { content: 'Minji' } }];
    return jest.spyOn(global, 'fetch').mockImplementation(async () => {
      await new Promise((arrived) => setTimeout(arrived, 100));
      const text = async () => JSON.stringify({ choices });
      return { status, ok: status === 200, text };
    });
  }
  async function pickAndWait() {
    await tap('pick-contact');
    await wait(100);
  }

  beforeAll(() => {
    process.env.EXPO_PUBLIC_CLOUD_ENDPOINT = 'https://127.0.0.1/chat';
    process.env.EXPO_PUBLIC_CLOUD_MODEL = 'test';
  });

  test('Settings says what is sent, and that a key is missing', async () => {
    await launchWith(undefined);
    await tap('Settings');
    expect(screen.getByText(/whole saved name is sent to/)).toBeOnTheScreen();
    expect(screen.getByText(/No key is saved/)).toBeOnTheScreen();
  });

  test('a refusal shows in Settings alone, also after a restart, until the key works', async () => {
    answerWith(401);
    await launchWith('sk-old');
    await pickAndWait();
    expect(screen.queryByText(REFUSED)).toBeNull();

    for (const [status, shown] of [
      [503, 1],
      [200, 0],
    ]) {
      await restart();
      answerWith(status);
      await pickAndWait();
      await tap('Settings');
      expect(screen.queryAllByText(REFUSED)).toHaveLength(shown);
    }
  });

  test.each([0, 100])(
    'a refusal is not held against a key that is entered after %d ms',
    async (ms) => {
      answerWith(401);
      await launchWith('sk-old');
      await tap('pick-contact', 'Settings');
      await wait(ms);
      await typeKey('sk-new');
      await tap('Replace key');
      await wait(100);
      expect(screen.getByText('Saved')).toBeOnTheScreen();
    },
  );

  test.each([
    ['Allow cloud', 'Club/Minji'],
    ['On-device only', 'Club/ADA#2 Minji'],
    ['Off', 'Club/ADA#2 Minji'],
  ])('an answer that arrives under "%s" gives %s', async (mode, result) => {
    answerWith(200);
    await launchWith('sk-old');
    await tap('pick-contact', 'Settings');
    fireEvent.press(screen.getByText(mode));
    await tap('Back');
    await wait(100);
    expect(screen.getByTestId('result')).toHaveTextContent(result);
  });

  test.each([
    ['현관 비번 1234 김민지', 1],
    ['Minji 010-2345-6701', 0],
    ['Minji (minji@example.com)', 0],
    ['Minji / minji ＠ example.com', 0],
  ])('%s makes %d requests', async (name, requests) => {
    const fetch = answerWith(200).mockClear();
    await launchWith('sk-old', 'cloud', [name]);
    await pickAndWait();
    expect(fetch).toHaveBeenCalledTimes(requests);
  });
});
