import type { Theme } from '@notebook/model';

/** Needs no session, so work without an account has themes too. */
export interface CatalogueService {
  /** Every published theme. */
  themes(): Promise<Theme[]>;
}
