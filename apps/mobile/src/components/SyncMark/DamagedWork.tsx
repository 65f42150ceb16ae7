import type { DamagedDocument } from '@notebook/client';
import { plainExcerpt } from '@notebook/model';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Row, Section } from '@/ui';
import { useWorkspace } from '../client';
import { goTo } from '../navigation';
import { nameOf } from './nameOf';

/** What the device could not read back, with the way to keep whatever is left of it. */
export const DamagedWork = observer(function DamagedWork({
  onLeave,
}: {
  onLeave(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { notebook, notes } = useWorkspace();

  function rowOf({ collection, id, remains, doc, dismiss }: DamagedDocument) {
    const name = doc ? nameOf({ collection, doc }, t) : plainExcerpt(remains, 60);
    const keep = () => {
      const noteId = notes.create({ body: remains });
      dismiss();
      onLeave();
      goTo(`/notes/${noteId}`);
    };
    return (
      <Row
        key={`${collection}/${id}`}
        label={name || t(`sync.kinds.${collection}`)}
        detail={t(remains ? 'sync.damaged.keep' : 'sync.damaged.illegible')}
        chevron={remains !== ''}
        onPress={remains ? keep : undefined}
        trailing={!remains && <IconButton icon={X} label={t('common.dismiss')} onPress={dismiss} />}
      />
    );
  }

  const rows = notebook.damaged.map(rowOf);
  return rows.length > 0 && <Section title={t('sync.damaged.title')}>{rows}</Section>;
});
