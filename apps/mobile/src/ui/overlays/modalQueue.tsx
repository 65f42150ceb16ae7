import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { dismissalMs } from '@/platform/dismissal';
import { noneMounted, useMountOrder } from './useMountOrder';

const QueueContext = createContext(noneMounted);

/** The page, or a modal. On iOS each presents one modal at a time and drops a second unseen. */
export function ModalQueue({ children }: PropsWithChildren): ReactNode {
  return <QueueContext value={useState<string[]>([])}>{children}</QueueContext>;
}

/** Holds a modal back until those before it in its queue have gone. */
export function QueuedModal({ children }: PropsWithChildren): ReactNode {
  const [queue, id] = useMountOrder(useContext(QueueContext));
  const [waiting, setWaiting] = useState(false);
  const behind = queue.length > 0 && queue[0] !== id;
  if (behind && !waiting) setWaiting(true);

  useEffect(() => {
    if (behind || !waiting) return;
    const timer = setTimeout(() => setWaiting(false), dismissalMs);
    return () => clearTimeout(timer);
  }, [behind, waiting]);

  return waiting ? null : <ModalQueue>{children}</ModalQueue>;
}
