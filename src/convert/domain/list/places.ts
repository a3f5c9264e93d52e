import { groupInto } from '@/lib/domain/groupInto';
import { NO_NAME, type Clues, type Name } from './clues';
import { PARENT_LABEL } from './headings';
import { findNumber, isWords, splitParts, type Part } from './parts';
import { best, mean, type Cell, type Entry, type Line } from './records';
import { rejoinName, type Item } from './runs';

export const FIRST_PLACE_BONUS = 0.25;

/** How much a column reads like the people of a list. Towns and teams repeat, and people hardly do. */
export const weighColumn = (names: Name[]) =>
  mean(names, ({ weight }) => weight) *
  (0.5 + new Set(names).size / names.length / 2);

/** A label beside the name stays in it, but as a column of its own that the user can move. */
function nameCells({ text, bare, isPlain }: Name): Cell[] {
  const name = (!isPlain && bare) || text;
  const sides = text.split(name).map((side) => side.match(/\S+/g) ?? []);
  const [before = [], after = []] = sides;
  return [...before, name, ...after].map((piece, at) => {
    return { column: `name ${at - before.length}`, text: piece, role: 'name' };
  });
}

/** Other things being equal, a name is introduced or comes first, before the number and outside brackets. */
function placesOf({ parts, isInRun }: Item) {
  const words = parts.filter(isWords);
  const end = parts.findIndex(({ phone }) => phone);
  const leading = end < 0 ? words : parts.slice(0, end).filter(isWords);
  const hasSureName = words.some(({ name }) => name.isSure);
  const isNameNext = leading[1]?.name.isPossible;
  function rank({ gap, kind, name }: Part, at: number): number {
    // A parent answers a child's phone.
    if (PARENT_LABEL.test(gap) && leading[at] && end > 0) return 4;
    const next = words[at + 1]?.gap ?? '';
    const isLabel = next.includes(':');
    const isLead = isLabel || (next === ' - ' && !name.isLikely && isNameNext);
    if ((isLead && isInRun) || !leading[at] || /[([]/.test(gap)) return -2;
    if (kind === 'introduction') return 2;
    if (at > 0 || (isLabel && !name.isLikely)) return 0;
    // Dave outweighs Morgan Stanley, though not a name that is sure.
    return name.isLikely && !isLabel && !hasSureName ? 2 : 1;
  }
  return words.map((part, at) => {
    return { part, rank: rank(part, at), place: `${at} of ${leading.length}` };
  });
}

function readItem(item: Item, weights?: Map<string, number>): Entry {
  const { line, parts, isInRun } = item;
  const chosen = best(placesOf(item), ({ part: { name }, place, rank }) => {
    const weight = (name.weight + (weights?.get(place) ?? name.weight)) / 2;
    return weight + (name.weight > 0 ? rank * FIRST_PLACE_BONUS : -1);
  })?.part;
  const number = findNumber(parts);
  const nameAt = chosen ? parts.indexOf(chosen) : 0;
  const cells = parts.flatMap((part, at): Cell[] => {
    if (part === chosen) return nameCells(part.name);
    const role = part === number ? 'number' : 'leftOut';
    const column = part === number ? role : `${part.kind} ${at - nameAt}`;
    return [{ column, text: part.text, role }];
  });
  return {
    shape: isInRun ? 'run' : chosen?.kind === 'sentence' ? 'sentence' : 'line',
    line,
    lines: [line],
    name: chosen?.name ?? NO_NAME,
    phone: number?.phone ?? null,
    cells,
    isIntroduced: chosen?.kind === 'introduction',
    hasLead:
      chosen !== parts.find(isWords) || cells[nameAt]?.column !== 'name 0',
  };
}

/** Stage 3 for lines: finds the place of the name in items of one form, and makes an entry of each. */
export function readItems(items: Item[]): Entry[] {
  const places = groupInto(items.flatMap(placesOf), ({ place }) => place);
  const weights = new Map<string, number>();
  for (const [place, alike] of places)
    weights.set(place, weighColumn(alike.map(({ part }) => part.name)));
  return items.map((item) => readItem(item, weights));
}

/** Reads a text that is known to be one person, such as a sender or a cell. */
export const readPerson = (text: string, line: Line, clues: Clues) =>
  readItem({ line, parts: rejoinName(splitParts(text, clues), clues) });
