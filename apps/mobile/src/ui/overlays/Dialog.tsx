import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { useColors } from '../theme/appearance';
import { Button, type ButtonProps } from '../controls/Button';
import { Overlay } from './Overlay';
import { Text } from '../Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Stacked in this order, above the button that closes. The first is the main action. */
  actions: ButtonProps[];
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** A question. Open while it is mounted; an action does not close it by itself. */
export function Dialog({
  title,
  message,
  actions,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Overlay label={title} onClose={onClose} style={styles.middle}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {/* Takes the first focus, so that a stray Enter confirms nothing. */}
          <View tabIndex={-1} style={styles.words}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="muted">{message}</Text>}
          </View>
          {children}
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                variant={index === 0 ? 'primary' : 'secondary'}
                {...action}
              />
            ))}
            <Button variant="text" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center', alignItems: 'center', padding: 24 },
  card: { width: '100%', maxWidth: 400, flexShrink: 1, borderRadius: 20, overflow: 'hidden' },
  content: { padding: 20, paddingBottom: 12, gap: 16 },
  words: { gap: 8 },
  actions: { gap: 8, paddingTop: 4 },
});
