import { isPlainName } from '@/extraction/domain/isPlainName';
import { nameLikeness } from '@/extraction/domain/nameLikeness';
import { asExtras, type Entry } from './entry';
import { readHeading } from './headings';
import { hasLetter, holdsFullName, withoutLabel } from './names';
import type { ListSettings } from './pastedList';
import { mean } from './ranking';

const TOTAL =
  /^(?:합 ?계|총 ?계|소계|총합|총원|평균|총? ?인원|문의처?|(?:grand |sub)?totals?|average|questions)(?!\p{L})|^(?:총|이상) ?\d|^(?:계|sum|count)\P{L}*명?$|^\d+ ?(?:명|people|players|students|rows)$/iu;
const TITLE =
  /(?:명단|명부|목록|연락망|주소록|출석부|명렬표?|현황)(?![가-힣])|\b(?:roster|directory|sign-?ups?|contacts|attendees|waitlist|(?:class|team|contact|phone|guest|member) list)\b|^#+ |^[-=─]{3}|^(?:\d{1,3} ?(?:조|반|팀|기|학년) ?){1,3}$|^(?:team|group) \w$|^sep=|^\d{4}년 \d+월|^\w+day, \w+ \d/i;
const SENTENCE =
  /(?:니다|[세어아해예에네게까나]요)\P{L}{0,9}$|[ㅋㅎㅠ]{2}|^(?:[네넵넹예응]+|사진(?: \d+장)?|동영상|이모티콘|끝|ok|okay|yes|no)[.~]*$|\b(?:please|thanks|thank you|hello|hi (?:all|everyone)|omitted|sounds good|here (?:is|are)|sent from)\b/iu;
// These may also stand around a name.
const HEADLINE =
  /[:：?!]$|^[[<【〈《][^\]>】〉》]*.$|공지|안내|\b(?:members|players|parents|students|coaches)$/i;
const MIN_LIKENESS = 0.5;
const MAX_HEADER_WORDS = 12;

function isHeader(text: string): boolean {
  const words = text.split(/[ ,/|]+/, MAX_HEADER_WORDS);
  const { role, owner } = readHeading(text);
  return (
    !!role &&
    (words.length === 1
      ? !owner
      : /\b(?:name|number)s?$|^\S \S$/i.test(text) ||
        words.every((word) => readHeading(word).role))
  );
}

const silence = (entry: Entry): Entry => ({
  ...entry,
  text: '',
  phone: null,
  writtenPhone: '',
  extras: asExtras(entry),
  place: 'aside',
});

/** Passes over titles, headers, totals and chatter, by their words. */
export function dropAsides(entries: Entry[], settings: ListSettings): Entry[] {
  const isAside = ({ text, phone }: Entry) =>
    !hasLetter(text) ||
    TOTAL.test(text) ||
    (!phone &&
      (isHeader(text) ||
        TITLE.test(text) ||
        SENTENCE.test(text) ||
        (HEADLINE.test(text) &&
          (/\w[:!]$/.test(text) || !holdsFullName(text, settings)))));
  return entries.map((entry) =>
    entry.text &&
    isAside(entry) &&
    withoutLabel(entry.text, settings) === entry.text
      ? silence(entry)
      : entry,
  );
}

/** Where people come with a number, a bullet or cells, a line with none must read as a name. */
export function dropStrays(entries: Entry[], settings: ListSettings): Entry[] {
  const isListed = ({ phone, marks, place, extras }: Entry) =>
    !!phone || marks.length + extras.length > 0 || place === 'heading';
  const named = entries.filter(({ text }) => text);
  const [first, ...rest] = named;
  const isChat = entries.some(({ lines }) => lines[0]?.sender);
  if (!isChat && (rest.length < 2 || mean(named, isListed) < 0.5))
    return entries;

  const isStray = (entry: Entry) => {
    const { text, phone, marks, place } = entry;
    if (phone || place === 'heading' || marks.length > 0) return false;
    if (withoutLabel(text, settings) !== text) return false;
    // An unknown title or header is the one line that lacks what all the others have.
    const allOthers = (has: (other: Entry) => unknown) =>
      entry === first && rest.length > 1 && rest.every(has);
    if (allOthers((other) => other.marks.length > 0) && !isChat) return true;
    if (holdsFullName(text, settings)) return false;
    if (isListed(entry)) return isChat || allOthers((other) => other.phone);
    return isChat || !isPlainName(text) || nameLikeness(text) < MIN_LIKENESS;
  };
  return entries.map((entry) =>
    entry.text && isStray(entry) ? silence(entry) : entry,
  );
}
