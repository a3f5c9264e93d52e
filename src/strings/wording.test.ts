import { en } from './en';
import { ko } from './ko';

const textsOf = (entry) => {
  if (typeof entry === 'function') return [entry(2, 3)];
  return typeof entry === 'string'
    ? [entry]
    : Object.values(entry).flatMap(textsOf);
};
const matching = (catalogue, pattern) =>
  textsOf(catalogue).filter((text) => pattern.test(text));

test('the English is American', () => {
  expect(
    matching(en, /colour|neighbour|cancelled|labelled|recognis|\b(un)?tick/i),
  ).toEqual([]);
});

test('no choice hides its name behind "Keep"', () => {
  expect(matching(en, /^Keep (as|it|the label|label|titles)/)).toEqual([]);
});

test('Korean calls a template 형식, and nothing else', () => {
  expect(ko.editor.template).toBe('형식');
  expect(matching(ko, /템플릿|포맷|양식/)).toEqual([]);
});
