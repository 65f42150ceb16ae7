import { useEffect, useState, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';

const lookEveryMs = 250;

/** Whether the view is within a screen of being seen. A phone has no event for that. */
export function useNearScreen(view: RefObject<View | null>): boolean {
  const [isNear, setNear] = useState(false);
  useEffect(() => {
    const look = () =>
      view.current?.measureInWindow((_x, top, width, height) => {
        const screen = Dimensions.get('window').height;
        setNear(width > 0 && top < 2 * screen && top + height > -screen);
      });
    look();
    const timer = setInterval(look, lookEveryMs);
    return () => clearInterval(timer);
  }, [view]);
  return isNear;
}
