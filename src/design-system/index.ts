export { fitType, type Room } from './fitType';
export { categoryColor, categoryPalette, theme } from './palette';
export type { CategoryColor, ThemeColor } from './palette';
export { useTypefaces } from './useTypefaces';
