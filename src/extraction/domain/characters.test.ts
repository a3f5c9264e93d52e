import { isLetter } from './characters';

test('an accent is a letter, and no part of an emoji is', () => {
  expect([...'e\u0301❤️1️⃣'].filter(isLetter)).toEqual(['e', '\u0301']);
});
