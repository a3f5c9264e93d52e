import { count } from './count';

export const undo = {
  all: 'Undo all',
  person: (name: string) => `Undo ${name}`,
  running: 'Undoing…',
  andMore: (names: string, amount: number) => `${names} and ${amount} more`,
  confirmTitle: 'Undo this change?',
  confirmManyTitle: 'Undo these changes?',
  confirmOne: (now: string, before: string) =>
    `'${now}' goes back to '${before}'.`,
  confirmMany: (amount: number, names: string) =>
    `${amount} contacts get their old names back: ${names}.`,
  confirmRemoval: (amount: number, names: string) =>
    `This removes ${count(amount, 'added contact')}: ${names}.`,
  unlessChanged: 'A contact that was changed since is left alone.',
  removed: (amount: number) => `${count(amount, 'contact')} removed`,
  restored: (amount: number) => `${count(amount, 'name')} restored`,
  nothing: 'There was nothing to undo',
  nothingUndone: 'Nothing was undone.',
  leftAlone: (amount: number) => `${count(amount, 'contact')} left alone`,
  reasons: {
    later:
      'Renamed again since. The later change comes first: undo it, then this one.',
    changed: 'Changed elsewhere since',
    gained: 'Kept, because it has gained other details',
    unsure: 'Kept, because it may be a contact that you added yourself',
    unmatched:
      'Could not tell which contact this is now. Check it in Contacts.',
    notRecorded: 'Could not store the Undo. Free some storage and try again.',
    unconfirmed: 'Could not confirm the old name. Check it in Contacts.',
  },
};
