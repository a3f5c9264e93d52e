import { createContext, useContext } from 'react';
import { fitName, type Room } from './fitType';

/** The room that the result panel has for its text. */
export const ResultRoom = createContext<Room>({ width: 0, height: 0 });

/** Gives the largest type in which the panel shows a result. */
export function useNameSizing() {
  const room = useContext(ResultRoom);
  return (result: string) => fitName(result, room);
}
