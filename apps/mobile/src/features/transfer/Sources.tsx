import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Globe from 'lucide-react-native/icons/globe';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section } from '@/ui';

const sources = [
  ['word', FileType],
  ['openDocument', FileType],
  ['webPage', Globe],
  ['evernote', NotebookText],
  ['keep', Lightbulb],
  ['apple', StickyNote],
  ['simplenote', StickyNote],
  ['standardNotes', StickyNote],
  ['bear', StickyNote],
  ['markdown', FileText],
  ['oliveTree', Table],
  ['andBible', Table],
  ['table', Table],
  ['notebook', NotebookPen],
] as const;

/** What can be imported, and how to get it out of each app. */
export function Sources(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('transfer.choose.sources')} footer={t('transfer.choose.limits')}>
      {sources.map(([app, icon]) => (
        <Row
          key={app}
          icon={icon}
          label={t(`transfer.apps.${app}`)}
          detail={t(`transfer.howTo.${app}`)}
        />
      ))}
    </Section>
  );
}
