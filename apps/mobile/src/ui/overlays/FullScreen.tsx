import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWholeDisplay } from '../screens/useWholeDisplay';
import { useColors } from '../theme/appearance';
import { Overlay } from './Overlay';

interface FullScreenProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Hides the rest of the app, the status bar and a browser's own bars. Open while it is mounted. */
export function FullScreen({ label, onClose, children }: FullScreenProps): ReactNode {
  const backgroundColor = useColors().surface;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  useWholeDisplay();
  return (
    <Overlay label={label} onClose={onClose} style={null}>
      <StatusBar hidden />
      <View style={[{ flex: 1, backgroundColor }, clear]}>{children}</View>
    </Overlay>
  );
}
