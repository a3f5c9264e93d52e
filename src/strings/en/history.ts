export const history = {
  title: 'History',
  subtitle: 'Tap an entry to copy it',
  empty: 'No conversions yet',
  emptyBody: 'Names that you copy or save show up here.',
  today: 'Today',
  yesterday: 'Yesterday',
  noDate: 'Date unknown',
  earlier: 'Earlier changes',
  states: {
    saved: 'Saved',
    undone: 'Undone',
    unconfirmed: 'Could not confirm',
    pending: 'Not known yet if it was saved',
    undoing: 'Not known yet if it was undone',
  },
  added: 'Added',
  was: (name: string) => `was ${name}`,
  addedCount: (amount: number) => `${amount} added`,
  renamedCount: (amount: number) => `${amount} renamed`,
  unknownCount: (amount: number) => `${amount} unknown`,
  allUndone: 'All undone',
  cutOff: (done: number, total: number) =>
    done > 0
      ? `This batch was cut off after ${done} of ${total} contacts.`
      : `This batch of ${total} contacts was cut off.`,
  unknown:
    'Some changes are not known yet, because your contacts could not be read. History checks again when contacts access is on.',
  noLabel: 'No label',
  deletedCategory: 'Deleted category',
  deleteTitle: 'Delete this from History?',
  deleteBody: (names: string) =>
    `The change to ${names} can then no longer be undone. No contact is changed.`,
  clearAll: 'Clear all',
  clearTitle: 'Clear all history?',
  clearBody:
    'This also forgets the old names that Undo needs, so past renames can no longer be undone. No contact is changed.',
};
