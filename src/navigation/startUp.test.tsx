import { screen } from '@testing-library/react-native';
import { entry } from '../../e2e/app';
import { Contact } from '../../test/fakeExpoContacts';
import { keysRead, launch, stored, tap, type, wait } from '../../test/phoneApp';

const history = { entries: [entry('Club/Bomi')] };
const results = () => stored('history').entries.map(({ result }) => result);

test('start-up reads only categories and settings, and no contacts', async () => {
  const list = jest.spyOn(Contact, 'getAllDetails');
  await launch({ names: ['Ara'] });
  await wait(5000);
  expect(screen.getByTestId('name-field')).toBeOnTheScreen();
  expect(keysRead().sort()).toEqual(['categories', 'settings']);
  expect(list).not.toHaveBeenCalled();
});

test('a copy does not wait for history, and is added to it once that loads', async () => {
  await launch({
    documents: { history },
    beforeRead: (key) =>
      key === 'history' && new Promise((read) => setTimeout(read, 1000)),
  });
  type('Ara');
  await tap('copy');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  expect(results()).toEqual(['Club/Bomi']);
  await wait(1000);
  expect(results()).toEqual(['Club/Ara', 'Club/Bomi']);
});

test('history that could not be read is not overwritten, and gets the copies made meanwhile', async () => {
  let isReadable = false;
  await launch({
    documents: { history },
    beforeRead: (key) =>
      key === 'history' && !isReadable && Promise.reject(new Error('Busy')),
  });
  type('Ara');
  await tap('copy');
  expect(results()).toEqual(['Club/Bomi']);

  isReadable = true;
  type('Chan');
  await tap('copy');
  expect(results()).toEqual(['Club/Chan', 'Club/Ara', 'Club/Bomi']);
});

test('a key that outlived a reinstall is noticed', async () => {
  await launch({ cloudKey: 'secret' });
  expect(stored('settings').cloudKeyPresent).toBe(true);
});
