import { screen } from '@testing-library/react-native';
import { CLUB, entry } from '../../e2e/app';
import { phone } from '../../test/fakeExpoContacts';
import {
  device,
  launch,
  restart,
  returnToApp,
  stored,
  tap,
  wait,
} from '../../test/phoneApp';
import version1 from '../../test/stored/version1.json';
import { saveNames } from '@/history';

const crowd = (length) => Array.from({ length }, (_, index) => `P${index}`);
const givenNames = () =>
  [...phone.people.values()].map(({ rows }) => rows[0].givenName);
const countOf = (text) => screen.queryAllByText(text).length;
const ARA = {
  rowId: '+821000000001',
  inputName: 'Ara',
  newName: 'Club/Ara',
  phone: '010-0000-0001',
};

async function save(names, { added = [], category = CLUB } = {}) {
  const renames = names.map((name, id) => ({
    contactId: `${id}`,
    inputName: name,
    originalName: name,
    newName: `Club/${name}`,
  }));
  void saveNames({
    groupId: 'batch',
    category,
    action: 'batch',
    requests: [...renames, ...added],
  });
  await wait(0);
}

/** Holds the app still after that many more writes, until `letGo`. */
function holdAfter(writes) {
  const hold = {};
  phone.afterWrite = () =>
    --writes === 0 && new Promise((letGo) => Object.assign(hold, { letGo }));
  return hold;
}

/** Restarts on the storage and the contacts as they are at this moment. */
async function killAt(hold) {
  const storage = { ...device.storage };
  const people = JSON.stringify([...phone.people]);
  hold.letGo();
  await wait(0);
  device.storage = storage;
  phone.people = new Map(JSON.parse(people));
  await restart();
  await tap('tab-history');
}

test('Undo tells of removed contacts, and turns Saved into Undone', async () => {
  await launch({ names: crowd(2) });
  await save(crowd(2), { added: [ARA] });
  await tap('tab-history', 'Undo last changes (3)');
  expect(countOf('Saved')).toBe(3);
  expect(
    countOf(/removes 1 added contact.*2 contacts get their old names/s),
  ).toBe(1);
  await tap('confirm');
  expect(countOf('2 names restored. 1 contact removed')).toBe(1);
  expect([countOf('Saved'), countOf('Undone')]).toEqual([0, 3]);
  expect(givenNames()).toEqual(crowd(2));
});

test('no number is ever stored in History', async () => {
  await launch();
  const hold = holdAfter(1);
  await save([], { added: [ARA] });
  const whileWaiting = device.storage.history;
  await killAt(hold);
  expect(countOf('Club/Ara')).toBe(1);
  expect(whileWaiting + device.storage.history).not.toMatch(/0000-?0001/);
});

test('a batch closed after 20 of 200 shows those 20, and says that it was cut off', async () => {
  await launch({ names: crowd(200) });
  const hold = holdAfter(20);
  await save(crowd(200));
  await killAt(hold);
  expect(stored('history').entries.map(({ inputName }) => inputName)).toEqual(
    crowd(20).reverse(),
  );
  expect(countOf('The last batch was cut off after 20 of 200 contacts.')).toBe(
    1,
  );
  await tap('Undo last rename (20)', 'confirm');
  expect(givenNames()).toEqual(crowd(200));
  expect(countOf(/cut off/)).toBe(0);
});

test('an Undo that was closed midway shows what it did and what is left', async () => {
  await launch({ names: crowd(5) });
  await save(crowd(5));
  const hold = holdAfter(2);
  await tap('tab-history', 'undo-rename', 'confirm');
  await killAt(hold);
  expect([countOf('Saved'), countOf('Undone')]).toEqual([3, 2]);
  expect(countOf('Undo last rename (3)')).toBe(1);
});

test('a rename that version 1 stored is undone, and its entry says so', async () => {
  const { history, renames } = version1;
  await launch({ documents: { history, renames } });
  phone.people.set('sample-57', {
    rows: [{ givenName: renames.renames[0].newName }],
  });
  await tap('tab-history', 'undo-rename', 'confirm');
  expect(givenNames()).toEqual(['Nora']);
  expect(stored('history').entries.map(({ undone }) => undone)).toEqual([
    true,
    undefined,
  ]);
});

test('the screen stays awake during a batch and its Undo, and no longer', async () => {
  await launch({ names: ['Ara'] });
  const locks = [];
  phone.beforeWrite = () => locks.push(device.wakeLocks.size);
  await save(['Ara']);
  await tap('tab-history', 'undo-rename', 'confirm');
  expect([...locks, device.wakeLocks.size]).toEqual([1, 1, 0]);
});

test('"No label" is not called a deleted category', async () => {
  await launch({ names: ['Ara'] });
  await save(['Ara'], { category: null });
  await tap('tab-history');
  expect([countOf('No label'), countOf('Deleted category')]).toEqual([1, 0]);
});

test.each([
  [['renames', 'history'], 'Ara', 0],
  [['history'], 'Club/Ara', 1],
])(
  'when %j cannot be stored, only a change that was made is said to be at risk',
  async (keys, name, warnings) => {
    await launch({ names: ['Ara'] });
    device.beforeStore = (key) =>
      keys.includes(key) && Promise.reject(new Error('Full'));
    await save(['Ara']);
    expect(givenNames()).toEqual([name]);
    expect(countOf(/lasts until the app closes/)).toBe(warnings);
  },
);

test.each([
  ['renames', 'renames'],
  ['history', 'entries'],
])(
  'Clear all keeps the %s that a failed read never showed',
  async (key, list) => {
    const { history, renames } = version1;
    await launch({
      documents: { history, renames },
      beforeRead: (read) => read === key && Promise.reject(new Error('Busy')),
    });
    await tap('tab-history');
    delete device.beforeRead;
    await tap('Clear all', 'confirm');
    const left = { ...stored('history'), ...stored('renames') };
    expect([...left.entries, ...left.renames]).toEqual(left[list]);
    expect(left[list]).toHaveLength(version1[key][list].length);
  },
);

test.each([
  ['left open', () => wait(120_000)],
  [
    'come back to',
    () => (jest.setSystemTime(Date.now() + 120_000), returnToApp()),
  ],
])('History that is %s after midnight says Yesterday', async (_, pass) => {
  jest.setSystemTime(new Date(2027, 0, 5, 23, 59));
  const entries = [
    { ...entry('Club/Ara'), createdAt: new Date().toISOString() },
  ];
  await launch({ documents: { history: { entries } } });
  await tap('tab-history');
  expect(countOf('Today')).toBe(1);
  await pass();
  expect([countOf('Today'), countOf('Yesterday')]).toEqual([0, 1]);
});
