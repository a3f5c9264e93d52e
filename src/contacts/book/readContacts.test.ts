import { screen } from '@testing-library/react-native';
import { launch, tap, wait } from '../../../test/phoneApp';

test('on iOS the dialog about an unshared contact waits for the picker to close', async () => {
  await launch({ access: 'limited' });
  await tap('pick-contact');
  await wait(500);
  expect(screen.queryByText('Only some contacts are shared')).toBeNull();
  await wait(500);
  expect(screen.getByText('Only some contacts are shared')).toBeOnTheScreen();
});
