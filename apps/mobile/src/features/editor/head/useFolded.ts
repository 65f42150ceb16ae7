import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { hasTouchScreen } from '@/platform/touchScreen';
import { useWide } from '@/ui';

/** Below this a window is short of room whatever its keyboard, as a phone on its side is. */
const shortBelow = 520;
/** The tap that ends the typing must land before anything moves. */
const unfoldMs = 250;

/** Whether a note's head is folded into its top bar, to leave the room to the text being typed. */
export function useFolded(isTyping: boolean): boolean {
  const wide = useWide();
  const isShort = useWindowDimensions().height < shortBelow;
  const wanted = isTyping && (isShort || (hasTouchScreen && !wide));
  const [folded, setFolded] = useState(wanted);
  if (wanted && !folded) setFolded(true);
  useEffect(() => {
    if (wanted) return;
    const timer = setTimeout(() => setFolded(false), unfoldMs);
    return () => clearTimeout(timer);
  }, [wanted]);
  return folded;
}
