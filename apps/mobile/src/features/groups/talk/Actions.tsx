import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The buttons under a field. */
export function Actions({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8 },
});
