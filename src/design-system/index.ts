export { categoryColor, categoryPalette, theme } from './palette';
export type { CategoryColor, ThemeColor } from './palette';
export { typeScale } from './typeScale';
export { useTypefaces } from './useTypefaces';
