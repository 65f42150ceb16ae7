/** One thing as it was last agreed, as this device has it, and as the server has it. */
export interface Versions<T> {
  /** Undefined when the two sides have no known past in common. */
  base: T | undefined;
  local: T;
  remote: T;
}

/** `wholes` are what the values are fields of. */
export type MergeRule<T, Whole> = (
  versions: Versions<T>,
  localIsLater: boolean,
  wholes: Versions<Whole>,
) => T;
