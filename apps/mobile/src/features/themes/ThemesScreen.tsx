import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { SplitRow } from '@/components/SplitRow';
import { TabHeader } from '@/components/TabHeader';
import { useLanguage } from '@/components/useLanguage';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  Icon,
  Loading,
  Screen,
  SearchField,
  Text,
} from '@/ui';
import type { Theme } from '@notebook/model';

export const ThemesScreen = observer(function ThemesScreen(): ReactNode {
  const { t } = useTranslation();
  const { themes } = useWorkspace();
  const [query, setQuery] = useState('');
  const [savedOnly, setSavedOnly] = useState(false);
  const shown = themes.search(query).filter(({ id }) => !savedOnly || themes.isSaved(id));

  function showAll() {
    setQuery('');
    setSavedOnly(false);
  }

  return (
    <Screen>
      <TabHeader title={t('common.places.themes')} />
      <View style={styles.controls}>
        <SearchField label={t('themes.search')} value={query} onChangeText={setQuery} />
        <ChipRow>
          <Chip label={t('themes.all')} selected={!savedOnly} onPress={() => setSavedOnly(false)} />
          <Chip
            label={t('themes.savedFilter')}
            icon={Bookmark}
            selected={savedOnly}
            onPress={() => setSavedOnly(!savedOnly)}
          />
        </ChipRow>
      </View>
      <Divider />
      <FlatList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThemeRow theme={item} />}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          themes.freshness === 'offline' ? (
            <Banner icon={CloudOff} message={t('themes.offline')} style={styles.banner} />
          ) : null
        }
        ListEmptyComponent={<NoThemes searching={query.trim() !== ''} onShowAll={showAll} />}
      />
    </Screen>
  );
});

const ThemeRow = observer(function ThemeRow({ theme }: { theme: Theme }): ReactNode {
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

interface NoThemesProps {
  searching: boolean;
  onShowAll(): void;
}

const emptyIcons = { nonePublished: Library, noneFound: Search, noneSaved: Bookmark };

const NoThemes = observer(function NoThemes({ searching, onShowAll }: NoThemesProps): ReactNode {
  const { t } = useTranslation();
  const { themes } = useWorkspace();
  if (!themes.loaded) return <Loading />;
  const filtered = searching ? 'noneFound' : 'noneSaved';
  const reason = themes.all.length === 0 ? 'nonePublished' : filtered;
  return (
    <EmptyState
      icon={emptyIcons[reason]}
      title={t(`themes.${reason}.title`)}
      message={t(`themes.${reason}.message`)}
    >
      {reason === filtered && (
        <Button variant="secondary" label={t('themes.showAll')} onPress={onShowAll} />
      )}
    </EmptyState>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 6, gap: 6 },
  rows: { flexGrow: 1 },
  banner: { margin: 16, marginBottom: 4 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  count: { flex: 1 },
});
