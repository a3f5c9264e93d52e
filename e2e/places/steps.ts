import { slide, tap } from '../app';
import { holdWrite } from '../mishaps';

export const TO_PREVIEW = ['batch-convert', 'select-all', 'preview'];
export const pick = async (page, name = 'Ara Han') => {
  await tap(page, 'pick-contact');
  await page.getByTestId('contact-row').filter({ hasText: name }).click();
};
export const save = async (page) => {
  await pick(page);
  await tap(page, 'save');
};
export const type = (page, text) => page.getByTestId('name-field').fill(text);
export const swipe = (page, testId) =>
  slide(page, page.getByTestId(testId).first(), -150, 0);
export const applyAndHold = async (page) => {
  await tap(page, ...TO_PREVIEW);
  const write = await holdWrite(page, 2);
  await tap(page, 'apply');
  await write.reached();
  return write;
};
