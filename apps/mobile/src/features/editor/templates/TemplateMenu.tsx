import type { Template } from '@notebook/model';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Menu } from '@/ui';
import { TemplateNameDialog } from './TemplateNameDialog';

interface TemplateMenuProps {
  template: Template;
  onDeleted(): void;
}

export const TemplateMenu = observer(function TemplateMenu({
  template: { id, name },
  onDeleted,
}: TemplateMenuProps): ReactNode {
  const { t } = useTranslation();
  const { templates } = useWorkspace();
  const offerUndo = useUndoToast();
  const [shown, setShown] = useState<'menu' | 'rename'>();
  const close = () => setShown(undefined);
  const isDefault = id === templates.defaultId;
  const isOwn = templates.saved.some((own) => own.id === id);

  function rename(wanted: string) {
    if ((templates.named(wanted)?.id ?? id) !== id) return t('editor.templates.taken');
    return templates.rename(id, wanted);
  }

  function remove() {
    offerUndo(t('editor.templates.deleted', { name }), templates.remove(id));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t('editor.templates.more', { name })}
        onPress={() => setShown('menu')}
      />
      {shown === 'menu' && (
        <Menu
          title={name}
          onClose={close}
          items={[
            {
              icon: isDefault ? StarOff : Star,
              label: t(
                isDefault ? 'editor.templates.clearDefault' : 'editor.templates.makeDefault',
              ),
              onPress: () => templates.setDefault(isDefault ? null : id),
            },
            isOwn && {
              icon: Pencil,
              label: t('common.rename'),
              leadsOn: true,
              onPress: () => setShown('rename'),
            },
            isOwn && { icon: Trash, label: t('common.delete'), danger: true, onPress: remove },
          ]}
        />
      )}
      {shown === 'rename' && (
        <TemplateNameDialog
          title={t('common.rename')}
          name={name}
          onSubmit={rename}
          onClose={close}
        />
      )}
    </>
  );
});
