export const clipboard = { copied: 'Copied', failed: 'Copy failed' };
