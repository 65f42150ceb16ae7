import type { CollectionName } from '@notebook/model';

/** An open document, whose newest words may not be in its record yet. */
export interface Draft {
  /** It is not uploaded meanwhile. */
  readonly isBeingTyped: boolean;
  /** Puts what was typed into the record. */
  store(): void;
  /** Stores it, and lets it go up. */
  flush(): void;
}

/** By collection and id. Each map belongs to the store that opens those documents. */
export type Drafts = Partial<Record<CollectionName, ReadonlyMap<string, Draft>>>;
