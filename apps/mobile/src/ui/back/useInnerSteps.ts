import { useBack } from './useBack';

export interface InnerSteps {
  /** The screen's path while it is the one in front, and otherwise null. */
  path: string | null;
  /** For a phone's Back: goes one step out. Null at the outermost step. */
  stepOut: (() => void) | null;
  /** For a browser's Back and Forward: shows the step with these parameters. */
  follow(params: URLSearchParams): void;
}

/** Lets Back retrace steps within one screen. Call what it returns before each step. */
export function useInnerSteps({ path, stepOut }: InnerSteps): () => void {
  useBack(path === null ? null : stepOut);
  return leaveNoEntry;
}

function leaveNoEntry(): void {}
