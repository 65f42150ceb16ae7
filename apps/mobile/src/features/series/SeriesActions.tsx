import type { Series } from '@notebook/model';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileOutput from 'lucide-react-native/icons/file-output';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { ManageLabelSheet } from '@/components/labels/ManageLabelSheet';
import { useSendOut } from '@/components/SendOut';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Menu } from '@/ui';

interface SeriesActionsProps {
  series: Series;
  onDeleted(): void;
}

export const SeriesActions = observer(function SeriesActions({
  series,
  onDeleted,
}: SeriesActionsProps): ReactNode {
  const { t } = useTranslation();
  const { seriesParts, notebook } = useWorkspace();
  const { printSeries, exportMarkdown } = useSendOut();
  const [shown, setShown] = useState<'send' | 'manage'>();
  const close = () => setShown(undefined);
  return (
    <>
      {notebook.isLoaded && seriesParts.idsIn(series.id).length > 0 && (
        <IconButton
          icon={Share}
          label={t('notebook.series.send')}
          onPress={() => setShown('send')}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('notebook.series.manage')}
        onPress={() => setShown('manage')}
      />
      {shown === 'send' && (
        <Menu
          title={series.name}
          onClose={close}
          items={[
            {
              icon: Printer,
              label: t('notebook.series.booklet.print'),
              detail: t('notebook.series.booklet.detail'),
              onPress: () => printSeries(series),
            },
            {
              icon: FileOutput,
              label: t('notebook.series.export'),
              onPress: () => exportMarkdown(seriesParts.overviewOf(series.id).parts),
            },
          ]}
        />
      )}
      {shown === 'manage' && (
        <ManageLabelSheet
          collection="series"
          label={series}
          onDeleted={onDeleted}
          onClose={close}
        />
      )}
    </>
  );
});
