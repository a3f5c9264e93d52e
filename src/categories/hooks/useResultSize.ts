import { createContext, useContext } from 'react';
import { fitType, type Room } from '@/design-system';

const SIZES = {
  name: ['result', 'rowTitle'],
  message: ['prose'],
} as const;

export const ResultRoomContext = createContext<Room>({ width: 0, height: 0 });

/** The largest type in which the result panel shows this text whole. */
export function useResultSize(text: string, kind: keyof typeof SIZES) {
  return fitType(text, SIZES[kind], useContext(ResultRoomContext)) ?? 'note';
}
