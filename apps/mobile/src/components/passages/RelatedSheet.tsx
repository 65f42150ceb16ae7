import { referenceKey, type Reference } from '@notebook/model';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Chip, Loading, Sheet, Text, Touchable, touchTarget } from '@/ui';
import { useWorkspace } from '../client';
import { ReferenceLabel } from '../references/ReferenceLabel';
import { useReferenceLabel } from '../references/useReferenceLabel';
import { useRelatedPassages } from './useRelatedPassages';
import { useShowNotes } from './useShowNotes';

const creditLinks = [
  { label: 'OpenBible.info', url: 'https://www.openbible.info/labs/cross-references/' },
  { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];

interface RelatedSheetProps {
  passage: Reference;
  onClose(): void;
}

/** A passage and its cross-references, each with the way to the user's notes on it. */
export const RelatedSheet = observer(function RelatedSheet({
  passage,
  onClose,
}: RelatedSheetProps): ReactNode {
  const { t } = useTranslation();
  const { passages } = useWorkspace();
  const { related, retry } = useRelatedPassages(passage);
  const rowsOf = (references: Reference[], quiet: boolean) =>
    passages
      .withNoteCounts(references)
      .map((counted) => (
        <PassageLine
          key={referenceKey(counted.passage)}
          {...counted}
          quiet={quiet}
          onLeave={onClose}
        />
      ));
  return (
    <Sheet tall title={t('scripture.related.title')} onClose={onClose} footer={<Credit />}>
      {rowsOf([passage], false)}
      {related === 'loading' ? (
        <Loading />
      ) : related === 'failed' ? (
        <Banner
          message={t('scripture.related.failed')}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
      ) : related.length === 0 ? (
        <Text color="muted">{t('scripture.related.none')}</Text>
      ) : (
        <View testID="related">{rowsOf(related, true)}</View>
      )}
    </Sheet>
  );
});

interface PassageLineProps {
  passage: Reference;
  notes: number;
  quiet: boolean;
  onLeave(): void;
}

function PassageLine({ passage, notes, quiet, onLeave }: PassageLineProps): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const showNotes = useShowNotes();
  const label = useReferenceLabel()(passage);

  function leaveForNotes() {
    onLeave();
    showNotes(passage);
  }

  return (
    <View style={styles.line}>
      <Touchable
        aria-label={t('scripture.chip.open', { passage: label })}
        onPress={() => void bibleLinks.open(passage)}
        style={styles.target}
      >
        <ReferenceLabel label={label} quiet={quiet} />
      </Touchable>
      {notes > 0 && (
        <Chip
          icon={NotebookText}
          label={t('common.notes', { count: notes })}
          aria-label={t('notebook.foundOn', { count: notes, passage: label })}
          onPress={leaveForNotes}
        />
      )}
    </View>
  );
}

function Credit(): ReactNode {
  const { t } = useTranslation();
  const { ports } = useWorkspace();
  return (
    <View>
      <Text variant="caption" color="muted">
        {t('scripture.related.credit')}
      </Text>
      <View style={styles.links}>
        {creditLinks.map(({ label, url }) => (
          <Touchable
            key={url}
            role="link"
            onPress={() => void ports.links.open(url)}
            style={styles.target}
          >
            <Text variant="caption" color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  target: { minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' },
  links: { flexDirection: 'row', gap: 20, marginBottom: -12 },
});
