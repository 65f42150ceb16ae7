import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EdgeBanner, Row, Section, Sheet } from '@/ui';
import { useWorkspace } from '../client';
import { BibleAppSetting } from './BibleAppSetting';
import { PsalmsChoice } from './PsalmsMenu';

const bibles = [
  { name: 'protestant', canonSize: 66 },
  { name: 'catholic', canonSize: 73 },
] as const;

/** Mounted once. A banner, so that the question never stands between a reader and the passage. */
export const WhichBible = observer(function WhichBible(): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks, preferences } = useWorkspace();
  const [answering, setAnswering] = useState<typeof bibleLinks.question>(null);

  function close() {
    bibleLinks.closeBibleQuestion();
    setAnswering(null);
  }

  if (answering === 'psalms') {
    return (
      <Sheet title={t('scripture.psalms.title')} onClose={close}>
        <PsalmsChoice
          value={undefined}
          footer={`${t('scripture.psalms.oldNotes')} ${t('scripture.which.later')}`}
          onChange={(psalmNumbering) => {
            preferences.update({ psalmNumbering });
            close();
          }}
        />
      </Sheet>
    );
  }
  if (answering === 'bible') {
    return (
      <Sheet title={t('scripture.which.title')} onClose={close}>
        <Section>
          {bibles.map(({ name, canonSize }) => (
            <Row
              key={name}
              label={t(`scripture.which.${name}`)}
              detail={t('account.profile.canonSize', { count: canonSize })}
              selected={canonSize === preferences.values.canonSize}
              onPress={() => bibleLinks.chooseBible(canonSize)}
            />
          ))}
        </Section>
        <Section title={t('scripture.which.where')} footer={t('scripture.which.later')}>
          <BibleAppSetting />
        </Section>
        {bibleLinks.lacksPsalms ? (
          <Button label={t('scripture.which.next')} onPress={() => setAnswering('psalms')} />
        ) : (
          <Button label={t('common.done')} onPress={close} />
        )}
      </Sheet>
    );
  }
  const { question } = bibleLinks;
  if (!question) return null;
  return (
    <EdgeBanner
      edge="bottom"
      tone="accent"
      message={t(question === 'bible' ? 'scripture.which.title' : 'scripture.psalms.ask')}
      action={{ label: t('scripture.which.choose'), onPress: () => setAnswering(question) }}
      onDismiss={close}
    />
  );
});
