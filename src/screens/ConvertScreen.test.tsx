import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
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

test('Return in mid-syllable copies the whole name and selects it', async () => {
  TextInput.prototype.setSelection = jest.fn();
  await launch();
  type('김민ㅈ');
  fireEvent(screen.getByTestId('name-field'), 'submitEditing', {
    nativeEvent: { text: '김민지' },
  });
  await wait(0);
  expect(device.copy.mock.calls).toEqual([['Club/김민지']]);
  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 3);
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

test('Undo on the toast gives the old name back', async () => {
  await launch({ names: ['Ara (Work)'] });
  await tap('pick-contact', 'save');
  const [row] = phone.people.get('0').rows;
  expect(row.givenName).toBe('Club/Ara');
  await tap('Undo');
  expect(row.givenName).toBe('Ara (Work)');
});
