import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

export interface OverlayCardProps {
  title: string;
  onClose(): void;
  /** Shows a back arrow, for a sheet with steps. */
  onBack?(): void;
  /** Stays in sight below the content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. It then gets no padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** The inside of a sheet or a panel. */
export function OverlayCard({
  title,
  onClose,
  onBack,
  footer,
  scroll = true,
  children,
}: OverlayCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 8,
    paddingTop: 12,
    paddingBottom: 4,
  },
  back: { marginLeft: -12 },
  title: { flex: 1 },
  content: { padding: 16, paddingTop: 4, gap: 12 },
  list: { flexGrow: 1, flexShrink: 1 },
  footer: { padding: 16, paddingTop: 8, gap: 8 },
});
