export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  discardTitle: 'Discard your changes?',
  discardBody: 'What you typed here has not been saved.',
  tooLong: (limit: number) => `Over ${limit} characters`,
};
