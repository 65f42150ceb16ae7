import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { usePageInsets } from '../edges/edges';
import { useToastsAbove } from '../overlays/Toast';

/** The padding a list needs at its end, so that its last row clears the button. */
export const floatingButtonClearance = 112;

interface FloatingButtonProps extends ButtonProps {
  /** The tab bar lies below it, and keeps it clear of the home bar. */
  overTabs?: boolean;
}

export function FloatingButton({ overTabs, ...props }: FloatingButtonProps): ReactNode {
  useToastsAbove(useIsFocused());
  const { bottom } = usePageInsets();
  return <Button {...props} style={[styles.floating, !overTabs && { marginBottom: bottom }]} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: 16,
    bottom: 20,
    maxWidth: '91%',
    minHeight: 48,
    borderRadius: 24,
    paddingHorizontal: 18,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)',
  },
});
