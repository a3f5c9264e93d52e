import { hasBatchim } from 'es-hangul';
import { nameLikeness } from '@/extraction/domain/nameLikeness';
import {
  holdsKoreanFullName,
  isSurname,
  isTrailingSurname,
} from '@/extraction/domain/words/alphabeticNames';
import { readWords } from '@/extraction/domain/words/readWords';

/** Degrees of `nameLikeness`. */
export const [POSSIBLE, LIKELY, SURE] = [0.4, 0.6, 0.8];

// These words tell a sentence from a name.
const ENGLISH =
  "the|is|are|was|am|for|with|your?|we|our|i['’](?:m|ll|ve|d)|im|it['’]?s|it|this|that|please|pls|thanks?|thx|hi|hiya|hello|hey|dear|welcome|regards|sincerely|cheers|t?here|have|has|not|but|if|at|from|all|everyone|sorry|mines?|me|yes|yep|yeah|okay|sure|same|too|just|call|text|ring|ask|add|contact|will do|(?:mon|tues|wednes|thurs|fri|satur)day";
const KOREAN =
  '[가-힣](?:니다|십시오|요|요일|죠|[한온간된린는했있없었았이]다|에게|한테)(?![가-힣])|^저는 ';
const WORD = `(?:^|\\s)(?:${ENGLISH})(?:['’]s)?(?![^ ,.!?])`;
const SENTENCE = new RegExp(`${WORD}|${KOREAN}|[でま]す|ください`, 'i');
const SENTENCE_WORDS = new RegExp(WORD, 'gi');
// These are names too, unless they alone are in lower case.
const LINKING_WORD = /^[^A-Z]*[A-Z].* (?:to |an |on$)/;
// Mary Ann Ring, Jin You and Hi Tran are people.
const TITLE_CASE = /^([A-Z]\S+)(?: [A-Z][a-z]+| IT){1,3}$/;
const NAME_OPENER =
  /^(?:Hi|You|Im|The|Me) (?:(?=\S+$)|[^aeiou]{0,3}[aeiouwy]*[^aeiou ]{0,2} )/;
const MAX_NAME_WORDS = 7;
const MAX_SENTENCE_LENGTH = 400;

