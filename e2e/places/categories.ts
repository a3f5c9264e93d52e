import { press } from '../app';
import { swipe } from './steps';

export const CATEGORIES_PLACES = {
  Categories: {
    taps: ['tab-categories'],
    shows: (t) => t.categories.subtitle(3),
  },
  'no categories': {
    data: { categories: [] },
    taps: ['tab-categories'],
    shows: (t) => t.categories.empty,
  },
  'the delete dialog': {
    taps: ['tab-categories'],
    async reach(page, t) {
      await swipe(page, 'category-row');
      await press(page, t.common.delete);
    },
    shows: (t) => t.categories.deleteBody,
  },
  Editor: {
    taps: ['tab-categories', 'category-row'],
    shows: (t) => t.editor.editTitle,
  },
  'Editor from a welcome example': {
    data: { categories: [] },
    reach: (page, t) =>
      page.getByRole('button', { name: t.editor.shapes[1].example }).click(),
    shows: (t) => t.editor.sampleProblems.empty,
  },
  'Editor with other braces': {
    taps: ['tab-categories', 'category-row'],
    reach: (page) =>
      page.getByTestId('category-template').fill('{학번} {이름}'),
    shows: (t) => t.editor.onlyText('{학번}'),
  },
  'Editor with errors': {
    taps: ['tab-categories', 'new-category', 'category-save'],
    shows: (t) => t.editor.problems.placeholderCount,
  },
  'the discard dialog': {
    taps: ['tab-categories', 'new-category'],
    async reach(page, t) {
      await page.getByTestId('category-name').fill('Band');
      await press(page, t.common.back);
    },
    shows: (t) => t.common.discardTitle,
  },
};
