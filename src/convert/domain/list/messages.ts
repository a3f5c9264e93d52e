import { groupInto } from '@/lib/domain/groupInto';
import { hasLetter } from '@/lib/domain/cleanText';
import { type Clues } from './clues';
import { findMembers } from './members';
import { readPerson } from './places';
import type { Entry, Line } from './records';
import { passesNumberOn, speaksOfSelf } from './sentences';
import { readLines } from './stacks';

const PLACE_OR_NUMBER_FIRST = /\b(?:from|in|at|near) [A-Z]|^[\d ()+.-]{9}/;
// In Korea, a number that is no mobile is a shop's or an office's.
const KOREAN_LANDLINE = /^\+82(?!1[016-9])/;
const CORRECTION = /typo|meant|wrong|correct|oops|잘못|오타|수정|정정|아니/i;

/** `@Nora` says whom a message is for, and not whose the number is. */
const isMention = ({ name, line }: Entry) =>
  name.isPossible && line.text.includes(`@${name.text}`);

/** The sender with the message's number, who is only a guess if it may be another's. */
function asSenders(entry: Entry, sender: Entry, isOwn: boolean): Entry {
  const { line, phone, cells } = entry;
  const mayBeAnothers =
    isMention(entry) || KOREAN_LANDLINE.test(phone?.key ?? '');
  const isDoubtful =
    !sender.name.weight ||
    (mayBeAnothers && !isOwn) ||
    passesNumberOn(line.text, sender.name.text);
  const number = cells.filter(({ role }) => role === 'number');
  return { ...sender, phone, cells: [...sender.cells, ...number], isDoubtful };
}

/** A number is the sender's, unless the message names someone. */
function findOwner(entry: Entry, sender: Entry, isOnly: boolean): Entry {
  const { name, line, lines, shape } = entry;
  const isOther = !sender.name.text.includes(name.text);
  if (isOther ? entry.isIntroduced : name.isFull) {
    // The sender's name shows where that in 박은이에요 ends.
    const isCut =
      !isOther && sender.name.isPlain && line.text.includes(sender.name.text);
    return isCut ? { ...entry, name: sender.name } : entry;
  }

  const isOwn = lines.some(({ text }) => speaksOfSelf(text));
  if (isOther && isMention(entry)) return asSenders(entry, sender, isOwn);
  const rest = line.text.replace(name.text, '').replace(/\([^(\d]*\)/, '');
  // A place or a greeting may stand beside the number, and anything on the line below.
  const isUnknown = isOnly && sender.name.isLikely && !name.hasKnownPart;
  const isLoose = isUnknown || PLACE_OR_NUMBER_FIRST.test(line.text);
  const isBelow = lines.some(({ index }) => index < line.index);
  const mayBeAside = name.isSure ? isOwn && shape === 'sentence' : isLoose;
  if (name.isSure || (name.isFull && !isOwn && !rest.startsWith('!')))
    return { ...entry, isDoubtful: mayBeAside || isBelow };
  // One word is a name in `Nora 202-555-0141`, but not in `Cool, 202-555-0141`.
  const standsAlone = name.isPlain && !hasLetter(rest) && !/[,!?]/.test(rest);
  if (standsAlone && isOther && name.isPossible && !isOwn)
    return { ...entry, isDoubtful: !name.isLikely };

  return asSenders(entry, sender, isOwn);
}

/** The records of a chat: the lists that were sent, and whoever gave a number or their name. */
export function readMessages(lines: Line[], clues: Clues): Entry[] {
  const ownNames = new Map<string, Entry>();
  const bySender = groupInto(lines, (one) => /\d/.test(one.text) && one.sender);
  const lastNumbers = new Map<string, Entry>();

  function readNumber(entry: Entry, account: string): Entry {
    const sender = ownNames.get(account)?.name.text ?? account;
    const from = readPerson(sender, entry.line, clues);
    const owner = findOwner(entry, from, !bySender.get(account)?.[1]);
    // Of one person's two numbers, the second counts only if it mends the first.
    const key = `${account}\n${owner.name.text}`;
    const last = lastNumbers.get(key) ?? owner;
    const mends = CORRECTION.test(entry.line.text) || !last.phone?.isComplete;
    if (last.phone?.key !== owner.phone?.key)
      (mends ? last : owner).isDoubtful = true;
    if (!owner.isDoubtful) lastNumbers.set(key, owner);
    return owner;
  }

  function readName(entry: Entry, account: string): Entry[] {
    const { name, shape, isIntroduced: isTold } = entry;
    if (shape !== 'line' || !name.isPossible) return [];
    const isSender = name.text.includes(account) || account.includes(name.text);
    // WhatsApp shows a stranger as their number.
    const phone = name.isFull || isTold ? clues.number(account) : null;
    if (!phone && !isSender && !name.isSure) return [];
    if (name.isFull && name.isPlain) ownNames.set(account, entry);
    return [{ ...entry, phone, isDoubtful: !phone && (isTold || !isSender) }];
  }

  const messages = [...groupInto(lines, ({ block }) => block).values()];
  const found = messages.flatMap((message) => {
    const entries = readLines(message, clues);
    const members = entries.length > 1 ? findMembers(entries) : new Set();
    return entries.flatMap((entry) =>
      members.size > 1
        ? { ...entry, isDoubtful: !members.has(entry) }
        : (entry.phone ? readNumber : readName)(entry, entry.line.sender ?? ''),
    );
  });

  // Where most messages give a name and none a number or a list, names were asked for.
  const areMany = found.length > Math.max(1, messages.length / 2);
  const areBare = found.every(({ phone, line }) => !phone && !line.mark);
  if (areMany && areBare) for (const entry of found) entry.isDoubtful = false;
  return found.map((entry) => ({ ...entry, shape: 'message', hasLead: false }));
}
