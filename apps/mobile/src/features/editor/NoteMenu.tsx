import type { NoteDraft } from '@notebook/client';
import { languages, type Note } from '@notebook/model';
import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import History from 'lucide-react-native/icons/history';
import Languages from 'lucide-react-native/icons/languages';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import TextSearch from 'lucide-react-native/icons/text-search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useSendOut } from '@/components/SendOut';
import { useTranslation } from '@/i18n/useTranslation';
import { Menu, MenuButton } from '@/ui';
import { useNoteField } from './useNoteField';

interface NoteMenuProps {
  draft: NoteDraft;
  onRead(): void;
  onFind(): void;
}

export const NoteMenu = observer(function NoteMenu({
  draft,
  onRead,
  onFind,
}: NoteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { notes } = useWorkspace();
  const { shareNote, printNote } = useSendOut();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const title = useNoteField(draft, 'title');
  const pinned = useNoteField(draft, 'pinned');
  const language = useNoteField(draft, 'language');

  /** An action that needs the note as it stands, and has nothing to work on in an empty one. */
  function withNote(run: (note: Note) => unknown) {
    return {
      disabled: draft.isNew,
      onPress() {
        draft.flush();
        void run(draft.note);
      },
    };
  }

  return (
    <>
      <MenuButton
        title={title.trim() || t('common.untitled')}
        items={[
          { label: t('editor.menu.read'), icon: BookOpenText, ...withNote(onRead) },
          { label: t('editor.find.open'), icon: TextSearch, ...withNote(onFind) },
          {
            label: t(pinned ? 'editor.menu.unpin' : 'editor.menu.pin'),
            icon: pinned ? PinOff : Pin,
            onPress: () => notes.setPinned(draft.id, !pinned),
          },
          {
            label: t('editor.menu.history'),
            icon: History,
            ...withNote(() => router.push(`/notes/${draft.id}/history`)),
          },
          {
            label: t('editor.menu.language'),
            detail: t('editor.menu.languageDetail', {
              language: t(`common.languages.${language}`),
            }),
            icon: Languages,
            onPress: () => setChoosingLanguage(true),
          },
          { label: t('transfer.shareText'), icon: Share, ...withNote(shareNote) },
          { label: t('transfer.print'), icon: Printer, ...withNote(printNote) },
        ]}
      />
      {choosingLanguage && (
        <Menu
          title={t('editor.menu.language')}
          items={languages.map((choice) => ({
            label: t(`common.languages.${choice}`),
            selected: choice === language,
            onPress: () => draft.update({ language: choice }),
          }))}
          onClose={() => setChoosingLanguage(false)}
        />
      )}
    </>
  );
});
