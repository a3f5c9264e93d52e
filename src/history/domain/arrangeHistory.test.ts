import * as fc from 'fast-check';
import { arrangeHistory } from './arrangeHistory';
import { addEntries } from './historyLog';
import { listEvents } from './listEvents';

const deeds = fc.array(
  fc.oneof(
    fc.record({
      action: fc.constantFrom('copy', 'save'),
      size: fc.constant(1),
    }),
    fc.record({
      action: fc.constantFrom('copy', 'batch'),
      size: fc.integer({ min: 1, max: 120 }),
    }),
  ),
);

/** The two keys after these deeds. The same few people get the same names again and again. */
function store(done, version) {
  let log = { entries: [] };
  const changes = [];
  done.forEach(({ action, size }, index) => {
    const createdAt = new Date(2027, 0, 1, index * 7).toISOString();
    const about = {
      action,
      createdAt,
      categoryId: 'Club',
      categoryColorIndex: 6,
    };
    const entries = Array.from({ length: size }, (_, person) => ({
      id: `deed ${index} entry ${person}`,
      contactId: `${person}`,
      result: `Club/${person}`,
      ...about,
    }));
    log = addEntries(log, entries);
    if (action === 'copy') return;
    changes.push({
      groupId: `deed ${index}`,
      about: version === 3 ? about : undefined,
      records: entries.map(({ id, contactId, result }) => ({
        key: contactId,
        entryId: version === 1 ? undefined : id,
        newName: result,
        state: 'saved',
      })),
    });
  });
  return { log, changes };
}

const ALL_OPEN = { get: () => true };

test.each([1, 2, 3])(
  'with records of version %i, each entry and record is one row, and only changes without entries are earlier',
  (version) =>
    fc.assert(
      fc.property(deeds, (done) => {
        const { log, changes } = store(done, version);
        const events = listEvents(log, { renames: changes, isWhole: true });
        const items = arrangeHistory(events, ALL_OPEN);
        const lines = items.flatMap(({ line }) => line ?? []);
        const groupsIn = (some) => [
          ...new Set(some.flatMap(({ line }) => line?.write?.groupId ?? [])),
        ];
        const tellsOf = (entry, groupId) => entry.id.startsWith(`${groupId} `);
        const newestFirst = changes.map(({ groupId }) => groupId).reverse();
        const fold = items.findIndex(({ kind }) => kind === 'earlier');

        expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
        expect(lines.filter(({ entry }) => entry)).toHaveLength(
          log.entries.length,
        );
        expect(lines.filter(({ write }) => write)).toHaveLength(
          changes.flatMap(({ records }) => records).length,
        );
        expect(
          lines.filter(
            ({ entry, write }) =>
              entry &&
              entry.action !== 'copy' &&
              !tellsOf(entry, write?.groupId),
          ),
        ).toEqual([]);
        expect(groupsIn(items)).toEqual(newestFirst);
        expect(groupsIn(fold < 0 ? [] : items.slice(fold))).toEqual(
          newestFirst.filter(
            (id) => !log.entries.some((entry) => tellsOf(entry, id)),
          ),
        );
      }),
      { seed: 21, numRuns: 60 },
    ),
);
