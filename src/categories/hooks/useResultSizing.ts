import { createContext, useContext } from 'react';
import { fitType, type Room } from '@/design-system';

const SIZES = {
  name: ['result', 'rowTitle'],
  message: ['prose'],
} as const;

export const ResultRoomContext = createContext<Room>({ width: 0, height: 0 });

/** Gives the largest type in which the result panel shows a text whole. */
export function useResultSizing(kind: keyof typeof SIZES) {
  const room = useContext(ResultRoomContext);
  return (text: string) => fitType(text, SIZES[kind], room) ?? 'note';
}
