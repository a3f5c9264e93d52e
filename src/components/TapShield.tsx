import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 500;

const useLastTap = create<{ x: number; y: number } | null>(() => null);

export const shieldTap = (x: number, y: number) =>
  useLastTap.setState({ x, y });

/** Briefly covers the last tap, so its second half cannot land on whatever appears there. */
export function TapShield() {
  const point = useLastTap();

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useLastTap.setState(null), DOUBLE_TAP_MS);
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
