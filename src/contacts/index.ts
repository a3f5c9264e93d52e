export { openSystemSettings, reportFailure } from './book/access';
export { AccessDeniedPanel } from './book/components/AccessDeniedPanel';
export { ContactName } from './book/components/ContactName';
export { ContactSearchField } from './search/ContactSearchField';
export { LimitedAccessNotice } from './book/components/LimitedAccessNotice';
export { NoMatchPanel } from './search/NoMatchPanel';
export type {
  ContactSummary,
  ContactWithPhones,
} from './domain/book/addressBook';
export { useContactList } from './book/contactListQuery';
export { sortByName, useContactSearch } from './search/useContactSearch';
export { nameFirstFew } from './writing/undoMessages';
export { useCanUndo, useUndoRenames } from './writing/useUndoRenames';
export { nameToShow } from './book/nameToShow';
export { pickContact, refreshContact } from './book/pickContact';
export { SampleNotice } from './sample/SampleNotice';
export { SamplePickerHost } from './sample/SamplePickerHost';
export { NumberEnding } from './book/components/NumberEnding';
export { isNameTaken, readContactsWithPhones } from './book/readContacts';
export {
  changesQuery,
  forgetRenames,
  onContactsWritten,
  readChanges,
  runRenames,
  runUndo,
  settleRenames,
} from './writing/changes';
