import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { afterPaint } from '../afterPaint';
import { dropSelectionIn, unseen } from './covering';

interface CoverProps extends ViewProps {
  covered: boolean;
}

const CoveredContext = createContext(false);

export function useIsCovered(): boolean {
  return useContext(CoveredContext);
}

/** While covered it takes no room and cannot be reached, but keeps its layout for a quick return. */
export function Cover({ covered, style, ...props }: CoverProps): ReactNode {
  const view = useRef<View>(null);
  useEffect(() => {
    // Reading the selection would make the browser lay out a screen that is half built.
    if (covered) return afterPaint(() => view.current && dropSelectionIn(view.current));
  }, [covered]);
  return (
    <CoveredContext value={useIsCovered() || covered}>
      <View
        ref={view}
        aria-hidden={covered}
        {...props}
        style={[style, covered && styles.covered]}
      />
    </CoveredContext>
  );
}

const styles = StyleSheet.create({ covered: { position: 'absolute', zIndex: -1, ...unseen } });
