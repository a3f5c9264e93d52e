import { count } from './count';

export const undo = {
  last: (amount: number) => `Undo last rename (${amount})`,
  running: 'Undoing…',
  confirmTitle: 'Undo this rename?',
  confirmOne: (now: string, before: string) =>
    `'${now}' goes back to '${before}'.`,
  confirmMany: (amount: number) =>
    `${amount} contacts get their old names back. A name changed elsewhere since is left alone.`,
  restored: (amount: number) => `${count(amount, 'name')} restored`,
  nothing: 'There was nothing to undo',
  leftAlone: (amount: number) => `${count(amount, 'contact')} left alone`,
  changedElsewhere: 'Changed elsewhere since',
  giveUp: 'Stop trying to undo these',
};
