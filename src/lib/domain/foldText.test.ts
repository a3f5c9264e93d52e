import { foldText } from './foldText';

test.each([
  ['Søren Kjær', 'soren kjaer'],
  ['Jan Weiß', 'jan weiss'],
  ['Łukasz', 'lukasz'],
  ['Đặng Thị', 'dang thi'],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ['Sofi\u0301a', 'sofia'],
  ['Zoë 김민지 がく', 'zoe 김민지 がく'],
])('%s is compared as %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});
