import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TapJudge } from './TapJudge';

export interface TapWatcherProps {
  judge: TapJudge;
  children: ReactNode;
}

/** Touches bubble through React's tree, so those in a modal arrive here too. */
export function TapWatcher({ judge, children }: TapWatcherProps): ReactNode {
  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={({ nativeEvent: { pageX, pageY, timestamp } }) =>
        judge.notice({ x: pageX, y: pageY, at: timestamp })
      }
    >
      {children}
    </View>
  );
}
