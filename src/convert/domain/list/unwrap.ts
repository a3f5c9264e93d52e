import { cleanText, hasLetter } from '@/lib/domain/cleanText';
import { withAsciiSigns } from '@/lib/domain/phoneNumber';
import { mayHoldNumber } from './clues';
import { most, type Line } from './records';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const QUOTED_CELL = /(?:^|[\t,;])"[^"\t]*(?:""[^"\t]*){0,50}"(?=[\t,;]|$)/gm;
const RULE = /^(?:[-=_*~─━—|:+ ]{3,}|```\w*|sep=.)$/;
const MARKDOWN_LINK =
  /\[([^[\]\n]{0,80})\]\((?:https?:|mailto:|tel:|[./#])[^()\n]*\)/g;
const MARKUP =
  /!\[[^[\]\n]{0,80}\]\([^()\n]*\)|<\/?(?:[abip]|br|img|su[bp]|div|span|center|strong)(?: [^<>\n]*|\/)?>|(?<![\w"]):[a-z_]{2,30}:\B/g;
const LIST_NUMBER = String.raw`\d{1,3}(?:\.(?!\d)|\)(?! ?\d{3})|\ufe0f?\u20e3| ?[-:](?= ?[^\d ]))|[(\[#]\d{1,2}[)\].]?(?! ?\d)|[①-⑳❶-❿]|[a-z가나다라마바사][.)](?=\s)`;
const BULLET = String.raw`[-*+>]+(?=\s)|-(?!\d)|[oㅇ](?=\s)|[•·・ㆍ‣⁃※→■-◿☐-☒\uf0a7\uf0b7]|[☀-➿⭐\ud83c-\ud83e\udc00-\udfff\ufe0f\u200d]{1,12}(?=\s)`;
const MARK = new RegExp(
  String.raw`^\s*(?:(?:${LIST_NUMBER}|${BULLET}|#{1,6}(?= )|\[[ xX]?\])\s*){1,3}`,
);

const HALF_DAY = String.raw`(?:오[전후]|午[前後]|[上下]午|[AaPp]\.? ?[Mm]\b\.?)`;
const TIME = String.raw`(?:${HALF_DAY} ?)?\d\d?[:.]\d\d(?:[:.]\d\d)?(?: ?${HALF_DAY})?`;
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6}';
const DAY = String.raw`(?:\d{1,4}[./년월-] ?\d\d?(?:[./월-] ?\d{1,4})?[.일]?|(?:${MONTH} \d\d?(?:[a-z]{2})?|\d\d? ${MONTH})(?:,? \d{4})?|[A-Z][a-z]{1,5}day|오늘|어제)`;
const STAMP = String.raw`[\[(]?(?:${DAY},? {1,2}(?:[^\s\d]{1,3} )?)?${TIME}(?:, ${DAY})?[\])]?`;
const atStart = (pattern: string) => new RegExp(`^${pattern}`);

// Each gives the sender, and ends where the message begins.
const MESSAGE_STARTS = [
  // KakaoTalk on Windows
  String.raw`\[(.{1,60}?)\] ?\[${TIME}\] ?`,
  // KakaoTalk on a phone, WhatsApp, Zoom
  String.raw`${STAMP}(?:,| [-–])?\s{1,3}(?!${HALF_DAY})([^\t:"]{1,80}):(?:\s|$)`,
].map(atStart);
// KakaoTalk on a Mac and LINE export chats that look like sheets.
const CSV_MESSAGE = atStart(`(?:${STAMP},"([^"]*)",|Date,User.*)`);
const TABBED_MESSAGE = atStart(`${STAMP}\t([^\t]*)\t(?=([^\t]*)$)`);
// Slack, Discord, Telegram, Webex and Teams put the sender on a line above the message.
const SENDER_LINES = [
  String.raw`(?!${STAMP}$)([^\t:]{1,60}?)(?: [—–-]|[,:])?(?: {1,4}|(?=\[))${STAMP}(?::|,? \(?(?:[Ee]dited|..됨)\)?)?$`,
  String.raw`(?:From|보낸 ?사람) ?: ?([\d ()+-]{9,20})$`,
  String.raw`(?=\[)${STAMP} ([^\t:\d]{1,60})$`,
].map(atStart);
const STAMP_UNDER_SENDER = new RegExp(
  `^(?!(?:\\S+ ){4})([^0-9:.!?\n]{1,40})\n *(${STAMP})$`,
  'gm',
);
// The app's own notices, and the message that a reply or a reaction quotes, have others' numbers.
const QUOTED = '["“][^"“”]*["”]';
const NOT_THEIR_WORDS = new RegExp(
  `^${STAMP}(?:[,:] | - |$).*|(?<=[a-z] )${QUOTED}(?! [A-Z])|${QUOTED} ?에`,
);
const ZOOM_FRAME =
  /^(?:From|시작|발신자) | (?:대상|수신자) .*| [Tt]o (?:[Ee]veryone|Me\b|.*\((?:Direct|Priv)).*| to [A-Z].*| ?님이 모두에게/g;

/** A sheet quotes a cell that has line breaks. If that cell is all there is, its lines are the list. */
function splitRows(pasted: string): string[] {
  const text = (/^"([^"]*)"$/.exec(pasted.trim())?.[1] ?? pasted)
    .replace(LINE_BREAK, '\n')
    .replace(MARKUP, ' ')
    .replace(MARKDOWN_LINK, '$1')
    .replace(/\*\*/g, '')
    .split(/([\t\n]| {2,})/)
    .map((piece, at) => (at % 2 ? piece : cleanText(piece)))
    .join('')
    .replace(QUOTED_CELL, (cell) => cell.replace(/\n/g, ' '))
    .replace(STAMP_UNDER_SENDER, '$1 $2');
  return withListNumbers(text).split('\n');
}

/** Unlike a sheet, a chat has no header, and words and numbers share its last column. */
function isTabbedChat(rows: string[]): boolean {
  const tabbed = rows.filter((row) => /\t[^\t]+\t/.test(row));
  const messages = tabbed.map((row) => TABBED_MESSAGE.exec(row)?.[2]);
  const said = messages.join();
  return messages.every(Boolean) && hasLetter(said) && mayHoldNumber(said);
}

function findMessageStarts(rows: string[]): RegExp[] {
  const occurs = (pattern: RegExp) => rows.some((row) => pattern.test(row));
  const isAboveMessages = (pattern: RegExp) => {
    const below = rows.filter((_, at) => pattern.test(rows[at - 1] ?? ''));
    return below.length > 1 && most(below, (row) => !pattern.test(row));
  };
  if (rows[0] === 'Date,User,Message') return [CSV_MESSAGE];
  if (isTabbedChat(rows)) return [TABBED_MESSAGE];
  const starts = MESSAGE_STARTS.filter(occurs);
  return starts.length > 0 ? starts : SENDER_LINES.filter(isAboveMessages);
}

/** Bare numbers are list numbers only if they count up from one: `23 김민지` has a year. */
function withListNumbers(text: string): string {
  let count = 0;
  const numbered = text.replace(/^[1-9]\d*(?= \D)/gm, (number) =>
    Number(number) === count + 1 ? `${(count += 1)}.` : number,
  );
  return count > 1 ? numbered : text;
}

/** Stage 1: the lines of the text, with chat stamps, Markdown and bullets set apart. */
export function unwrap(pasted: string, templates: readonly string[]): Line[] {
  const rows = splitRows(pasted);
  const messageStarts = findMessageStarts(rows.filter(Boolean));
  const lines: Line[] = [];
  let block = 0;
  let sender: string | null = null;

  for (const row of rows) {
    const source = cleanText(row);
    const start = messageStarts.find((pattern) => pattern.test(row))?.exec(row);
    const isBlank = !source || RULE.test(source);
    if (start || isBlank) block += 1;
    if (isBlank) continue;
    if (start) sender = cleanText(start[1] ?? '').replace(ZOOM_FRAME, '');

    const said = row.slice(start?.[0].length);
    const body = messageStarts[0] ? said.replace(NOT_THEIR_WORDS, '') : said;
    const signs = MARK.exec(withAsciiSigns(body.slice(0, 40)))?.[0] ?? '';
    const mark = templates.some((one) => one.startsWith(signs)) ? '' : signs;
    const text = body.slice(mark.length);
    lines.push({ index: lines.length, block, source, mark, text, sender });
  }
  return lines;
}
