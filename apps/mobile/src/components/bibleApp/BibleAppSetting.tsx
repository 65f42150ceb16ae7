import { findBibleApp, translationFor, translationReadIn, type BibleApp } from '@notebook/model';
import BookMarked from 'lucide-react-native/icons/book-marked';
import BookType from 'lucide-react-native/icons/book-type';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Divider, Menu, Row } from '@/ui';
import { useWorkspace } from '../client';
import { BibleAppSheet } from './BibleAppSheet';

/** The rows of Profile that choose the Bible app and, where its link takes one, the translation. */
export const BibleAppSetting = observer(function BibleAppSetting(): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  const app = findBibleApp(bibleLinks.appId);
  const close = () => setChoosing(false);
  return (
    <>
      <Row
        chevron
        icon={BookMarked}
        label={t('scripture.app.title')}
        detail={app?.name ?? t('scripture.custom.title')}
        onPress={() => setChoosing(true)}
      />
      {(app?.translations ?? (bibleLinks.psalmsMatter && app?.staysIn)) && (
        <TranslationSetting app={app!} />
      )}
      {choosing && <BibleAppSheet onChosen={close} onClose={close} />}
    </>
  );
});

const TranslationSetting = observer(function TranslationSetting({
  app,
}: {
  app: BibleApp;
}): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks, preferences } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  const current =
    translationFor(app, bibleLinks.reader) ?? translationReadIn(app, bibleLinks.reader);
  const title = t(app.staysIn ? 'scripture.which.readThere' : 'scripture.app.translation', {
    app: app.name,
  });
  const isForeign = ({ language }: { language: string }) =>
    Number(language !== preferences.language);
  const items = [...(app.translations ?? app.staysIn ?? [])]
    .sort((a, b) => isForeign(a) - isForeign(b))
    .map((translation) => ({
      label: isForeign(translation)
        ? `${translation.name} · ${t(`common.languages.${translation.language}`)}`
        : translation.name,
      detail: translation.catholic && t('scripture.app.catholic'),
      selected: translation === current,
      onPress: () => preferences.update({ translationId: translation.id }),
    }));
  return (
    <>
      <Divider />
      <Row
        chevron
        icon={BookType}
        label={title}
        detail={current?.name}
        onPress={() => setChoosing(true)}
      />
      {choosing && <Menu title={title} items={items} onClose={() => setChoosing(false)} />}
    </>
  );
});
