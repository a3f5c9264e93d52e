import { useEffect, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { suggestName } from '@/extraction/domain/suggestName';

// Once Convert is drawn, and before a finger can reach it.
const STEP_MS = 100;

/** A module runs when it is first used, and these would hold up the first key and the first change of tab. */
export function WarmUp() {
  const [drawsList, setDrawsList] = useState(false);

  useEffect(() => {
    const timers = [
      () => ['[동아리] 23 김민지 선배', 'Lab Minji Kim'].map(suggestName),
      () => setDrawsList(true),
    ].map((step, index) => setTimeout(step, STEP_MS * (index + 1)));
    return () => timers.forEach(clearTimeout);
  }, []);

  // Most of the gesture and animation modules run only when a row is drawn.
  return (
    drawsList && (
      <View className="hidden">
        <DraggableFlatList
          data={['row']}
          keyExtractor={String}
          renderItem={() => null}
        />
      </View>
    )
  );
}
