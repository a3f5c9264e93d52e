import { count } from './count';

export const undo = {
  last: (amount: number) => `Undo last rename (${amount})`,
  lastChanges: (amount: number) => `Undo last changes (${amount})`,
  running: 'Undoing…',
  confirmTitle: 'Undo this rename?',
  confirmOne: (now: string, before: string) =>
    `'${now}' goes back to '${before}'.`,
  confirmMany: (amount: number) =>
    `${amount} contacts get their old names back. A name changed elsewhere since is left alone.`,
  confirmChangesTitle: 'Undo these changes?',
  confirmRemoval: (amount: number) =>
    `This removes ${count(amount, 'added contact')}. A contact that was edited or linked since is kept.`,
  removed: (amount: number) => `${count(amount, 'contact')} removed`,
  restored: (amount: number) => `${count(amount, 'name')} restored`,
  nothing: 'There was nothing to undo',
  leftAlone: (amount: number) => `${count(amount, 'contact')} left alone`,
  reasons: {
    changed: 'Changed elsewhere since',
    gained: 'Kept, because it has gained other details',
    joined: 'Kept, because the phone linked it with another contact',
    unconfirmed: 'Could not confirm the old name. Check it in Contacts.',
  },
  cutOff: (done: number, total: number) =>
    `The last batch was cut off after ${done} of ${total} contacts.`,
  giveUp: 'Stop trying to undo these',
};
