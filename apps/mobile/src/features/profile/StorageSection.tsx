import HardDrive from 'lucide-react-native/icons/hard-drive';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, SwitchRow } from '@/ui';

/** Rounded up to a tenth, so that one note is not nothing. */
const megabytes = (bytes: number) => Math.ceil(bytes / 100_000) / 10;

export const StorageSection = observer(function StorageSection(): ReactNode {
  const { t } = useTranslation();
  const { photos, sync } = useWorkspace();
  const { usage, unsentCount } = photos;
  const { obstacle } = sync;
  useEffect(() => void photos.refreshUsage(), [photos, obstacle, unsentCount]);
  const isFull = photos.obstacle === 'quota' || (usage && usage.used >= usage.photoQuota);
  return (
    <Section title={t('sync.storage.title')}>
      {usage ? (
        <Row
          icon={HardDrive}
          label={t('sync.storage.used', {
            used: megabytes(usage.used),
            quota: megabytes(usage.quota),
          })}
          detail={
            isFull
              ? t('sync.storage.full')
              : t('sync.storage.ofPhotos', { photos: megabytes(usage.photos) })
          }
        />
      ) : (
        obstacle && <Row icon={HardDrive} label={t('sync.storage.unknown')} />
      )}
      <SwitchRow
        label={t('sync.storage.keepAll')}
        detail={t('sync.storage.keepAllDetail')}
        value={photos.keepsAll}
        onChange={(keepsAll) => photos.setKeepsAll(keepsAll)}
      />
    </Section>
  );
});
