import { useEffect } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { suggestName } from '@/extraction/domain/suggestName';

// Once Convert is drawn, and before a finger can reach it.
const STEP_MS = 100;

const STEPS = [
  () => ['[동아리] 23 김민지 선배', 'Lab Minji Kim'].map(suggestName),
  () => [DraggableFlatList, Gesture.Pan(), GestureDetector],
];

/** A module runs when it is first used, and these would hold up the first key and the first change of tab. */
export function useWarmUp(): void {
  useEffect(() => {
    const timers = STEPS.map((step, index) =>
      setTimeout(step, STEP_MS * (index + 1)),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}
