import type { Theme } from '@notebook/model';
import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Copy from 'lucide-react-native/icons/copy';
import Library from 'lucide-react-native/icons/library';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { goTo } from '@/components/navigation';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, centeredColumn, Divider, EmptyState, Loading, Screen, Text, useToast } from '@/ui';
import { ThemePassage } from './ThemePassage';

export const ThemeScreen = observer(function ThemeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const theme = useWorkspace().themes.find(id);
  return (
    <Screen ground="surface">
      <DetailHeader parent="/themes" besideList />
      {theme ? (
        <FlatList
          keyboardShouldPersistTaps="handled"
          data={theme.references}
          renderItem={({ item }) => <ThemePassage reference={item} />}
          initialNumToRender={10}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={<Introduction theme={theme} />}
          contentContainerStyle={[centeredColumn, styles.content]}
        />
      ) : (
        <MissingTheme />
      )}
    </Screen>
  );
});

const Introduction = observer(function Introduction({ theme }: { theme: Theme }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { themes } = useWorkspace();
  const toast = useToast();
  const saved = themes.isSaved(theme.id);

  function copy() {
    goTo(`/lists/${themes.copy(theme).id}`);
    toast({ message: t('themes.copied') });
  }

  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="display">
        {theme.title[language]}
      </Text>
      {theme.description[language] !== '' && (
        <Text variant="writing">{theme.description[language]}</Text>
      )}
      <View style={styles.actions}>
        <Button
          variant={saved ? 'secondary' : 'primary'}
          icon={saved ? BookmarkCheck : Bookmark}
          label={t(saved ? 'themes.saved' : 'themes.save')}
          selected={saved}
          onPress={() => (saved ? themes.unsave(theme.id) : themes.save(theme.id))}
        />
        <Button variant="secondary" icon={Copy} label={t('themes.copy')} onPress={copy} />
      </View>
      <Text role="heading" variant="chip" color="muted">
        {t('lists.passages', { count: theme.references.length })}
      </Text>
      <Divider />
    </View>
  );
});

const MissingTheme = observer(function MissingTheme(): ReactNode {
  const { t } = useTranslation();
  // A link may name a theme that is newer than the device's copy.
  if (useWorkspace().themes.freshness === null) return <Loading />;
  return (
    <EmptyState
      icon={Library}
      title={t('themes.missing.title')}
      message={t('themes.missing.message')}
    >
      <Button label={t('themes.showAll')} onPress={() => router.dismissTo('/themes')} />
    </EmptyState>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: 40 },
  introduction: { gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8, paddingBottom: 16 },
});
