import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme/appearance';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { surface, line } = useColors();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: surface, borderColor: line }, style]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A titled card of rows, with a hairline between them. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="chip" color="muted" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key?: string }).key ?? index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="muted" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1, padding: 16, gap: 12 },
  section: { gap: 8, paddingTop: 4 },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: 4 },
});
