import { fireEvent, screen } from '@testing-library/react-native';
import { launch, stored, tap, wait } from '../../test/phoneApp';

async function actOnFirstRow(actionName) {
  fireEvent(screen.getAllByTestId('category-row')[0], 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await wait(0);
}
const names = () => stored('categories').categories.map(({ name }) => name);

test('a screen reader moves and deletes without gestures', async () => {
  await launch();
  await tap('tab-categories');
  await actOnFirstRow('moveDown');
  expect(names()).toEqual(['Work', 'Club']);
  await actOnFirstRow('delete');
  await tap('confirm');
  expect(names()).toEqual(['Club']);
});

test.each([null, 'a deleted category'])(
  'reordering keeps the selected chip when the last tapped is %s',
  async (lastCategoryId) => {
    await launch({ documents: { settings: { lastCategoryId } } });
    await tap('tab-categories');
    await actOnFirstRow('moveDown');
    await tap('tab-convert');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /Club/,
    );
  },
);
