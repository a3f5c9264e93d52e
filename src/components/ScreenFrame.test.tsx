import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, View } from 'react-native';
import { launch, tap } from '../../test/phoneApp';

const HEIGHT = 844;
const HOME_BAR = 34;
const TAB_BAR = 60 + HOME_BAR;
const KEYBOARD = 336;

test.each([
  ['Convert', [], TAB_BAR],
  ['Settings', ['Settings'], 0],
  ['the editor', ['tab-categories', 'new-category'], 0],
])('%s ends at the bars, or at the keyboard', async (_, taps, tabBar) => {
  jest
    .requireMock('react-native-safe-area-context')
    .useSafeAreaInsets.mockReturnValue({
      top: 0,
      left: 0,
      right: 0,
      bottom: HOME_BAR,
    });
  await launch();
  await tap(...taps);
  const frame = screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1);
  const content = frame.findByType(KeyboardAvoidingView).findByType(View);
  const bars = tabBar + frame.children.at(-1).props.style.height;
  expect(bars).toBe(tabBar || HOME_BAR);

  await act(async () => {
    fireEvent(content, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: HEIGHT - bars } },
    });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: HEIGHT - KEYBOARD },
    });
  });
  expect(content.children[0]).toHaveStyle({ paddingBottom: KEYBOARD - bars });
});
