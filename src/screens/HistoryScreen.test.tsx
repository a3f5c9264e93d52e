import { fireEvent, screen, within } from '@testing-library/react-native';
import { CLUB, entry, WORK } from '../../e2e/app';
import { phone } from '../../test/fakeExpoContacts';
import {
  device,
  launch,
  restart,
  returnToApp,
  stored,
  tap,
  type,
  wait,
} from '../../test/phoneApp';
import version1 from '../../test/stored/version1.json';
import version2 from '../../test/stored/version2.json';
import { categoryColor } from '@/design-system';
import { saveNames } from '@/history';
import { newId } from '@/lib/newId';

const crowd = (length) => Array.from({ length }, (_, index) => `P${index}`);
const givenNames = () =>
  [...phone.people.values()].map(({ rows }) => rows[0].givenName);
const ARA = {
  rowId: '+821000000001',
  inputName: 'Ara',
  newName: 'Club/Ara',
  phone: '010-0000-0001',
};

const countOf = (text) => screen.queryAllByText(text).length;
const all = (testId) => screen.queryAllByTestId(testId);
const textOf = (node) => node.children?.map(textOf).join('') ?? node;
/** Without icons, and with one space for any gap. */
const plain = (text) => text.replace(/[\p{Co}\s]+/gu, ' ').trim();
const cards = () => all('history-batch').map(textOf).map(plain);
const rows = () =>
  all('history-row').map((row) => {
    const name = textOf(within(row).getAllByText(/./)[0]);
    return plain(textOf(row).replace(name, `${name}: `));
  });

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9, 9, 30)));

/** Renames the contacts with these ids, or else all of them. */
async function save({
  ids = [...phone.people.keys()],
  added = [],
  category = CLUB,
  action = 'batch',
  groupId = newId(),
} = {}) {
  const renames = ids.map((contactId) => {
    const originalName = phone.people.get(contactId).rows[0].givenName;
    const inputName = originalName.split('/').at(-1);
    const newName = `${category?.name ?? 'None'}/${inputName}`;
    return { contactId, originalName, inputName, newName };
  });
  void saveNames({
    groupId,
    category,
    action,
    requests: [...renames, ...added],
  });
  await wait(1);
}

async function undo(testId, index) {
  fireEvent.press(all(testId)[index]);
  await wait(0);
  await tap('confirm');
}

