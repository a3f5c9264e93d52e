import tokens from './tokens.json';

export const theme = tokens.theme;
export const categoryPalette = tokens.categories;
export const typeScale = tokens.type;

export type ThemeColor = keyof typeof theme;

export function categoryColor(index: number) {
  const color = categoryPalette[index];
  if (!color) throw new RangeError(`No category color ${index}`);
  return color;
}
