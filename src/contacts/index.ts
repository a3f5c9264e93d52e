export { openSystemSettings, reportFailure } from './book/access';
export { AccessDeniedPanel } from './book/AccessDeniedPanel';
export { ContactName } from './book/ContactName';
export { ContactSearchField } from './search/ContactSearchField';
export { LimitedAccessNotice } from './book/LimitedAccessNotice';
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
export { SampleNotice } from './sample/SampleNotice';
export { SamplePickerHost } from './sample/SamplePickerHost';
export { NumberEnding } from './book/NumberEnding';
export {
  isNameTaken,
  pickContact,
  readContactsWithPhones,
  refreshContact,
} from './book/readContacts';
export {
  changesQuery,
  forgetRenames,
  onContactsWritten,
  readRecords,
  readUnlabeledNames,
  runRenames,
  settleRenames,
} from './writing/changes';
