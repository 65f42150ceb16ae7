import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** The buttons under a list of groups or friends. */
export function ListActions({
  flush,
  children,
}: PropsWithChildren<{ flush?: boolean }>): ReactNode {
  return <View style={{ gap: 8, padding: flush ? 0 : 16 }}>{children}</View>;
}
