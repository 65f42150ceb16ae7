import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { dismissalMs } from '@/platform/dismissal';

const QueueContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => {}]);

/** The page, or a modal. On iOS each presents one modal at a time and drops a second unseen. */
export function ModalQueue({ children }: PropsWithChildren): ReactNode {
  return <QueueContext value={useState<string[]>([])}>{children}</QueueContext>;
}

/** Holds a modal back until those before it in its queue have gone. */
export function InTurn({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const [queue, setQueue] = useContext(QueueContext);
  const [waiting, setWaiting] = useState(false);
  const behind = queue.length > 0 && queue[0] !== id;
  if (behind && !waiting) setWaiting(true);

  useEffect(() => {
    setQueue((earlier) => [...earlier, id]);
    return () => setQueue((all) => all.filter((other) => other !== id));
  }, [id, setQueue]);

  useEffect(() => {
    if (behind || !waiting) return;
    const timer = setTimeout(() => setWaiting(false), dismissalMs);
    return () => clearTimeout(timer);
  }, [behind, waiting]);

  return waiting ? null : <ModalQueue>{children}</ModalQueue>;
}
