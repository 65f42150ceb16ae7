import type { Note } from '@notebook/model';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { NoteChooser } from '@/components/aside';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Sheet } from '@/ui';
import { focusAfterPicker } from '../bar/focusAfterPicker';
import type { Surface } from '../surface';
import { useLinkTarget } from './useLinkTarget';

export function LinkButton({ surface }: { surface: Surface }): ReactNode {
  const { t } = useTranslation();
  const targetOf = useLinkTarget();
  const [sought, setSought] = useState<string | null>(null);

  function close() {
    setSought(null);
    focusAfterPicker(surface);
  }

  function link(note: Note) {
    surface.linkTo(targetOf(note));
    close();
  }

  return (
    <>
      <IconButton icon={Link} label={t('links.insert')} onPress={() => setSought('')} />
      {sought !== null && (
        <Sheet tall scroll={false} title={t('links.insert')} onClose={close}>
          <NoteChooser text={sought} onChangeText={setSought} onPick={link} />
        </Sheet>
      )}
    </>
  );
}
