export interface TabOwner {
  /** Stores what is unsaved and lets go. Rejecting keeps the notebook in this tab. */
  release(): Promise<void>;
  /** Another tab has the notebook now. */
  onLost(): void;
}

/** Resolves to whether this window may use the notebook. A phone has only the one window. */
export async function claimActiveTab(
  _owner: TabOwner,
  _options: { takeOver: boolean },
): Promise<boolean> {
  return true;
}
