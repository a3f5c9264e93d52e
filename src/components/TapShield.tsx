import { useEffect } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_MS, useTapShieldStore } from './tapShieldStore';

/** Briefly covers the last tap, so its second half cannot land on whatever appears there. */
export function TapShield() {
  const point = useTapShieldStore((state) => state.point);

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(
      () => useTapShieldStore.setState({ point: null }),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View
        collapsable={false}
        className="absolute -ml-7 -mt-7 h-14 w-14"
        style={{ left: point.x, top: point.y }}
      />
    </View>
  );
}
