import { count } from './count';

export const convert = {
  title: 'Convert',
  subtitle: 'One name, any format',
  category: 'Category',
  name: 'Name',
  nameHint: 'Name or list',
  clear: 'Clear name',
  collapse: 'Collapse',
  contacts: 'Contacts',
  pick: 'Pick from contacts',
  result: 'Result',
  resultHint: 'Type a name or pick a contact',
  noNames: 'No name was found in this text.',
  nameTooLong: (limit: number) =>
    `This text is over ${limit.toLocaleString('en')} characters. Enter one name a line.`,
  listTooLong: (limit: number) =>
    `This text is over ${limit.toLocaleString('en')} characters. Paste part of it.`,
  tooManyPeople: (limit: number) =>
    `A list holds at most ${limit} people. Paste part of it.`,
  copy: 'Copy',
  extractedFrom: (original: string) => `Extracted from '${original}'`,
  willRename: (name: string) => `Contact to rename: ${name}`,
  release: 'Let go of this contact',
  confirmTitle: 'Rename this contact?',
  confirmBody: (before: string, after: string) =>
    `'${before}' will become '${after}'.`,
  rename: 'Rename',
  saved: 'Saved to contact',
  alreadyNamed: 'The contact already has this name, so nothing was changed.',
  checkFirst: 'Look this name over, then tap Copy.',
  listReplaced: 'Your list was replaced',
  listCleared: 'Your list was cleared',
  copyAll: (amount: number) => `Copy ${amount}`,
  people(selected: number, all: number) {
    const people = all === 1 ? '1 person' : `${all} people`;
    if (selected === 0) return 'Nobody selected';
    return selected === all ? people : `${selected} of ${people}`;
  },
  guesses: {
    above: 'Above the list:',
    below: 'Below the list:',
    within: 'Unlike the other lines:',
    noShape: 'Found in',
  },
  leftOut: (what: string) => `Left out: ${what}`,
  lineCount: (amount: number) => count(amount, 'line'),
  columnCount: (amount: number) => count(amount, 'column'),
  show: 'Show',
  hide: 'Hide',
  bringIn: (line: string) => `Add to the list: ${line}`,
  columns: 'Columns',
  unnamedColumn: (position: number) => `Column ${position}`,
  asYear: (sample: string, year: string) => `${sample}, as ${year}`,
  roles: {
    name: 'Name',
    number: 'Number',
    before: 'Before the name',
    after: 'After the name',
    leftOut: 'Left out',
  },
  addToContacts: 'Add to contacts',
  batch: 'Batch convert',
  batchHint: (limit: number, category: string) =>
    `Rename up to ${limit} contacts to ${category}, with a preview first.`,
  emptyTitle: 'Create your first format',
  emptyBody:
    'Save how each group writes its names, then turn any name into that format.',
};
