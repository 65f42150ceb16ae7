import { createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { TapJudge } from './TapJudge';
import { TapWatcher } from './TapWatcher';

const JudgeContext = createContext<TapJudge | null>(null);

export interface SeriesProps {
  /** For controls that people tap quickly on purpose: taps within one series all count. */
  series?: string;
}

/** Inside it a double tap acts once: not twice, and not on whatever moved under the finger. */
export function SingleTaps({ children }: PropsWithChildren): ReactNode {
  const [judge] = useState(() => new TapJudge());
  return (
    <JudgeContext value={judge}>
      <TapWatcher judge={judge}>{children}</TapWatcher>
    </JudgeContext>
  );
}

/** `Touchable` does this itself. Any other control passes its handler through here. */
export function useSingleTap<Args extends unknown[]>(
  act: ((...args: Args) => void) | null | undefined,
  series?: string,
): (...args: Args) => void {
  const judge = useContext(JudgeContext);
  return (...args) => {
    if (act && (judge?.admit(series) ?? true)) act(...args);
  };
}
