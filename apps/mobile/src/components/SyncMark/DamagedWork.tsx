import type { Damage } from '@notebook/client';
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
  const { replica, notes } = useWorkspace();

  function rowOf([key, { collection, id, remains }]: [string, Damage]) {
    const doc = replica.get(collection, id);
    const name = doc ? nameOf({ collection, doc }, t) : plainExcerpt(remains, 60);
    const dismiss = () => replica.damage.delete(key);
    const keep = () => {
      const noteId = notes.create({ body: remains });
      dismiss();
      onLeave();
      goTo(`/notes/${noteId}`);
    };
    return (
      <Row
        key={key}
        label={name || t(`sync.kinds.${collection}`)}
        detail={t(remains ? 'sync.damaged.keep' : 'sync.damaged.illegible')}
        chevron={remains !== ''}
        onPress={remains ? keep : undefined}
        trailing={!remains && <IconButton icon={X} label={t('common.dismiss')} onPress={dismiss} />}
      />
    );
  }

  const rows = replica.damage.entries().map(rowOf);
  return rows.length > 0 && <Section title={t('sync.damaged.title')}>{rows}</Section>;
});
