import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { cleanText } from '@/lib/domain/cleanText';
import { suggestName } from './suggestName';

const NOBODY = '-';
const cases = readFileSync('test/cases/labelled-names.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t').slice(0, 2));

test.each(cases)('%s holds %s', (stored, name) => {
  const getsNoOffer = name === stored || name === NOBODY;
  expect(suggestName(stored)).toBe(getsNoOffer ? null : name);
});

test('an offer is always a shorter part of the stored name', () => {
  const words = cases.flatMap(([stored]) => stored.split(' '));
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 4 }),
      (picked) => {
        const stored = cleanText(picked.join(' '));
        const offer = suggestName(stored);
        expect(stored).toContain(offer ?? '');
        expect(offer).not.toBe(stored);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
