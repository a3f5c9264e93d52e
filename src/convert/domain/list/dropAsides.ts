import { asAside, type Entry } from './entry';
import { readHeading } from './headings';
import { hasLetter, holdsFullName, withoutLabel } from './names';
import type { ListSettings } from './pastedList';

// Nobody, even beside a phone number.
const TOTALS_AND_NOTICES = [
  /^(?:합 ?계|총 ?계|소계|총합|총원|평균|총? ?인원|문의처?)(?![가-힣])/,
  /^(?:(?:grand |sub)?totals?|average|questions)\b/i,
  /^(?:총|이상) ?\d|^(?:계|sum|count)\P{L}*명?$/iu,
  /^\d+ ?(?:명|people|players|students|rows)$/i,
  /^(?:일시|날짜|시간|장소|회비|계좌|준비물|date|time|when|where|notes?) ?:/i,
];
const TITLES = [
  /(?:명단|명부|목록|연락망|주소록|출석부|명렬표?|현황)(?![가-힣])|\d ?명\)?$/,
  /\b(?:roster|directory|sign-?ups?|contacts|attendees|waitlist)\b/i,
  /\b(?:class|team|contact|phone|guest|member) list\b/i,
  /^(?:\d{1,3} ?(?:조|반|팀|기|학년) ?){1,3}$|^(?:team|group) \w$/i,
  /^\d{4}년 \d+월|^\w+day, \w+ \d/,
  /^#+ |^※|^[-=─`]{3}|^sep=|\w[:!]$/,
];
const CHATTER = [
  /(?:니다|[세어아해예에네게까나]요)\P{L}{0,9}$|[ㅋㅎㅠ]{2}/u,
  /^(?:[네넵넹예응]+|사진(?: \d+장)?|동영상|이모티콘|이상|끝|ok|okay|yes|no)[.~]*$/i,
  /\b(?:please|thanks|thank you|sounds good)\b/i,
  /^(?:hi|hello|hey|dear)(?:[ ,!]|$)|^(?:best|cheers)$|regards$|^안녕하세요/i,
  /\b(?:here (?:is|are)|omitted|sent from)\b/i,
];
// A title, unless it holds a name: [김민지].
const HEADLINE =
  /[:：?!]$|^[[<【〈《][^\]>】〉》]*.$|(?:공지|안내)(?![가-힣])|\b(?:members|players|parents|students|coaches)$/i;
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

/** Passes over titles, headers, totals and chatter, by their words. */
export function dropAsides(entries: Entry[], settings: ListSettings): Entry[] {
  const isAside = ({ text, phone }: Entry) => {
    const matches = (patterns: RegExp[]) =>
      patterns.some((pattern) => pattern.test(text));
    if (!hasLetter(text) || matches(TOTALS_AND_NOTICES)) return true;
    return (
      !phone &&
      (isHeader(text) ||
        matches(TITLES) ||
        matches(CHATTER) ||
        (HEADLINE.test(text) && !holdsFullName(text, settings)))
    );
  };
  return entries.map((entry) =>
    entry.text &&
    isAside(entry) &&
    withoutLabel(entry.text, settings) === entry.text
      ? asAside(entry)
      : entry,
  );
}
