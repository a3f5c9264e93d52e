export const clipboard = {
  copied: 'Copied',
  copiedMany: (amount: number) => `Copied ${amount} names`,
  nothingToPaste:
    'Nothing to paste. Copy a list first, and allow pasting if asked.',
  failed: 'Copy failed',
};
