import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { lenientList } from '../domain/schemas';
import { queryClient } from '../queryClient';
import { createStoredDocument } from './createStoredDocument';
import { StorageError } from './StorageError';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

afterEach(() => {
  queryClient.clear();
  return AsyncStorage.clear();
});

/** Version 2 renamed `names` to `people`, and version 3 added `starred`. */
async function openAsVersion3(stored) {
  await AsyncStorage.setItem('club', JSON.stringify(stored));
  const report = jest.fn();
  const storedClub = createStoredDocument({
    key: 'club',
    version: 3,
    schema: v.object({
      people: lenientList(
        v.object({ name: v.string(), starred: v.optional(v.boolean(), false) }),
      ),
    }),
    migrations: { 1: ({ names }) => ({ people: names }) },
    report,
  });
  await storedClub.update((value) => value);
  return {
    problems: report.mock.calls.flat(),
    keys: await AsyncStorage.getAllKeys(),
    written: JSON.parse(await AsyncStorage.getItem('club')),
  };
}

test.each([
  { version: 1, names: [{ name: 'Ara' }] },
  { version: 2, people: [{ name: 'Ara' }] },
])('version $version is upgraded, and is not taken for damage', async (old) => {
  expect(await openAsVersion3(old)).toEqual({
    problems: [],
    keys: ['club'],
    written: { version: 3, people: [{ name: 'Ara', starred: false }] },
  });
});

test.each([['Ara'], [{}], [null], [[{ name: 'Ara' }, 7]]])(
  'a list stored as %j is reported, and its text is set aside',
  async (people) => {
    const { problems, keys } = await openAsVersion3({ version: 3, people });
    expect(problems).toEqual(['unreadable']);
    expect(keys).toContainEqual(expect.stringContaining('club.damaged'));
  },
);

test('a mutation swallows no error but the one that storage has reported', () => {
  const { onError } = queryClient.getDefaultOptions().mutations;
  expect(() => onError(new TypeError('A fault'))).toThrow('A fault');
  expect(() => onError(new StorageError('unwritable'))).not.toThrow();
});

describe('a document with steps', () => {
  const report = jest.fn();
  const storedClub = createStoredDocument({
    key: 'club',
    version: 1,
    schema: v.object({ names: lenientList(v.string()) }),
    steps: {
      schema: v.string(),
      apply: ({ names }, name) => ({ names: [...names, name] }),
    },
    report,
  });
  const namesAfterRestart = async () => {
    queryClient.clear();
    return (await storedClub.read()).names;
  };
  beforeEach(() => storedClub.append('Ara'));

  test('stores a step that failed along with the next', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
    await expect(storedClub.append('Bomi')).rejects.toThrow(StorageError);
    await storedClub.append('Chan');
    expect(await namesAfterRestart()).toEqual(['Ara', 'Bomi', 'Chan']);
  });

  test('takes no step twice, and removes the keys of those that it has folded in', async () => {
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('Busy'));
    await storedClub.update((value) => value);
    expect(await namesAfterRestart()).toEqual(['Ara']);
    await storedClub.update((value) => value);
    expect(await AsyncStorage.getAllKeys()).toEqual(['club']);
  });

  test('does not write over a step that it could not read', async () => {
    AsyncStorage.getItem
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new Error('Busy'));
    expect(await namesAfterRestart()).toEqual([]);
    await storedClub.append('Bomi');
    expect(await namesAfterRestart()).toEqual(['Ara', 'Bomi']);
  });

  test('reads on past a damaged step, and says so', async () => {
    await storedClub.append('Bomi');
    await AsyncStorage.setItem('club.step.0', '{broken');
    report.mockClear();
    expect(await namesAfterRestart()).toEqual(['Bomi']);
    expect(report).toHaveBeenCalledWith('unreadable');
  });
});
