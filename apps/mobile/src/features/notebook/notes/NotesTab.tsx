import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { InstallOffer, KeepingNotice } from '@/components/keeping';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, SearchField } from '@/ui';
import { useSearchFieldRef } from '../searchFocus';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NoteList } from './NoteList';
import { ResultCount } from './ResultCount';

const longestSearch = 500;
const fullHintFrom = 336;

export const NotesTab = memo(function NotesTab(): ReactNode {
  return (
    <>
      <KeepingNotice />
      <InstallOffer />
      <SearchBar />
      <FilterChips />
      <ResultCount />
      <NoteList />
    </>
  );
});

const SearchBar = observer(function SearchBar(): ReactNode {
  const { t } = useTranslation();
  const { search } = useWorkspace();
  const [isNarrow, setNarrow] = useState(false);
  const [isFiltering, setFiltering] = useState(false);
  return (
    <View
      style={styles.bar}
      onLayout={({ nativeEvent }) => setNarrow(nativeEvent.layout.width < fullHintFrom)}
    >
      <SearchField
        ref={useSearchFieldRef()}
        label={t('notebook.search')}
        placeholder={t(isNarrow ? 'notebook.searchShort' : 'notebook.search')}
        value={search.text}
        maxLength={longestSearch}
        onChangeText={(text) => search.setText(text)}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            size={18}
            color={search.hasUsualOrder ? 'muted' : 'accent'}
            label={t('notebook.filter.title')}
            onPress={() => setFiltering(true)}
            style={styles.filter}
          />
        }
      />
      {isFiltering && <FilterSheet onClose={() => setFiltering(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4 },
  filter: { marginVertical: -2, marginLeft: -8 },
});
