import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { dropSelectionIn, unseen } from './covering';

interface CoverProps extends ViewProps {
  covered: boolean;
}

/** While covered it takes no room and cannot be reached, but keeps its layout for a quick return. */
export function Cover({ covered, style, ...props }: CoverProps): ReactNode {
  const view = useRef<View>(null);
  useEffect(() => void (covered && dropSelectionIn(view.current!)), [covered]);
  return (
    <View ref={view} aria-hidden={covered} {...props} style={[style, covered && styles.covered]} />
  );
}

const styles = StyleSheet.create({ covered: { position: 'absolute', zIndex: -1, ...unseen } });