const CAPITALIZED = "[A-ZÀ-ÞĀ-Ž][A-Za-zÀ-ɏḀ-ỿ'’-]+";
const NAME = new RegExp(
  `${CAPITALIZED}(?: (?:(?:v[ao]n|de[rnl]?|d[aiu]|l[ae]|bin|al) )*${CAPITALIZED})*|[가-힣]{2,}|[一-鿿]{2,}(?: [一-鿿]+)?`,
  'g',
);
const PARTICLE =
  /(?:입니다|이에요|[예에]요|이?라고|이고|이구요|인데요?|[님씨]?(?:에게|한테|께)|[님씨][은이의]?|['’]s)$|(?<=[가-힣]{3})(?:이?요|[은는이가의도임])$/;
const BEFORE_OWNER =
  /(?:\b(?:i['’]?m|i am|this is|it['’]?s|name is|name['’]s|add)|저는|이름은) $/i;
const AFTER_OWNER =
  /^(?: here\b|['’]s (?:number|cell|mobile|phone|is)| ?(?:입니다|이에요|[예에]요|이?라고|이고|이구?요|인데|です)|[님씨]? (?:전화)?번호)/;

const FIRST_PERSON =
  /\b(?:my (?:new )?(?:num|no\b|cell|mob|phone)|(?:me?ine|me|i)\b)|(?:^|\s)(?:[제내] ?(?:[꺼거것건]|번호|연락처)|(?:[저나][는도두]?|[전난]|여기)요?(?![가-힣]))|[我私]/i;
// These read like people, but are about the list: a mail's header, whom to ask, an example, a dial-in line, "Table 1, Table 2".
const ABOUT_THE_LIST = [
  /^(?:from|to|b?cc|subject|venue|location|where|agenda|안건|장소|위치|보낸 ?사람|받는 ?사람|참조|제목) ?:/i,
  /^[^가-힣]{0,3}(?:문의(?:처|는|사항)?|작성자)(?![가-힣])|\b(?:questions|queries|enquiries)\b/i,
  /^(?:[^\d ]{1,20} ){2,9}[\d-]{9,13} ?번?으?로 (?:문자|연락|전화|문의)/,
  /^\(?(?:e\.g\.|(?:ex|example|예시?) ?[):])/i,
  /^\+[\d ()-]{9,20}(?:,,\S+)? (?:US|United \w+)\b/,
  /^(\D{2,20}) [A1]\t\1 [B2]\b/,
];

const SOMEONE_ELSES = [
  /\b(?:his|her|their|the \w+|(?!here|that|it)\w+['’]s) (?:number|phone|cell|is(?! [a-z]{3}))\b(?!\D{0,80}[?.!] (?:I|mine)\b)/i,
  /\d{4} ?\?|누구|\bwho(?:se| is|['’]s th)/i,
  /(?:\b(?:the \w+|him|her|them)(?: on| at)?(?= )|\bis on|\bhers|your number|[가-힣][^\s요다폰화뀐할단인제내새!.,~] (?:전화)?번호는?)[:?]? \(?\d\d/i,
];
// "reach Dave at 202…" and 최지훈은 010…
const BEFORE_NUMBER =
  /\b[A-Z][a-z]+(?=(?: [a-z]+){1,2}:? \(?\d{3})|(?<= is )[A-Z][a-z]+(?= \(?\d{3})|[가-힣]{3}(?=[은는꺼] \d{3})/;
const PERSON_AND_NUMBER =
  /^[a-z가-힣]+?(?<![요다]) ?(?:전화|번호|연락처|\d{3})/i;

/** Whether a message speaks of the number of a shop, a relative or anyone but its sender. */
export function passesNumberOn(text: string, sender: string): boolean {
  const [owner = ''] = BEFORE_NUMBER.exec(text) ?? [];
  if (!sender.includes(owner) && nameLikeness(owner) >= LIKELY) return true;
  if (SOMEONE_ELSES.some((phrase) => phrase.test(text))) return true;
  return readWords(text).some(({ kind, start }) =>
    kind === 'relative' || kind === 'title'
      ? PERSON_AND_NUMBER.test(text.slice(start))
      : kind === 'business' && !speaksOfSelf(text),
  );
}

/** Hides a stretch of text from later patterns, and keeps every index. */
export const maskAs = (sign: string) => (text: string) =>
  sign.repeat(text.length);
export const speaksOfSelf = (text: string) => FIRST_PERSON.test(text);
export const speaksOfList = (text: string) =>
  ABOUT_THE_LIST.some((sign) => sign.test(text));

/** The opener is the surname in Im Nayeon, and half of the given name in You Jin Lee. */
const opensName = (text: string, rest: string[]) =>
  NAME_OPENER.test(text) &&
  (nameLikeness(text) === 1 ||
    rest.some((word) => isSurname(word) && !isTrailingSurname(word)));

export function isSentence(text: string): boolean {
  const words = text.toLowerCase().split(' ', MAX_NAME_WORDS + 1);
  if (words.length > MAX_NAME_WORDS) return true;
  if (SENTENCE.test(text.replace(TITLE_CASE, '$1')))
    return !opensName(text, words.slice(1));
  return LINKING_WORD.test(text) && !holdsKoreanFullName(words);
}

/** The words of a sentence that are written like names. "I'm Nora" and "Nora's number" introduce one. */
export function findMentions(sentence: string) {
  if (sentence.length > MAX_SENTENCE_LENGTH) return [];
  const rest = sentence.replace(SENTENCE_WORDS, maskAs('.'));
  return [...rest.matchAll(NAME)].map(({ 0: word, index }) => {
    const stem = word.replace(PARTICLE, '');
    // After a vowel the ending drops its 이, so that of 김재이에요 is the name's.
    const endsInI = stem.length === 2 && word[2] === '이' && !hasBatchim(stem);
    const text = endsInI && word[3] !== '고' ? word.slice(0, 3) : stem;
    const isIntroduced =
      (BEFORE_OWNER.test(sentence.slice(0, index)) && !/['’]s$/.test(word)) ||
      AFTER_OWNER.test(sentence.slice(index + text.length));
    return { text, isIntroduced };
  });
}
