import { groupInto } from '@/lib/domain/groupInto';
import { hasLetter, type Clues } from './clues';
import { findMembers } from './members';
import { readPerson } from './places';
import type { Entry, Line } from './records';
import {
  findMentions,
  isSentence,
  passesNumberOn,
  speaksOfSelf,
} from './sentences';
import { readLines } from './stacks';

const NUMBER_OR_NAMES =
  /[\d０-９]{2}\W{0,3}[\d０-９]{2}|[,/].*[,/]|^(?:[가-힣]{2,4}$|[가-힣]{3}[ ,]+[가-힣]{3}(?![가-힣]))|^[^가-힣 ]+(?: \S+){0,2}$/;
const CORRECTION = /typo|meant|wrong|correct|oops|잘못|오타|수정|정정|아니/i;

const introducedIn = (text: string) =>
  findMentions(text).flatMap((one) => (one.isIntroduced ? one.text : []));

/** Most of a long chat is talk, which is told at a glance and need not be read. */
const isTalk = ({ text }: Line, at: number) =>
  at === 0 && !NUMBER_OR_NAMES.test(text) && introducedIn(text).length === 0;

/** A number is the sender's, unless the message names someone. */
function findOwner(entry: Entry, sender: Entry): Entry {
  const { name, line, phone } = entry;
  const isOwn = speaksOfSelf(line.text);
  const isOther = !sender.name.text.includes(name.text);
  if (isOther ? introducedIn(line.text).includes(name.text) : name.isFull)
    return entry;

  const rest = line.text.replace(name.text, '');
  if (name.isFull && (name.isSure || !(isOwn || rest.startsWith('!'))))
    return { ...entry, isDoubtful: isOwn && entry.shape === 'sentence' };
  // One word is a name in `Nora 202-555-0141`, but not in `Cool, 202-555-0141`.
  const standsAlone = name.isPlain && !hasLetter(rest) && !/[,!?]/.test(rest);
  const mayBeName = isOther && name.isPossible && !isOwn;
  if (mayBeName && (standsAlone || !sender.name.isPossible))
    return { ...entry, isDoubtful: !name.isLikely };

  const number = entry.cells.filter(({ role }) => role === 'number');
  const isDoubtful = sender.name.weight === 0 || passesNumberOn(line.text);
  return { ...sender, phone, cells: [...sender.cells, ...number], isDoubtful };
}

/** The records of a chat: the lists that were sent, and whoever gave a number or their name. */
export function readMessages(lines: Line[], clues: Clues): Entry[] {
  const ownNames = new Map<string, string>();
  const lastNumbers = new Map<string, Entry>();

  function readNumber(entry: Entry, account: string): Entry {
    const sender = ownNames.get(account) ?? account;
    const owner = findOwner(entry, readPerson(sender, entry.line, clues));
    // Of one person's two numbers, the second counts only if it mends the first.
    const key = `${account}\n${owner.name.text}`;
    const earlier = lastNumbers.get(key) ?? owner;
    const mends =
      CORRECTION.test(entry.line.text) || !earlier.phone?.isComplete;
    if (earlier.phone?.key !== owner.phone?.key)
      (mends ? earlier : owner).isDoubtful = true;
    if (!owner.isDoubtful) lastNumbers.set(key, owner);
    return owner;
  }

  function readName(entry: Entry, account: string): Entry[] {
    const { name, line } = entry;
    // WhatsApp shows a stranger as their number.
    const phone = clues.number(account);
    const isSender = name.text.includes(account) || account.includes(name.text);
    const isTold = isSentence(line.text);
    const isName = phone ? name.isFull || isTold : isSender || name.isSure;
    if (entry.shape !== 'line' || !name.isPossible || !isName) return [];
    if (name.isFull && (isSender || isTold || name.text === line.text))
      ownNames.set(account, name.text);
    return [{ ...entry, phone, isDoubtful: !phone && (isTold || !isSender) }];
  }

  const sent = lines.filter(({ sender }) => sender !== null);
  const messages = [...groupInto(sent, ({ block }) => block).values()];
  const found = messages.flatMap((message) => {
    const entries = message.every(isTalk) ? [] : readLines(message, clues);
    const members = entries.length > 1 ? findMembers(entries) : new Set();
    return entries.flatMap((entry) =>
      members.size > 1
        ? { ...entry, isDoubtful: !members.has(entry) }
        : (entry.phone ? readNumber : readName)(entry, entry.line.sender ?? ''),
    );
  });

  // Where most give a name and nobody a number or a list, names were asked for.
  const senders = new Set(sent.map(({ sender }) => sender));
  const isRollCall =
    found.length > Math.max(1, senders.size / 2) &&
    found.every(({ phone, line }) => !phone && !line.mark);
  return found.map((entry) => ({
    ...entry,
    shape: 'message',
    hasLead: false,
    isDoubtful: entry.isDoubtful && !(isRollCall && entry.name.isFull),
  }));
}
