export type LifecycleEvent = 'foreground' | 'background' | 'online' | 'offline';

export interface Lifecycle {
  /** Returns the way to stop listening. */
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
}
