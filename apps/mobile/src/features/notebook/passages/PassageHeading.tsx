import type { OnPassage } from '@notebook/client';
import type { Reference } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { RelatedSheet } from '@/components/passages';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, ChipRow, Text, useColors } from '@/ui';

export function PassageHeading({
  passage,
  found,
}: {
  passage: Reference;
  found: OnPassage;
}): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const label = useReferenceLabel()(passage);
  const lists = new Set(found.listItems.map(({ list }) => list.id)).size;
  const [showsRelated, setShowsRelated] = useState(false);
  return (
    <View style={[styles.heading, { borderColor: useColors().line }]}>
      <View aria-live="polite" style={styles.words}>
        <Text role="heading" variant="heading">
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {found.isPartial
            ? t('notebook.searching')
            : t('common.notes', { count: found.noteIds.length + found.groupNotes.length })}
          {lists > 0 && ` · ${t('notebook.lists', { count: lists })}`}
        </Text>
      </View>
      <ChipRow>
        <Chip
          icon={ArrowUpRight}
          label={t('common.open')}
          aria-label={t('scripture.chip.open', { passage: label })}
          onPress={() => bibleLinks.open(passage)}
        />
        <Chip
          icon={Waypoints}
          label={t('scripture.related.title')}
          onPress={() => setShowsRelated(true)}
        />
      </ChipRow>
      {showsRelated && <RelatedSheet passage={passage} onClose={() => setShowsRelated(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 6,
    borderBottomWidth: 1,
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
