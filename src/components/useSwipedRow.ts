import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_DISTANCE = 10;
// A flick counts for as far as it would carry in this time.
const FLICK_SECONDS = 0.05;
const SETTLING = { duration: 150 };

let openRow: SharedValue<number> | null = null;

function setOpenRow(row: typeof openRow): void {
  if (openRow !== row) openRow?.set(withTiming(0, SETTLING));
  openRow = row;
}

export const closeOpenRow = () => setOpenRow(null);

/**
 * Slides a row off the button behind it, one row at a time. Gesture Handler's
 * Swipeable would mount two gestures and six animated views for each row.
 */
export function useSwipedRow() {
  const uncovered = useSharedValue(0);
  const buttonWidth = useSharedValue(0);
  // False for a touch that closes the row, and for a mouse's swipe, which ends in a click.
  const isTap = useSharedValue(true);

  const swipe = useMemo(() => {
    const markOpen = () => setOpenRow(uncovered);
    return Gesture.Pan()
      .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
      .onStart(() => {
        isTap.set(false);
        scheduleOnRN(markOpen);
      })
      .onChange(({ changeX }) => {
        uncovered.set(clamp(uncovered.get() - changeX, 0, buttonWidth.get()));
      })
      .onEnd(({ velocityX }) => {
        const width = buttonWidth.get();
        const opens = uncovered.get() - velocityX * FLICK_SECONDS > width / 2;
        uncovered.set(withTiming(opens ? width : 0, SETTLING));
      });
  }, [uncovered, buttonWidth, isTap]);

  return {
    swipe,
    slide: useAnimatedStyle(() => ({
      transform: [{ translateX: -uncovered.get() }],
    })),
    uncovered,
    measureButton: ({ nativeEvent }: LayoutChangeEvent) =>
      buttonWidth.set(nativeEvent.layout.width),
    isTap,
    startTouch() {
      isTap.set(uncovered.get() <= buttonWidth.get() / 2);
      closeOpenRow();
    },
  };
}
