import { createContext } from 'react';
import type { Room } from './fitType';

/** The room that the result panel has for its text. */
export const ResultRoom = createContext<Room>({ width: 0, height: 0 });
