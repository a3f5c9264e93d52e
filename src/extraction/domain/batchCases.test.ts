import { formatName } from '@/categories/domain/formatName';
import cases from '../../../test/cases/batch.json';
import { extractName } from './extractName';
import { isPlainName } from './isPlainName';
import { suggestName } from './suggestName';

test.each(cases)(
  '$why: $stored',
  ({ templates, former, stored, right, sure }) => {
    const { name, doubtful, doubt } = extractName(
      stored,
      templates,
      'contact',
      former,
    );
    const isSure = !doubtful && isPlainName(name);
    const written = isSure ? name : suggestName(doubt?.whole ?? name);

    if (sure) expect(isSure).toBe(true);
    expect([...right, null]).toContain(
      written && formatName(templates[0], written),
    );
  },
);
