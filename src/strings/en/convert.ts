import { count } from './count';

export const convert = {
  title: 'Convert',
  subtitle: 'One name, any format',
  category: 'Category',
  name: 'Name',
  nameHint: 'Name or list',
  clear: 'Clear name',
  contacts: 'Contacts',
  pick: 'Pick from contacts',
  pickHint: 'Pick a contact to save the result to it.',
  pickedHint: 'Check the result, then save it.',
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
  keepLabel: 'Keep the label',
  maybeLabelled: 'Part of this may be a label.',
  leftOut: (what: string) => `Left out: ${what}`,
  keepClutter: 'Keep it',
  clutterKept: 'The whole text is kept.',
  removeClutter: 'Only the name',
  youTyped: (typed: string) => `You typed '${typed}'`,
  useTyped: 'Use it',
  labelKept: 'The old label is kept.',
  removeLabel: 'Take it off',
  willRename: (name: string) => `Contact to rename: ${name}`,
  release: 'Let go of this contact',
  confirmTitle: 'Rename this contact?',
  confirmBody: (before: string, after: string) =>
    `'${before}' will become '${after}'.`,
  rename: 'Rename',
  saved: 'Saved to contact',
  alreadyNamed: 'The contact already has this name, so nothing was changed.',
  manyAtOnce: 'Many at once',
  pasteList: 'Paste a list',
  pasteListHint: (limit: number) =>
    `Up to ${limit} people from a chat or sheet, to copy or add to contacts.`,
  listHint: 'Copy takes them all, one a line.',
  firstOf: (amount: number) => `First of ${amount} names`,
  oneByOne: 'Tap to copy one',
  lineCount: (amount: number) => count(amount, 'line'),
  columnCount: (amount: number) => count(amount, 'column'),
  show: 'Show',
  leftOutTitle: 'Left out of the list',
  leftOutBody:
    'These were not read as names, or repeat someone. To bring one in, edit the text in the field.',
  unnamedColumn: 'A column',
  addToContacts: 'Add to contacts',
  batch: 'Batch convert',
  batchHint: (limit: number, category: string) =>
    `Rename up to ${limit} contacts to ${category}, with a preview first.`,
  emptyTitle: 'Create your first format',
  emptyBody:
    'Save how each group writes its names, then turn any name into that format.',
};
