import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/lib/queryClient';
import { partsOf } from '../../../test/androidContacts';
import { allParts, withMishap } from '../../../test/androidRig';
import {
  byHand,
  DIVIDED,
  NEW_NAME,
  setUp,
  WHOLE,
} from '../../../test/linkedPerson';
import { mendAfterKill } from './mendAfterKill';
import { renameLog } from './storedRenames';

jest.mock('expo-contacts', () =>
  jest.requireActual('../../../test/androidContacts'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

test.each(['rename', 'undo'])(
  'after a kill at any call of a linked contact’s %s, the next start leaves only whole names',
  async (step) => {
    for (let at = 0, struck = true; struck; at += 1) {
      const person = await setUp({ rows: [DIVIDED, WHOLE].map(byHand) });
      const before = allParts();
      if (step === 'undo') await person.rename();
      ({ struck } = await withMishap('kill', at, person[step]));
      await AsyncStorage.setItem(
        'renames',
        JSON.stringify({ version: 2, ...(await person.log.read()) }),
      );

      await mendAfterKill();
      const isRenamed = allParts().map(
        ({ givenName }) => givenName === NEW_NAME,
      );
      expect(allParts()).toEqual(
        before.map((parts, index) =>
          isRenamed[index] ? partsOf({ givenName: NEW_NAME }) : parts,
        ),
      );
      expect((await renameLog.read()).renames).toHaveLength(
        isRenamed.includes(true) ? 1 : 0,
      );
      queryClient.clear();
    }
  },
);
