export const clipboard = {
  copied: 'Copied',
  copiedMany: (amount: number) => `Copied ${amount} names`,
  failed: 'Copy failed',
  paste: 'Paste',
  pasteAnyway: 'Paste anyway',
  nobody: {
    empty: 'Nothing to paste. Copy a name first, and allow pasting if asked.',
    link: 'The clipboard holds a link, not a name.',
    number: 'The clipboard holds a number, but no name.',
    sentence: 'No name was found on the clipboard.',
  },
};
