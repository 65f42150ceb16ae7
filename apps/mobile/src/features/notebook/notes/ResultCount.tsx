import type { Reference } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { announce, Text } from '@/ui';

export const ResultCount = observer(function ResultCount(): ReactNode {
  const { t } = useTranslation();
  const { search, sync } = useWorkspace();
  const referenceLabel = useReferenceLabel();
  const count = search.results.length;
  const { passages, named, rankedBy } = search.query;
  const labelOf = (all: Reference[]) => all.map((each) => referenceLabel(each)).join('; ');
  const passage = labelOf(passages);
  // A name also finds the notes that only have its words, so its passage is merely shown.
  const meant = !passage && named && rankedBy.length > 0 ? ` · ${labelOf(named.passages)}` : '';
  // A large notebook arrives oldest first, and would look complete long before it is.
  const isArriving = sync.awaitingFirstPull && count > 0;
  const isFinal = search.isNarrowed && search.isFinal && !isArriving;
  const total = passage
    ? t('notebook.foundOn', { count, passage })
    : t('common.notes', { count }) + meant;
  const message = isFinal
    ? total
    : t(isArriving ? 'notebook.arriving.loading' : 'notebook.searching');
  useEffect(() => void (isFinal && announce(message)), [isFinal, message]);
  if (!search.isNarrowed && !isArriving) return null;
  return (
    <Text role="status" aria-live="polite" variant="caption" color="muted" style={styles.count}>
      {message}
    </Text>
  );
});

const styles = StyleSheet.create({ count: { paddingHorizontal: 16, paddingBottom: 8 } });
