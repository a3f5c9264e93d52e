export { openSystemSettings } from './book/access';
export { AccessDeniedPanel } from './book/components/AccessDeniedPanel';
export { ContactName } from './book/components/ContactName';
export { ContactSearchField } from './search/ContactSearchField';
export { LimitedAccessNotice } from './book/components/LimitedAccessNotice';
export { NoMatchPanel } from './search/NoMatchPanel';
export { UndoLastRename } from './writing/components/UndoLastRename';
export type {
  ContactSummary,
  ContactWithPhones,
} from './domain/book/addressBook';
export { useContactList } from './book/contactListQuery';
export { sortByName, useContactSearch } from './search/useContactSearch';
export { forgetRenames } from './writing/forgetRenames';
export { CutOffNotice } from './writing/components/CutOffNotice';
export { mendAfterKill } from './writing/mendAfterKill';
export { readSettledRecords } from './writing/readSettledRecords';
export { useLastRenames } from './writing/hooks/useLastRenames';
export { useUndoRenames } from './writing/hooks/useUndoRenames';
export { nameToShow } from './book/nameToShow';
export { pickContact } from './book/pickContact';
export { reportFailure } from './book/reportFailure';
export { runRenames } from './writing/runRenames';
export { SampleNotice } from './sample/SampleNotice';
export { SamplePickerHost } from './sample/SamplePickerHost';
export { NumberEnding } from './book/components/NumberEnding';
export { readContacts, readContactsWithPhones } from './book/readContacts';
export { refreshContact } from './book/refreshContact';
export { onContactsWritten } from './writing/writingTurn';
