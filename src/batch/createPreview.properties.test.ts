import * as fc from 'fast-check';
import { formatWithPieces } from '@/extraction/domain/pieces';
import { previewOf } from '../../test/previews';
import { needsLook } from './domain/inclusion';
import { gatherPills } from './domain/pills';

const templates = [
  'Club/{name}',
  '{name} (Work)',
  '컴공 {name}',
  '{name}님',
  '[{name}]',
];
const targets = ['{name}', ...templates];
const person = fc.constantFrom(
  '김민지',
  '김태형',
  '정예린',
  'Tom Reed',
  'Dr. Hana Seo',
  'Dave',
);
const shape = fc.constantFrom(
  ...[
    '@',
    '@',
    '@ 대리',
    '[동아리] @',
    '컴공 23 @',
    '@ 인사팀 선생님',
    '@(모)',
    '#@',
    '@ - Morgan Stanley',
    'club / @',
    'Club/@ (Work)',
    'Club/Club/@',
  ],
  ...templates.map((template) => template.replace('{name}', '@')),
);
const number = fc.constantFrom(
  ...[1, 2, 3, 4, 5].map((end) => `010-2345-670${end}`),
);
const entryOf = (someone) =>
  fc
    .tuple(someone, shape, fc.array(number, { maxLength: 1 }))
    .map(([name, text, phones]) => [text.replace('@', name), ...phones]);
const book = fc.array(entryOf(person), { minLength: 1, maxLength: 5 });
const list = fc
  .uniqueArray(person, { minLength: 1, maxLength: 4 })
  .chain((names) =>
    fc.tuple(...names.map((name) => entryOf(fc.constant(name)))),
  );

const pick = (list, at) => list[at % list.length];

/** Everything that the user can do to row `at`. `n` picks among its options. */
const STEPS = {
  shortcut: (preview, _, n) =>
    preview.take(pick(['suggestions', 'wholeNames', 'nameMatches'], n)),
  switchOn: (preview, at) => preview.include(at, true),
  offer: (preview, at, n) =>
    preview.decide(
      at,
      pick(preview.rows()[at].reading.offers, n)?.name ?? null,
    ),
  wayIn: (preview, at, n) =>
    preview.chooseWay(at, pick(preview.rows()[at].match?.offered ?? [], n)),
  number: (preview, at, n) =>
    preview.rows()[at].match &&
    !preview.rows()[at].phone &&
    preview.typeNumber(at, `010-9876-540${n}`),
  pill(preview, _, n) {
    const pill = pick(gatherPills(preview.rows()), n);
    if (pill) preview.keepInAll(pill.key, !pill.isKept);
  },
  ownPiece(preview, at, n) {
    const piece = pick(preview.rows()[at].pieces, n);
    if (piece) preview.keepInRow(at, piece, !piece.isKept);
  },
  edit(preview, at, n) {
    const { decision, reading, match, phone, hasTypedNumber } =
      preview.rows()[at];
    const name = decision ?? reading.whole;
    // A list finds a contact by a number of its own or by name, so an edit leaves it one of the two.
    const isKnown =
      !match ||
      (phone &&
        !hasTypedNumber &&
        match.offered.length === 0 &&
        preview.rows().filter((row) => row.phone?.key === phone.key).length ===
          1);
    const slot = pick(
      [
        `24 ${name}`,
        `${name} (drums)`,
        `${name} 과장`,
        isKnown ? `Zed ${at}` : name,
      ],
      n,
    );
    preview.edit(at, formatWithPieces(preview.naming.template, slot));
  },
  retarget: (preview, _, n) => preview.retarget(pick(targets, n)),
};
const steps = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(9), fc.nat(9)),
  { maxLength: 10 },
);

function tapped(contacts, listed, target, taps) {
  const preview = previewOf(contacts, { listed, templates, target });
  for (const [step, at, n] of taps)
    STEPS[step](preview, at % preview.rows().length, n);
  return preview;
}

function expectQuietSecondRun(contacts, listed, firstTarget, taps) {
  const first = tapped(contacts, listed, firstTarget, taps);
  const target = first.naming.template;
  const written = first.includedRows().map(({ newName }) => newName);
  const second = previewOf(first.bookAfter(), {
    listed,
    templates,
    target,
    unlabeled: target === '{name}' ? written : [],
  });
  const again = () =>
    second
      .rows()
      .filter(
        (row, at) =>
          first.rows()[at].isIncluded && (row.isIncluded || needsLook(row)),
      );
  expect(again()).toEqual([]);
  ['suggestions', 'nameMatches'].forEach(second.take);
  expect(again()).toEqual([]);
}

test.each([
  ['batch', fc.constant(undefined)],
  ['list', list],
])(
  'running a %s again neither changes nor asks about a row that was applied',
  (_, listed) => {
    fc.assert(
      fc.property(
        book,
        listed,
        fc.constantFrom(...targets),
        steps,
        expectQuietSecondRun,
      ),
      { seed: 1, numRuns: 700 },
    );
  },
);

test('whatever is tapped, every letter of a name stays in it or is struck out', () => {
  const lettersOf = (text) => text.match(/[\p{L}\p{N}]/gu) ?? [];
  const noEdits = steps.map((taps) => taps.filter(([step]) => step !== 'edit'));
  fc.assert(
    fc.property(
      book,
      fc.constantFrom(...targets),
      noEdits,
      (contacts, target, taps) => {
        for (const row of tapped(contacts, undefined, target, taps).rows()) {
          const unstruck = [...row.contact.displayName].filter(
            (_, at) =>
              !row.comingOff.some(({ start, end }) => at >= start && at < end),
          );
          expect(lettersOf(row.newName.toLowerCase())).toEqual(
            expect.arrayContaining(lettersOf(unstruck.join('').toLowerCase())),
          );
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
