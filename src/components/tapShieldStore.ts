import { create } from 'zustand';

export const DOUBLE_TAP_MS = 500;

interface TapShieldState {
  point: { x: number; y: number } | null;
}

export const useTapShieldStore = create<TapShieldState>(() => ({
  point: null,
}));
