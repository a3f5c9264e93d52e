import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { category, CLUB } from '../../e2e/app';
import { phone } from '../../test/fakeExpoContacts';
import {
  device,
  launch,
  returnToApp,
  stored,
  tap,
  type,
  wait,
} from '../../test/phoneApp';

const result = () => screen.getByTestId('result');

async function pressReturn(text) {
  TextInput.prototype.setSelection = jest.fn();
  fireEvent(screen.getByTestId('name-field'), 'submitEditing', {
    nativeEvent: { text },
  });
  await wait(0);
}

function fail() {
  throw new Error('Refused');
}

test.each([
  ['throws', fail],
  ['answers false', () => false],
])('a clipboard that %s gives "Copy failed" and no entry', async (_, copy) => {
  await launch({ copy });
  type('Ara');
  await tap('copy');
  expect(screen.getByText('Copy failed')).toBeOnTheScreen();
  expect(stored('history')).toBeNull();
});

test('a failed haptic does not spoil a copy', async () => {
  await launch({ vibrate: fail });
  type('Ara');
  await tap('copy');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  expect(stored('history').entries).toHaveLength(1);
});

test('the access dialog closes when access was granted in Settings', async () => {
  await launch({ access: 'none' });
  await tap('pick-contact');
  expect(screen.getByText('Contacts access is off')).toBeOnTheScreen();
  phone.access = 'all';
  await returnToApp();
  expect(screen.queryByText('Contacts access is off')).toBeNull();
});

test.each([
  ['all', 'Contact no longer exists'],
  ['limited', 'Only some contacts are shared'],
])(
  'with access to %s contacts, saving to one out of reach says "%s"',
  async (access, message) => {
    await launch({ names: ['Ara'], access });
    await tap('pick-contact');
    phone.people.clear();
    await tap('save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

test('Return in mid-syllable copies the whole name and selects it', async () => {
  await launch();
  type('김민ㅈ');
  await pressReturn('김민지');
  expect(device.copy.mock.calls).toEqual([['Club/김민지']]);
  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 3);
});

test("Return twice within a double tap's time is one entry, unless the name changed", async () => {
  await launch();
  await pressReturn('Ara');
  await wait(300);
  await pressReturn('Ara');
  expect(stored('history').entries).toHaveLength(1);
  await wait(500);
  await pressReturn('Ara');
  await pressReturn('Bomi');
  expect(stored('history').entries).toHaveLength(3);
});

test('the badge shows only the word, and says "method" to a screen reader', async () => {
  await launch();
  type('Ara (Work)');
  expect(screen.getByLabelText(/method.* pattern/)).toHaveTextContent(
    'pattern',
  );
});

test('one name loses its bullet and number, and a tap on the note turns that around', async () => {
  await launch();
  type('1. Nora Pike +1 202 555 0141');
  await tap('copy');
  expect(device.copy.mock.calls).toEqual([['Club/Nora Pike']]);
  expect(JSON.stringify(stored('history'))).not.toContain('555 0141');
  await tap(/Extracted from '1\. Nora/);
  expect(result()).toHaveTextContent('Club/1. Nora Pike +1 202 555 0141');
  expect(screen.queryByTestId('add-to-contacts')).toBeNull();
  await tap('Use Nora Pike');
  expect(result()).toHaveTextContent('Club/Nora Pike');
  expect(screen.getByTestId('add-to-contacts')).toBeOnTheScreen();
});

test('a name with a number has Add in the place of Save, unless a contact is picked', async () => {
  await launch({ names: ['Nora'] });
  type('Nora Pike +1 202 555 0141');
  expect(screen.getByTestId('add-to-contacts')).toBeEnabled();
  expect(screen.queryByTestId('save')).toBeNull();
  await tap('pick-contact');
  type('Nora Pike +1 202 555 0141');
  expect(screen.getByTestId('save')).toBeEnabled();
  expect(screen.queryByTestId('add-to-contacts')).toBeNull();
});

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
    await wait(250);
    expect(screen.queryByText(/^Use |Extracted/)).toBeNull();
  }
});

test('typed text is only offered a doubtful cut', async () => {
  const categories = [CLUB, category('형', '{name}형')];
  await launch({
    documents: { categories: { categories, formerTemplates: [] } },
  });
  type('김태형');
  expect(result()).toHaveTextContent('Club/김태형');
  await tap('Use 김태');
  expect(result()).toHaveTextContent('Club/김태');
});

test('a kept label lasts while typing on, and not for another name', async () => {
  await launch();
  type('Club/김민');
  await tap(/Extracted from 'Club\/김민'/);
  ['Club/김믽', 'Club/김민지'].forEach(type);
  expect(result()).toHaveTextContent('Club/Club/김민지');
  type('Club/김민수');
  expect(result()).toHaveTextContent('Club/김민수');
});

test('a key changes the result at once, and its offer after a pause', async () => {
  await launch();
  ['박서준', '박서준 선', '박서준 선배'].forEach(type);
  expect(result()).toHaveTextContent('Club/박서준 선배');
  expect(screen.queryByText('Use 박서준')).toBeNull();
  await wait(250);
  expect(screen.getByText('Use 박서준')).toBeOnTheScreen();
});

test('the key that makes a result too long disables Save at once', async () => {
  await launch({ names: ['Ara'] });
  await tap('pick-contact');
  type('김'.repeat(95));
  expect(screen.getByTestId('save')).toBeEnabled();
  type('김'.repeat(96));
  expect(screen.getByTestId('save')).toBeDisabled();
});
