import { useEffect, useState } from 'react';

/** Runs once the frame that is being prepared is on the screen. Returns the way to cancel. */
export function afterPaint(run: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(run)));
  return () => cancelAnimationFrame(frame);
}

/** False on mounting, and when `subject` changes, until that has been painted. */
export function usePainted(subject: string = ''): boolean {
  const [painted, setPainted] = useState<string>();
  useEffect(() => afterPaint(() => setPainted(subject)), [subject]);
  return painted === subject;
}
