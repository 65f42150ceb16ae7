import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, IconButton, Text, useWide } from '@/ui';
import { goBack } from '../navigation';

interface DetailHeaderProps {
  title?: string;
  /** Where Back leads when the screen was opened by a link. */
  parent: string;
  /** The screen sits beside its list on a tablet, and needs no Back there. */
  besideList?: boolean;
  /** Replaces going back, where Back must always lead to `parent`. */
  onBack?(): void;
  children?: ReactNode;
}

export function DetailHeader({
  title,
  parent,
  besideList,
  onBack = () => goBack(parent),
  children,
}: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const showsBack = !(useWide() && besideList);
  return (
    <View style={styles.header}>
      {showsBack && (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => onBack()} />
      )}
      <View style={[styles.title, !showsBack && styles.flush]}>
        {title !== undefined && (
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...centeredColumn,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: { flex: 1 },
  flush: { paddingLeft: 10 },
});
