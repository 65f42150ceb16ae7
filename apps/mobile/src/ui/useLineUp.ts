import { useEffect, useId, type Dispatch, type SetStateAction } from 'react';

/** The ids of mounted components, earliest first, as `useState` gives them. */
export type Line = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];

export const noLine: Line = [[], () => {}];

/** Keeps the caller in the line while it is mounted, and gives its id there. */
export function useLineUp([, setIds]: Line): string {
  const id = useId();
  useEffect(() => {
    setIds((earlier) => [...earlier, id]);
    return () => setIds((all) => all.filter((other) => other !== id));
  }, [id, setIds]);
  return id;
}
