import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Chip, ChipRow, Divider, Screen, SearchField } from '@/ui';
import { NoThemes } from './NoThemes';
import { ThemeRow } from './ThemeRow';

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
          themes.freshness && themes.freshness !== 'current' ? (
            <Banner
              icon={CloudOff}
              message={t(
                themes.freshness === 'offline' ? 'themes.offline' : 'common.serverDown.lastView',
              )}
              style={styles.banner}
            />
          ) : null
        }
        ListEmptyComponent={<NoThemes searching={query.trim() !== ''} onShowAll={showAll} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 6, gap: 6 },
  rows: { flexGrow: 1 },
  banner: { margin: 16, marginBottom: 4 },
});
