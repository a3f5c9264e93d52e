import { Contact, phone } from '../../../test/androidContacts';
import { addressBook } from '../api';
import { refreshContact, toPicked } from './refreshContact';

jest.mock('expo-contacts', () =>
  jest.requireActual('../../../test/androidContacts'),
);

test('a picked contact is followed to a new id, until it is deleted', async () => {
  const id = phone.add({ givenName: 'Ara', phones: ['010-0000-0001'] });
  const picked = toPicked(await addressBook.read(id));
  const joined = await Contact.create({
    givenName: 'Ara',
    account: 'messenger',
  });
  expect(joined.id).not.toBe(id);
  expect(await refreshContact(picked)).toMatchObject({ id: joined.id });
  await joined.delete();
  expect(await refreshContact(picked)).toBeNull();
});
