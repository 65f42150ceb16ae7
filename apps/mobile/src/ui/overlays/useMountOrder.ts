import { useEffect, useId, type Dispatch, type SetStateAction } from 'react';

/** The ids of mounted components, earliest first, as `useState` gives them. */
type MountOrder = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];

export const noneMounted: MountOrder = [[], () => {}];

/** Keeps the caller in the list while it is mounted. Gives the list, and the caller's id in it. */
export function useMountOrder([ids, setIds]: MountOrder): [ids: string[], id: string] {
  const id = useId();
  useEffect(() => {
    setIds((earlier) => [...earlier, id]);
    return () => setIds((all) => all.filter((other) => other !== id));
  }, [id, setIds]);
  return [ids, id];
}
