import { useEffect, useState } from 'react';

/**
 * Gives focus back to the control that opened the caller. react-native-web's modal looks for that
 * control too late when one of its own fields takes focus on opening.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      // Once the modal has stopped holding focus in.
      queueMicrotask(() => {
        if (document.activeElement === document.body && opener instanceof HTMLElement)
          opener.focus({ preventScroll: true });
      });
    },
    [opener],
  );
}
