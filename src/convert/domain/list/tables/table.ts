import type { Heading } from '../headings';
import type { Line } from '../splitLines';

export interface Row {
  line: Line;
  cells: string[];
}

export interface Table {
  delimiter: string;
  /** Empty when there is no header. */
  headings: Heading[];
  /** The lines whose cells are in their columns. */
  rows: Row[];
}

export const MAX_COLUMNS = 100;