async function swipeAway(testId, index = 0) {
  fireEvent(all(testId)[index], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await wait(0);
}

async function reopen() {
  await restart();
  await tap('tab-history');
}

/** Holds the app still after that many more writes, until `letGo`. */
function holdAfter(writes) {
  const hold = {};
  phone.afterWrite = () =>
    --writes === 0 && new Promise((letGo) => Object.assign(hold, { letGo }));
  return hold;
}

/** Restarts on the storage and the contacts as they are at this moment. */
async function killAt(hold, access = 'all') {
  const storage = { ...device.storage };
  const people = JSON.stringify([...phone.people]);
  hold.letGo();
  await wait(0);
  device.storage = storage;
  Object.assign(phone, { access, people: new Map(JSON.parse(people)) });
  await reopen();
}

test('a Save shows the name that it replaced, and only the newest batch starts open', async () => {
  await launch({ names: crowd(3) });
  await save({ ids: ['0'], category: WORK });
  await save({ ids: ['1'], added: [ARA] });
  await save({ ids: ['2'], action: 'save' });
  type('Bomi');
  await tap('copy', 'tab-history');
  expect(cards()).toEqual([
    'Club · 1 added, 1 renamed · 9:30 AM',
    'Work · 1 renamed · 9:30 AM',
  ]);
  expect(rows()).toEqual([
    'Club/Bomi: Club · 9:30 AM',
    'Club/P2: Club · 9:30 AM · Saved was P2',
    'Club/P1: Saved · was P1',
    'Club/Ara: Added · 010-0000-0001',
  ]);
  expect([all('undo-rename').length, all('undo-person').length]).toEqual([
    3, 2,
  ]);

  all('history-batch').forEach((card) => fireEvent.press(card));
  expect(rows().slice(2)).toEqual(['Work/P0: Saved · was P0']);
});

test('the question and the report name the first few people', async () => {
  await launch({ names: crowd(5) });
  await save({ added: [ARA] });
  await tap('tab-history', 'Undo all');
  expect(
    countOf(/1 added contact: Club\/Ara.*5 .*: P0, P1, P2 and 2 more/s),
  ).toBe(1);
  await tap('confirm');
  expect(countOf('5 names restored. 1 contact removed')).toBe(1);
  expect(countOf('P0, P1, P2 and 3 more')).toBe(1);
  expect([countOf('Undone'), all('undo-rename').length]).toEqual([6, 0]);
  expect(givenNames()).toEqual(crowd(5));
});

test('one person of an older batch is undone, and Undo all then asks about the rest', async () => {
  await launch({ names: crowd(4) });
  await save({ ids: ['0', '1', '2'] });
  await save({ ids: ['3'], action: 'save' });
  await reopen();
  await undo('undo-person', 1);
  expect(givenNames()).toEqual(['Club/P0', 'P1', 'Club/P2', 'Club/P3']);
  await reopen();
  expect(rows()[2]).toBe('Club/P1: Undone');
  await tap('Undo all');
  expect(countOf(/2 contacts get their old names back: P0, P2\./)).toBe(1);
});

test('someone who was renamed again waits until the later change is undone', async () => {
  await launch({ names: crowd(2) });
  await save();
  await save({ ids: ['0'], category: WORK, action: 'save' });
  await tap('tab-history', 'Undo all', 'confirm');
  expect(givenNames()).toEqual(['Work/P0', 'P1']);
  for (const text of ['1 name restored: P1', 'P0', /later change comes first/])
    expect(countOf(text)).toBe(1);
  await tap('confirm', 'undo-rename', 'confirm', 'undo-rename', 'confirm');
  expect(givenNames()).toEqual(crowd(2));
});

test('the report gives a reason once, with the first few of its people', async () => {
  await launch({ names: crowd(30) });
  await save();
  phone.people.clear();
  await tap('tab-history', 'Undo all', 'confirm');
  for (const text of ['P0, P1, P2 and 27 more', 'Contact no longer exists'])
    expect(countOf(text)).toBe(1);
});

test('a change whose entries have dropped out is folded under Earlier changes, and still undone', async () => {
  await launch({ names: crowd(103) });
  const [first, second, third, ...others] = phone.people.keys();
  await save({ ids: [first], category: WORK, action: 'save' });
  await save({ ids: [second, third], category: WORK });
  await save({ ids: others });
  await reopen();
  await tap('history-batch');
  expect(stored('history').entries).toHaveLength(100);
  expect([...cards(), ...rows()]).toEqual(['Club · 100 renamed · 9:30 AM']);

  await tap('Earlier changes');
  expect([cards()[1], ...rows()]).toEqual([
    'Work · 2 renamed · 9:30 AM',
    'Work/P0: Work · 9:30 AM · Saved was P0',
  ]);
  await undo('undo-rename', 2);
  expect(givenNames().slice(0, 2)).toEqual(['P0', 'Work/P1']);
});

test('a card keeps its color when its category is deleted', async () => {
  await launch({ names: crowd(2) });
  await save();
  await tap('tab-categories');
  await swipeAway('category-row');
  await tap('confirm');
  await reopen();
  expect(screen.getByText(/^Deleted category · 2 renamed/)).toHaveStyle({
    color: categoryColor(CLUB.colorIndex).strong,
  });
});

test('swiping away what can be undone asks first, and then forgets only that', async () => {
  await launch({ names: ['Bomi', 'Chan', 'Dana'] });
  await save({ ids: ['0', '1'] });
  await save({ ids: ['2'], action: 'save' });
  await tap('tab-history');
  await swipeAway('history-row', 1);
  expect(countOf(/Club\/Bomi can then no longer be undone/)).toBe(1);
  await tap('Cancel');
  expect(rows()).toHaveLength(3);

  await swipeAway('history-row', 1);
  await tap('confirm');
  expect(cards()).toEqual(['Club · 1 renamed · 9:30 AM']);
  await swipeAway('history-batch');
  await tap('confirm');
  await reopen();
  expect([...cards(), ...rows()]).toEqual([
    'Club/Dana: Club · 9:30 AM · Saved was Dana',
  ]);
  expect(JSON.stringify(device.storage)).not.toMatch(/Bomi|Chan/);
  expect(givenNames()).toEqual(['Club/Bomi', 'Club/Chan', 'Club/Dana']);

  await tap('undo-rename', 'confirm');
  await swipeAway('history-row');
  expect(countOf('No conversions yet')).toBe(1);
});

test.each([
  ['Clear all', () => tap('Clear all')],
  ['a swipe', () => swipeAway('history-row')],
  [
    'an Undo that leaves the contact alone',
    () => (phone.people.clear(), tap('undo-rename')),
  ],
])('the toast that offers Undo goes with %s', async (_, act) => {
  await launch({ names: ['Ara'] });
  await tap('pick-contact', 'save', 'tab-history');
  await act();
  expect(countOf('Saved to contact')).toBe(1);
  await tap('confirm');
  expect(countOf('Saved to contact')).toBe(0);
});

test('a retry that finds the first try saved gives the person one row', async () => {
  await launch({ names: ['Ara'] });
  const job = {
    groupId: 'retried',
    category: CLUB,
    action: 'batch',
    requests: [
      {
        contactId: '0',
        originalName: 'Ara',
        inputName: 'Ara',
        newName: 'Club/Ara',
      },
    ],
  };
  phone.afterWrite = () => (phone.access = 'none');
  void saveNames(job);
  await wait(0);
  phone.access = 'all';
  void saveNames(job);
  await wait(0);
  await tap('tab-history');
  expect(rows()).toEqual(['Club/Ara: Saved · was Ara']);
  expect(stored('history').entries).toHaveLength(1);
});

test('no number is stored in the entries', async () => {
  await launch();
  await save({ added: [ARA] });
  expect(device.storage.history).toMatch('Club/Ara');
  expect(device.storage.history).not.toMatch(/0000-?0001/);
});

test('a batch closed after 20 of 200 says so on its card, also after later changes', async () => {
  await launch({ names: crowd(200) });
  const hold = holdAfter(20);
  await save();
  await killAt(hold);
  await save({ ids: ['199'], action: 'save' });
  expect(cards()).toEqual(['Club · 20 renamed · 9:30 AM']);
  expect(countOf('This batch was cut off after 20 of 200 contacts.')).toBe(1);
  await tap('Undo all', 'confirm');
  expect(givenNames()).toEqual([...crowd(199), 'Club/P199']);
  expect(countOf(/cut off/)).toBe(0);
});

test('after a kill with contacts access off, History says what it cannot know yet', async () => {
  await launch({ names: crowd(30) });
  const hold = holdAfter(2);
  await save();
  await killAt(hold, 'none');
  expect([...cards(), ...rows()]).toEqual([
    'Club · 1 renamed, 1 unknown · 9:30 AM',
    'Club/P0: Saved · was P0',
    'Club/P1: Not known yet if it was saved · was P1',
  ]);
  expect(countOf(/contacts could not be read/)).toBe(1);

  phone.access = 'all';
  await returnToApp();
  expect(cards()).toEqual(['Club · 2 renamed · 9:30 AM']);
  expect(countOf(/not known yet/i)).toBe(0);
});

test('when storage fails at the end of an Undo, the entry never reads Saved again', async () => {
  await launch({ names: ['Ara'] });
  await save({ action: 'save' });
  phone.afterWrite = () => {
    device.beforeStore = () => Promise.reject(new Error('Full'));
  };
  await tap('tab-history', 'undo-rename', 'confirm');
  expect(givenNames()).toEqual(['Ara']);

  phone.access = 'none';
  await reopen();
  expect(rows()[0]).toMatch('Not known yet if it was undone');
  phone.access = 'all';
  await reopen();
  expect(rows()).toEqual(['Club/Ara: Club · 9:30 AM · Undone']);
});

test('an undone entry does not read Saved while the undo record cannot be read', async () => {
  await launch({ names: ['Ara'] });
  await save({ action: 'save' });
  await tap('tab-history', 'undo-rename', 'confirm');
  device.beforeRead = (key) =>
    key === 'renames' && Promise.reject(new Error('Busy'));
  await reopen();
  expect(rows()[0]).toMatch('Not known yet if it was undone');
});

test('an Undo that was closed midway shows what it did and what is left', async () => {
  await launch({ names: crowd(5) });
  await save();
  const hold = holdAfter(2);
  await tap('tab-history', 'undo-rename', 'confirm');
  await killAt(hold);
  expect([countOf('Saved'), countOf('Undone')]).toEqual([3, 2]);
  await tap('undo-rename', 'confirm');
  expect(givenNames()).toEqual(crowd(5));
});

test('a rename that version 1 stored is undone, and its entry says so', async () => {
  const { history, renames } = version1;
  await launch({ documents: { history, renames } });
  phone.people.set('sample-57', {
    rows: [{ givenName: renames.renames[0].newName }],
  });
  await tap('tab-history');
  expect(rows()[0]).toMatch(/Saved was Dr. Nora Jane Pike$/);
  await tap('undo-rename', 'confirm');
  await reopen();
  expect(givenNames()).toEqual(['Nora']);
  expect(rows().map((row) => row.endsWith('Undone'))).toEqual([true, false]);
});

test.each([[[]], [['history']], [['renames']], [['history', 'renames']]])(
  'version 2 shows all that it held, with %j stored anew',
  async (upgraded) => {
    await launch({
      names: [...crowd(4), 'Nora', 'P5', 'Club/Owen'],
      documents: version2,
    });
    const old = { ...device.storage };
    await save({ ids: ['0'], action: 'save' });
    await tap('tab-history');
    await swipeAway('history-row');
    await tap('confirm');
    expect([stored('history').version, stored('renames').version]).toEqual([
      3, 3,
    ]);
    for (const key of upgraded) old[key] = device.storage[key];
    device.storage = old;
    await reopen();

    fireEvent.press(all('history-batch')[1]);
    expect(
      [...cards(), ...rows()].map((text) => text.replace(/ · \S+ [AP]M/, '')),
    ).toEqual([
      'No label · 1 renamed',
      'Deleted category · 1 added, 1 renamed',
      '밴드부/Nora Pike: Deleted category · Undone',
      'Nora: Saved · was Nora Pike',
      '밴드부/김하린: Saved · was 김하린',
      '밴드부/박도윤: Added · 010-0000-0002',
    ]);
    expect(countOf('This batch was cut off after 1 of 2 contacts.')).toBe(1);
  },
);

test('an Undo that was cut off under version 2 reads Undone', async () => {
  const [record] = version1.renames.renames;
  await launch({
    documents: {
      history: { ...version1.history, version: 2 },
      renames: { version: 2, renames: [{ ...record, state: 'pending' }] },
    },
  });
  phone.people.set(record.contactId, { rows: [record.before.parts] });
  await tap('tab-history');
  expect(rows()[0]).toMatch(/Undone$/);
});

test('an old saved entry whose record is gone still reads Saved', async () => {
  const entries = [{ ...entry('Club/Ara'), action: 'batch', contactId: '0' }];
  await launch({ documents: { history: { entries } } });
  await tap('tab-history');
  expect([countOf('Saved'), all('undo-rename').length]).toEqual([1, 0]);
});

test('the screen stays awake during a batch and its Undo, and no longer', async () => {
  await launch({ names: crowd(2) });
  const locks = [];
  phone.beforeWrite = () => locks.push(device.wakeLocks.size);
  await save();
  await tap('tab-history', 'undo-rename', 'confirm');
  expect([...locks, device.wakeLocks.size]).toEqual([1, 1, 1, 1, 0]);
});

test('"No label" is not called a deleted category', async () => {
  await launch({ names: ['Ara'] });
  await save({ category: null });
  await tap('tab-history');
  expect([countOf(/No label/), countOf(/Deleted category/)]).toEqual([1, 0]);
});

test.each([
  [['renames', 'history'], 'Ara', 0],
  [['history'], 'Club/Ara', 1],
])(
  'when %j cannot be stored, only a change that was made is said to be at risk',
  async (keys, name, warnings) => {
    await launch({ names: ['Ara'] });
    device.beforeStore = (key) =>
      keys.includes(key.split('.')[0]) && Promise.reject(new Error('Full'));
    await save();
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
