export const history = {
  title: 'History',
  subtitle: 'Tap an entry to copy it',
  empty: 'No conversions yet',
  emptyBody: 'Names that you copy or save show up here.',
  today: 'Today',
  yesterday: 'Yesterday',
  saved: 'Saved',
  undone: 'Undone',
  noLabel: 'No label',
  deletedCategory: 'Deleted category',
  clearAll: 'Clear all',
  clearTitle: 'Clear all history?',
  clearBody:
    'This also forgets the old names that Undo needs, so past renames can no longer be undone. No contact is changed.',
};
