import type { Theme } from '@notebook/model';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { observer } from 'mobx-react-lite';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { SplitRow } from '@/components/layout/SplitRow';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text } from '@/ui';

export const ThemeRow = observer(function ThemeRow({ theme }: { theme: Theme }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const saved = useWorkspace().themes.isSaved(theme.id);
  return (
    <SplitRow path={`/themes/${theme.id}`}>
      <Text variant="heading">{theme.title[language]}</Text>
      {theme.description[language] !== '' && (
        <Text variant="small" color="muted" numberOfLines={3}>
          {theme.description[language]}
        </Text>
      )}
      <View style={styles.facts}>
        <Text variant="chip" color="muted" style={styles.count}>
          {t('lists.passages', { count: theme.references.length })}
        </Text>
        {saved && <Icon icon={Bookmark} size={15} color="accent" />}
        {saved && (
          <Text variant="chip" color="accent">
            {t('themes.saved')}
          </Text>
        )}
      </View>
    </SplitRow>
  );
});

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  count: { flex: 1 },
});
