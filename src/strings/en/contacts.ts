export const contacts = {
  noName: 'No name',
  search: 'Search contacts',
  clearSearch: 'Clear search',
  noMatch: 'No contacts match',
  noMatchBody: 'Try fewer letters, or initial consonants such as ㄱㅁㅈ.',
  numberEnding: (digits: string) => `Number ends in ${digits}`,
  deniedTitle: 'Contacts access is off',
  deniedBody:
    'It is needed to read the name you pick and write the new one back. You can still type a name and copy it.',
  limitedTitle: 'Only some contacts are shared',
  limitedBody:
    'This app can read and rename only the contacts that you share with it.',
  shareMore: 'Share more contacts',
  openSettings: 'Open settings',
  settingsFailed: 'Could not open settings. Open them from your device.',
  notNow: 'Not now',
  pickFailed: 'Could not read that contact. Try again.',
  readFailed: 'Could not read your contacts. Try again.',
  sampleTitle: 'Pick a contact',
  sampleNotice: 'Sample address book: invented people, kept in this browser.',
  failures: {
    missing: 'Contact no longer exists',
    notShared: 'This contact is not shared with the app',
    denied: 'Contacts access is off',
    changed: 'Changed since the preview',
    alreadyThere: 'Already in your contacts',
    notRecorded:
      'Could not store the undo record, so nothing was renamed or added',
    refused: 'The phone refused the change. Try again.',
    readOnly: 'This contact is read-only, so its name is unchanged',
    entangled:
      'Not renamed, as the phone links it with another of the same name',
    unconfirmed: 'Could not confirm the new name. Check it in Contacts.',
  },
};
