export const categories = {
  title: 'Categories',
  subtitle: (amount: number) =>
    amount > 1 ? `${amount} formats · drag to reorder` : 'One for each group',
  sampleName: 'Minji Kim',
  add: 'New category',
  empty: 'No categories yet',
  emptyBody: 'Make one for each group that names its people in its own way.',
  reorder: (name: string) => `Drag to reorder ${name}`,
  moveUp: 'Move up',
  moveDown: 'Move down',
  deleteTitle: (name: string) => `Delete ${name}?`,
  deleteBody: 'Its history stays, and no contact is changed.',
};
