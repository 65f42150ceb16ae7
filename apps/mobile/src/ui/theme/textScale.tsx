import { createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../Text';

const gaugeLineHeight = 18;

const TextScaleContext = createContext(1);

/** A browser does not say what text size its user chose, so an unseen line of text is measured. */
export function TextScaleProvider({ children }: PropsWithChildren): ReactNode {
  const [scale, setScale] = useState(useWindowDimensions().fontScale);
  return (
    <TextScaleContext value={scale}>
      <Text
        aria-hidden
        variant="chip"
        style={styles.gauge}
        onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.height / gaugeLineHeight)}
      >
        {'\u00a0'}
      </Text>
      {children}
    </TextScaleContext>
  );
}

/** How many times its usual size the user's text is. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** The `numberOfLines` for a title in a row: in large type one line holds hardly two words. */
export function useTitleLines(): number {
  return useTextScale() > 1.25 ? 3 : 1;
}

const styles = StyleSheet.create({ gauge: { position: 'absolute', pointerEvents: 'none' } });
