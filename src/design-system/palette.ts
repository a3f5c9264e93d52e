import tokens from './tokens.json';

export const theme = tokens.theme;
export const categoryPalette = tokens.categories;

export type ThemeColor = keyof typeof theme;
export type CategoryColor = (typeof categoryPalette)[number];

export function categoryColor(index: number): CategoryColor {
  const color = categoryPalette[index];
  if (!color) throw new RangeError(`No category colour ${index}`);
  return color;
}
