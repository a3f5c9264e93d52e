import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';
import { escapePattern } from '@/lib/domain/foldText';

// Unicode puts the vowels and finals that a letter can still grow into right after it.
const LAST_VOWEL: Record<string, string> = {
  ㅗ: 'ㅗㅣ',
  ㅜ: 'ㅜㅣ',
  ㅡ: 'ㅡㅣ',
};
const LAST_FINAL: Record<string, string> = {
  ㄱ: 'ㄱㅅ',
  ㄴ: 'ㄴㅎ',
  ㄹ: 'ㄹㅎ',
  ㅂ: 'ㅂㅅ',
};

// Phone keyboards join a consonant that is typed twice.
const DOUBLED: Record<string, string> = {
  ㄲ: 'ㄱ',
  ㄸ: 'ㄷ',
  ㅃ: 'ㅂ',
  ㅆ: 'ㅅ',
  ㅉ: 'ㅈ',
};

function startingWith(consonant: string): string {
  return `[${consonant}${combineCharacter(consonant, 'ㅏ')}-${combineCharacter(consonant, 'ㅣ', 'ㅎ')}]`;
}

function finished(character: string): string {
  const single = DOUBLED[character];
  if (single)
    return `(?:${startingWith(character)}|${startingWith(single)}{2})`;
  if (canBeChoseong(character)) return startingWith(character);
  // Keyboards join two initials such as ㅂ and ㅅ into one letter.
  if (/[ㄱ-ㅎ]/.test(character))
    return [...disassemble(character)].map(startingWith).join('');
  return escapePattern(character);
}

/** 미 may yet become 민, and the ㅈ of 믽 may move on to start 지. */
function halfTyped(character: string): string {
  const letters =
    /[가-힣]/.test(character) && disassembleCompleteCharacter(character);
  if (!letters) return finished(character);
  const { choseong, jungseong, jongseong } = letters;
  if (!jongseong)
    return `[${character}-${combineCharacter(choseong, LAST_VOWEL[jungseong] ?? jungseong, 'ㅎ')}]`;

  const grown = `[${character}-${combineCharacter(choseong, jungseong, LAST_FINAL[jongseong] ?? jongseong)}]`;
  const movedOn =
    combineCharacter(choseong, jungseong, jongseong.slice(0, -1)) +
    startingWith(jongseong.slice(-1));
  const single = DOUBLED[jongseong];
  const parted = single
    ? `|${combineCharacter(choseong, jungseong, single)}${startingWith(single)}`
    : '';
  return `(?:${grown}|${movedOn}${parted})`;
}

/** The Hangul rules live in the query's pattern, so names need no taking apart. */
export function searchPattern(word: string, isBeingTyped: boolean): RegExp {
  const characters = [...word];
  const last = characters.pop() ?? '';
  return new RegExp(
    characters.map(finished).join('') +
      (isBeingTyped ? halfTyped(last) : finished(last)),
  );
}
