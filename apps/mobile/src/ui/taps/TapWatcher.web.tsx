import { useEffect, type ReactNode } from 'react';
import type { TapWatcherProps } from './TapWatcher';

export function TapWatcher({ judge, children }: TapWatcherProps): ReactNode {
  useEffect(() => {
    const watching = new AbortController();
    const options = { capture: true, signal: watching.signal };
    // Safari's click says "mouse" for a finger too, and counts every tap as a first one.
    let down: PointerEvent | undefined;
    const noticeClick = ({ clientX: x, clientY: y, detail: count }: MouseEvent) => {
      if (!down || count === 0) return judge.notice(null);
      const isFirst = down.pointerType === 'mouse' && count === 1;
      judge.notice({ x, y, at: down.timeStamp, isFirst });
    };
    addEventListener('pointerdown', (event) => (down = event), options);
    addEventListener('click', noticeClick, options);
    addEventListener('keydown', () => judge.notice(null), options);
    return () => watching.abort();
  }, [judge]);
  return children;
}
