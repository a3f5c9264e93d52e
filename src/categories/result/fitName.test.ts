import { fitName } from './fitName';

test.each([
  ['Club/Ara Han', 324, 'result'],
  ['U10 Soccer - Emma Walsh', 324, 'headline'],
  ['U10 Soccer - Emma Walsh', 254, 'rowTitle'],
  ['The Friday evening band - Emma Walsh', 324, 'rowTitle'],
  ['김민지 '.repeat(20), 324, 'note'],
])('%s in %i points shrinks to %s', (text, width, size) => {
  expect(fitName('{name}', text, width)).toBe(size);
});
