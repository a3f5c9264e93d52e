import type { NameParts } from '../domain/book/storedName';

const FAMILY_FIRST = /^[\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff가-힣]+$/;

/** As a phone does: family name first and no space for Hangul, Han and kana. */
export function composeFullName({
  prefix,
  givenName,
  middleName,
  familyName,
  suffix,
}: NameParts): string {
  const eastern = [familyName, middleName, givenName].join('');
  const name = FAMILY_FIRST.test(eastern)
    ? [eastern]
    : [givenName, middleName, familyName];
  return [prefix, ...name, suffix].filter(Boolean).join(' ');
}
