/** One thing as it was last agreed, as this device has it, and as the server has it. */
export interface Versions<T> {
  /** Undefined when the two sides have no known past in common. */
  base: T | undefined;
  local: T;
  remote: T;
}

export type MergeRule<T> = (versions: Versions<T>, localIsLater: boolean) => T;
