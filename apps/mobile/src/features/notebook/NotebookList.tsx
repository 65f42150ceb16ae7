import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

interface NotebookListProps<T> extends FlashListProps<T> {
  /** What the list shows. When it changes, the list returns to its top. */
  subject: string;
}

// FlashList would hold the rows in sight still, and so hide a new note above them.
const rowsMayMove = { disabled: true };

export function NotebookList<T>({ subject, ...props }: NotebookListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={rowsMayMove}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
