import cases from '../../../test/cases/format.json';
import { formatName } from './formatName';

test.each(cases)('$why', ({ template, input, result }) => {
  expect(formatName(template, input)).toBe(result);
});
