import { cleanText } from '@/lib/domain/cleanText';
import { hasHangul, hasLetter } from './names';

export interface Line {
  /** The whole line, cleaned. */
  text: string;
  /** Without its chat frame. Tabs stay, a wide gap is `\f` and a break in a quoted cell `\v`. */
  body: string;
  /** The time and sender that a chat puts before a message. */
  frame: string;
  sender: string | null;
  followsGap: boolean;
  /** A line without words takes this from the line above. */
  isKorean: boolean;
}

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const WIDE_GAP = / {2,}/g;
const QUOTED_CELL = /(^|[\t,;])("[^"]*(?:""[^"]*)*")(?=[\t,;]|$)/gm;

const DAY = String.raw`\d{1,4}(?:[./-]|년) ?\d\d?(?:[./-]|월) ?\d{1,4}[.일]?|[A-Z][a-z]{2,8} \d\d?, \d{4}`;
const TIME = String.raw`(?:오[전후] ?|[AP]M )?\d\d?:\d\d(?::\d\d)?(?: ?[APap]\.? ?[Mm]\.?)?`;
const MOMENT = `(?:(?:${DAY}),? (?:at )?${TIME}|${TIME}(?:, (?:${DAY}))?)`;
const CHAT_FRAME = new RegExp(
  [
    // KakaoTalk on a computer
    String.raw`^\[([^\t]{1,60}?)\] \[${TIME}\]`,
    // WhatsApp on an iPhone or a computer
    String.raw`^\[${MOMENT}\] ([^:\t]{1,60}):`,
    // WhatsApp on Android, whose own notices have no sender
    String.raw`^${MOMENT} - ([^:\t]{1,60}):|^(?:${DAY}), ${TIME} - [^:\t]*$`,
    // Any chat that gives only the time
    String.raw`^\[${MOMENT}\]`,
    // KakaoTalk on a phone
    String.raw`^${MOMENT}, ([^:\t]{1,60}) :`,
  ].join('|'),
);

/** Keeps a row on one line. Quotes around tabs and breaks are strays from two rows. */
const foldQuotedCells = (text: string) =>
  text.replace(QUOTED_CELL, (whole, before: string, cell: string) =>
    cell.includes('\t') ? whole : before + cell.replace(/\n/g, '\v'),
  );

/** The lines that show anything. */
export function splitLines(rawText: string, limit: number): Line[] {
  const lines: Line[] = [];
  let sender: string | null = null;
  let followsGap = true;
  let isKorean = false;
  const unified = rawText.replace(/^\ufeff/, '').replace(LINE_BREAK, '\n');
  for (const raw of foldQuotedCells(unified).split('\n')) {
    if (lines.length === limit) break;
    const text = raw && cleanText(raw);
    if (text) {
      const cleaned = raw
        .replace(WIDE_GAP, '\f')
        .replace(/[^\t\v\f]+/g, cleanText);
      const [frame = '', ...senders] =
        CHAT_FRAME.exec(cleaned.replace(/\f/g, ' ')) ?? [];
      sender = senders.find(Boolean) ?? sender;
      const body = cleaned.slice(frame.length).replace(/^[ \f]|\f$/g, '');
      if (hasLetter(text)) isKorean = hasHangul(text);
      lines.push({ text, body, frame, sender, followsGap, isKorean });
    }
    followsGap = !text;
  }
  return lines;
}
