import * as fc from 'fast-check';
import { isIncluded } from './domain/batchRow';
import { createPreview } from './createPreview';

function previewOf(names, selected = names.length) {
  const contacts = names.map((displayName, index) => ({
    id: `${index}`,
    displayName,
    hasNameParts: true,
  }));
  return createPreview({
    contacts,
    selectedIds: new Set(contacts.slice(0, selected).map(({ id }) => id)),
    template: 'Club/{name}',
    templates: ['Club/{name}', '{name} (Work)', '{name}형'],
    assistant: null,
  });
}

test('an edit changes only its own row, so no other renders', () => {
  const preview = previewOf(['Ara', 'Bomi', 'Chan']);
  const before = preview.store.getState().rows;
  preview.edit(1, 'Club/Bomi Seok');
  const { rows } = preview.store.getState();
  expect(rows.map((row, index) => row === before[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('left to its defaults, a batch never gives two different people one name', () => {
  const stored = fc
    .tuple(
      fc.constantFrom('Ara', '김태', '김민지'),
      fc.constantFrom('@', 'Club/@', '@ (Work)', '@형', '[동아리] @', '#@'),
    )
    .map(([name, label]) => label.replace('@', name));
  fc.assert(
    fc.property(
      fc.uniqueArray(stored, { minLength: 1, maxLength: 8 }),
      fc.nat(8),
      fc.boolean(),
      (names, selected, takesOffers) => {
        const preview = previewOf(names, selected);
        if (takesOffers) preview.takeAllOffers();
        const { rows } = preview.store.getState();
        const after = names.map((name, index) =>
          rows[index] && isIncluded(rows[index]) ? rows[index].newName : name,
        );
        expect(new Set(after).size).toBe(names.length);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
