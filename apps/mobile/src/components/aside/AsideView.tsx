import { passageQuery, type AsideStep, type Query } from '@notebook/client';
import { plainText, type Note } from '@notebook/model';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Button, Text, useWide, type OverlayCardProps } from '@/ui';
import { useWorkspace } from '../client';
import { useOpenNoteId } from '../navigation';
import { goToPassage } from '../passages';
import { useReferenceLabel } from '../references/useReferenceLabel';
import { useCopy } from '../useCopy';
import { AsideNote } from './AsideNote';
import { NoteChooser } from './NoteChooser';
import { NoteLines } from './NoteLines';

type Card = Pick<OverlayCardProps, 'title' | 'footer' | 'children'>;

/** Other notes, without leaving the open one. `Frame` puts them over it or beside it. */
export const AsideView = observer(function AsideView({
  Frame,
}: {
  Frame: ComponentType<OverlayCardProps>;
}): ReactNode {
  const { t } = useTranslation();
  const { aside, notebook, passages, backlinks } = useWorkspace();
  const referenceLabel = useReferenceLabel();
  const copy = useCopy();
  const wide = useWide();
  const openId = useOpenNoteId();
  const [sought, setSought] = useState('');
  const step = aside.steps.at(-1);
  if (!step) return null;

  const show = ({ id }: Note, query?: Query) => aside.follow({ kind: 'note', id, query });

  function leave(go: () => void) {
    aside.close(false);
    afterOverlayCloses(go);
  }

  function noteCard(id: string, query?: Query): Card {
    const note = notebook.note(id);
    if (!note) {
      const message = notebook.isLoaded && t('links.absent.message');
      const children = (
        <Text color="muted" style={styles.absent}>
          {message}
        </Text>
      );
      return { title: message ? t('links.absent.title') : '', children };
    }
    // Beside the list a note is swapped, as when its row is tapped.
    const edit = () =>
      leave(() => id === openId || router[wide ? 'replace' : 'push'](`/notes/${id}`));
    return {
      title: note.title.trim() || t('common.untitled'),
      children: <AsideNote key={id} note={note} query={query} />,
      footer: (
        <View style={styles.actions}>
          <Button
            variant="text"
            label={t('links.copy')}
            onPress={() => copy(plainText(note.body))}
          />
          <Button variant="text" label={t('links.edit')} onPress={edit} />
        </View>
      ),
    };
  }

  function cardOf(shown: AsideStep): Card {
    if (shown.kind === 'note') return noteCard(shown.id, shown.query);
    if (shown.kind === 'search') {
      const children = <NoteChooser text={sought} onChangeText={setSought} onPick={show} />;
      return { title: t('links.lookUp'), children };
    }
    if (shown.kind === 'backlinks') {
      const notes = backlinks.to(shown.id);
      const children = <NoteLines notes={notes} onPick={show} />;
      return { title: t('links.backlinks', { count: notes.length }), children };
    }
    const { passage } = shown;
    const notes = passages.ownNotesOn(passage).filter(({ id }) => id !== openId);
    const showAll = () => leave(() => goToPassage(passage));
    return {
      title: referenceLabel(passage),
      children: <NoteLines notes={notes} onPick={(note) => show(note, passageQuery([passage]))} />,
      footer: <Button variant="text" label={t('links.allOnPassage')} onPress={showAll} />,
    };
  }

  return (
    <Frame
      {...cardOf(step)}
      scroll={false}
      onBack={aside.steps.length > 1 ? () => aside.back() : undefined}
      onClose={() => aside.close()}
    />
  );
});

const styles = StyleSheet.create({
  absent: { padding: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
