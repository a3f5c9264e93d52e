import { createContext, useState, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import type { Room } from './fitType';

/** The room that the result panel has for its text. */
export const ResultRoom = createContext<Room>({ width: 0, height: 0 });

const HEIGHT = 72;
const TEXT_HEIGHT = 64;
const SIDE_PADDING = 16;

/** Keeps one height, so text never moves the buttons below. What no type size can fit scrolls. */
export function ResultBody({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const [room, setRoom] = useState({
    width: width - 4 * SIDE_PADDING,
    height: TEXT_HEIGHT,
  });

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered measures as nothing.
    if (layout.height === 0) return;
    // The height follows the user's text size on phones and in browsers alike.
    const textScale = layout.height / HEIGHT;
    setRoom({
      width: (layout.width - 2 * SIDE_PADDING) / textScale,
      height: TEXT_HEIGHT,
    });
  }

  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      className="grow-0 web:block web:!h-[4.5rem] web:[contain:strict]"
      style={{ height: HEIGHT * fontScale }}
      // A browser lays a block out in one pass, and a flex box in two.
      contentContainerClassName="grow justify-center px-4 web:block web:min-h-full web:content-center web:leading-[0]"
      onLayout={measure}
    >
      <ResultRoom value={room}>{children}</ResultRoom>
    </ScrollView>
  );
}
