/** One record of a table, however it was split. */
export interface Row {
  /** Where it starts in the file, counted from 1. */
  line: number;
  text: string;
  /** Without surrounding spaces. */
  cells: string[];
}

export interface TableOptions {
  /** What parted the cells. A space also parts words, and cannot mark an empty cell. */
  separator: string;
  /** Column names that the format implies. */
  header?: string[];
  /** Numbers that the separator had split at their thousands were put together again. */
  regrouped?: boolean;
}

export const SPACES = ' ';

/** How many rows are looked at to decide how a table is laid out. */
export const SAMPLE_ROWS = 250;

export const isComment = (text: string): boolean => /^\s*(#+\s|\/\/)/.test(text);
