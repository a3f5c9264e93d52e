export const storage = {
  unreadable: 'Some stored data could not be read. No contact was changed.',
  unwritable: 'Could not store this change. It lasts until the app closes.',
  newer: 'Your data is from a newer version. Update the app to store changes.',
};
