import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { device, launch, stored, tap, type } from '../../test/phoneApp';

const field = () => screen.getByTestId('name-field').props.value;
const LIST = '김민지\n박서준\n이하린';

function refuse() {
  throw new Error('Not allowed');
}

test.each([
  ['Jisoo Park', 'Club/Jisoo Park'],
  ['Jisoo Park (Work)\n', 'Club/Jisoo Park'],
  ['Club/Thaddeus', 'Club/Thaddeus'],
  ['ㅇ 김민지,', 'Club/김민지'],
  ['o\tNora Pike', 'Club/Nora Pike'],
  ['[이름] 김민지\n[휴대전화] 010-2345-6701', 'Club/김민지'],
])('one tap on Paste converts and copies %j', async (text, result) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await launch({ paste: jest.fn(() => text) });
  type('Ara');
  expect(device.paste).not.toHaveBeenCalled();
  await tap('paste');
  expect(field()).toBe(text);
  expect(device.copy.mock.calls).toEqual([[result]]);
  expect(device.vibrate).toHaveBeenCalledTimes(1);
  expect(device.paste).toHaveBeenCalledTimes(1);
  expect(dismiss).toHaveBeenCalled();
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  expect(stored('history').entries).toMatchObject([{ result, action: 'copy' }]);
});

test.each([
  ['경영22 박서준 선배', /Look this name over/],
  ['Please call Nora Pike on +1 202 555 0141 tonight', 'Club/Nora Pike'],
  ['xKfjQpLmZr', /Look this name over/],
  [LIST, '3 people'],
])('%j is shown but not copied', async (text, sign) => {
  await launch({ paste: () => text });
  await tap('paste');
  expect(field()).toBe(text);
  expect(screen.getByText(sign)).toBeOnTheScreen();
  expect(device.copy).not.toHaveBeenCalled();
});

test.each([
  [/Nothing to paste/, () => ' \n\u200b'],
  [/Nothing to paste/, refuse],
  [/a link/, () => 'https://example.com/join?id=4'],
  [/a number/, () => '010-2345-6701'],
  [/No name/, () => 'See you all at the station tomorrow!'],
  [/No name/, () => '내일 몇 시에 만날까요?\n저는 조금 늦을 것 같아요'],
  [/No name/, () => 'correcthorsebatterystaple'],
  [/over 1,000,000 characters/, () => '김'.repeat(1_000_001)],
])('a clipboard with nobody in it changes nothing: %s', async (why, paste) => {
  await launch({ paste });
  type('Ara');
  await tap('paste');
  expect(screen.getByText(why)).toBeOnTheScreen();
  expect(field()).toBe('Ara');
  expect(device.copy).not.toHaveBeenCalled();
});

test('a name that was taken for words can be pasted anyway, and is not copied', async () => {
  await launch({ paste: () => 'thaddeus' });
  type(LIST);
  await tap('paste', 'Paste anyway');
  expect(screen.getByTestId('result')).toHaveTextContent('Club/thaddeus');
  expect(device.copy).not.toHaveBeenCalled();
  await tap('Undo');
  expect(field()).toBe(LIST);
});

test.each(['See you there!', '010-2345-6701', 'https://example.com'])(
  'typed, %s can still be copied',
  async (text) => {
    await launch();
    type(text);
    await tap('copy');
    expect(device.copy.mock.calls).toEqual([[`Club/${text}`]]);
    expect(screen.queryByTestId('add-to-contacts')).toBeNull();
  },
);

test.each([
  ['paste', 'Jisoo Park'],
  ['paste', '경영22 박서준 선배'],
  ['paste', '최하준\n오세린'],
  ['Clear name', ''],
])(
  'a list that %s replaced by %j comes back as it was',
  async (button, text) => {
    await launch({ paste: () => text });
    type(LIST);
    await tap('list-check', button);
    expect(field()).toBe(text);
    await tap('Undo');
    expect(field()).toBe(LIST);
    expect(screen.getByText('2 of 3 people')).toBeOnTheScreen();
  },
);

test('Paste keeps a picked contact, and no earlier choice', async () => {
  await launch({ names: ['Club/Ara'], paste: () => 'Club/Ara Han' });
  await tap('pick-contact', /Extracted from/, 'paste');
  expect(device.copy.mock.calls).toEqual([['Club/Ara Han']]);
  expect(screen.getByText('Contact to rename: Club/Ara')).toBeOnTheScreen();
});
