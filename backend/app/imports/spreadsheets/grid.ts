export interface Grid {
  /** The worksheet's. Null for a text file. */
  name: string | null;
  isHidden: boolean;
  rows: string[][];
}
