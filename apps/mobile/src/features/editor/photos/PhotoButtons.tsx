import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, useWide } from '@/ui';
import { usePhotoTools } from './PhotoTools';

/** For the bar. A phone has room for one, so holding it opens the library, as the note's menu does. */
export function PhotoButtons(): ReactNode {
  const { t } = useTranslation();
  const { take, choose } = usePhotoTools();
  return (
    <>
      <IconButton icon={Camera} label={t('photos.take')} onPress={take} onLongPress={choose} />
      {useWide() && <IconButton icon={Images} label={t('photos.choose')} onPress={choose} />}
    </>
  );
}
