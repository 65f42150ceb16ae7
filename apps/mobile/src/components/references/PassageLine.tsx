import type { Reference } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import { Text, useColorStyles } from '@/ui';
import { useReferenceLabel } from './useReferenceLabel';

interface PassageLineProps {
  passage: Reference | null | undefined;
  facts: string[];
}

/** A row's last line, as in "Romans 5 · 22 Nov". */
export function PassageLine({ passage, facts }: PassageLineProps): ReactNode {
  const referenceLabel = useReferenceLabel();
  const { ink } = useColorStyles();
  return (
    <Text variant="caption" color="muted">
      {passage && <Span style={[styles.passage, ink.reference]}>{referenceLabel(passage)}</Span>}
      {(passage ? ['', ...facts] : facts).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ passage: { fontWeight: '600' } });
