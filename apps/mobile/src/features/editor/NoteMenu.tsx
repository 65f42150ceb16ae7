import type { NoteDraft } from '@notebook/client';
import { languages } from '@notebook/model';
import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import BookX from 'lucide-react-native/icons/book-x';
import Copy from 'lucide-react-native/icons/copy';
import Hash from 'lucide-react-native/icons/hash';
import History from 'lucide-react-native/icons/history';
import Images from 'lucide-react-native/icons/images';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Search from 'lucide-react-native/icons/search';
import TextSearch from 'lucide-react-native/icons/text-search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { PsalmsMenu } from '@/components/bibleApp';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Menu, MenuButton, useToast } from '@/ui';
import { DismissedSheet } from './chips/DismissedSheet';
import { usePhotoTools } from './photos/PhotoTools';
import { TemplatesSheet } from './templates/TemplatesSheet';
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
  const { aside, notes, bibleLinks } = useWorkspace();
  const { choose } = usePhotoTools();
  const toast = useToast();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const [choosingPsalms, setChoosingPsalms] = useState(false);
  const [showsDismissed, setShowsDismissed] = useState(false);
  const [showsTemplates, setShowsTemplates] = useState(false);
  const [series] = useWorkspace().series.resolveAll(useNoteField(draft, 'seriesIds') ?? []);
  const hasDismissed = useNoteField(draft, 'dismissedReferences').length > 0;
  const title = useNoteField(draft, 'title');
  const pinned = useNoteField(draft, 'pinned');
  const language = useNoteField(draft, 'language');
  const psalms = useNoteField(draft, 'psalmNumbering') ?? 'hebrew';

  /** An action that needs the note as it stands, and has nothing to work on in an empty one. */
  function withNote(run: () => void) {
    return {
      disabled: draft.isNew,
      onPress() {
        draft.flush();
        run();
      },
    };
  }

  function duplicate() {
    const copyId = notes.duplicate(draft.id, (own) =>
      t('editor.menu.copyOf', { title: own.trim() || t('common.untitled') }),
    );
    if (!copyId) return;
    router.replace(`/notes/${copyId}`);
    toast({ message: t('editor.menu.duplicated') });
  }

  return (
    <>
      <MenuButton
        title={title.trim() || t('common.untitled')}
        items={[
          { label: t('editor.menu.read'), icon: BookOpenText, ...withNote(onRead) },
          { label: t('photos.choose'), icon: Images, onPress: choose },
          { label: t('editor.find.open'), icon: TextSearch, ...withNote(onFind) },
          { label: t('links.lookUp'), icon: Search, onPress: () => aside.open({ kind: 'search' }) },
          {
            label: t(pinned ? 'editor.menu.unpin' : 'editor.menu.pin'),
            icon: pinned ? PinOff : Pin,
            onPress: () => notes.setPinned(draft.id, !pinned),
          },
          ...(series
            ? [
                {
                  label: t('notebook.series.open'),
                  detail: series.name,
                  icon: Layers,
                  onPress: () => router.navigate(`/notes/series/${series.id}`),
                },
              ]
            : []),
          {
            label: t('editor.templates.title'),
            icon: LayoutTemplate,
            onPress: () => setShowsTemplates(true),
          },
          { label: t('editor.menu.duplicate'), icon: Copy, ...withNote(duplicate) },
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
          ...(bibleLinks.psalmsMatter || psalms !== 'hebrew'
            ? [
                {
                  label: t('scripture.psalms.ofNote'),
                  detail: t(`scripture.psalms.${psalms}.label`),
                  icon: Hash,
                  onPress: () => setChoosingPsalms(true),
                },
              ]
            : []),
          ...(hasDismissed
            ? [
                {
                  label: t('scripture.dismissed.title'),
                  icon: BookX,
                  onPress: () => setShowsDismissed(true),
                },
              ]
            : []),
        ]}
      />
      {showsDismissed && <DismissedSheet draft={draft} onClose={() => setShowsDismissed(false)} />}
      {showsTemplates && <TemplatesSheet draft={draft} onClose={() => setShowsTemplates(false)} />}
      {choosingPsalms && (
        <PsalmsMenu
          value={psalms}
          onChange={(psalmNumbering) => draft.update({ psalmNumbering })}
          onClose={() => setChoosingPsalms(false)}
        />
      )}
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
