import * as fc from 'fast-check';
import { formatName } from '@/categories/domain/formatName';
import extractCases from '../../../test/cases/extract.json';
import { extractName } from './extractName';

test.each(extractCases)(
  '$why',
  ({ text, templates, source, name, doubtful }) => {
    expect(extractName(text, templates, source)).toMatchObject({
      name,
      doubtful,
    });
  },
);

test('extraction gives back a formatted name, so converting twice equals converting once', () => {
  const templates = [
    'Club/{name}',
    '{name} (Work)',
    '[동아리] {name}',
    '컴공 23 {name}',
    '*{name}*',
  ];
  const names = fc.stringMatching(/^[A-Za-z가-힣]{1,8}( [A-Za-z가-힣]{1,8})?$/);
  fc.assert(
    fc.property(fc.constantFrom(...templates), names, (template, name) => {
      const once = formatName(template, name);
      const extracted = extractName(once, templates, 'typed').name;
      expect(extracted).toBe(name);
      expect(formatName(template, extracted)).toBe(once);
    }),
    { seed: 1 },
  );
});
