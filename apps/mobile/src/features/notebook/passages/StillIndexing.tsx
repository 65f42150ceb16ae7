import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';

/** Shown while the counts are still rising, just after launch or during the first sync. */
export const StillIndexing = observer(function StillIndexing(): ReactNode {
  const { t } = useTranslation();
  const { noteIndex, sync } = useWorkspace();
  if (noteIndex.isComplete && !sync.awaitingFirstPull) return null;
  return <Banner message={t('notebook.indexing')} style={styles.banner} />;
});

const styles = StyleSheet.create({ banner: { margin: 12 } });
