import type { NoteDraft } from '@notebook/client';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';
import { ConflictSheet } from './ConflictSheet';

interface ConflictNoticeProps {
  /** With at least one conflict. */
  draft: NoteDraft;
  style?: StyleProp<ViewStyle>;
}

/** Put aside, it is back with the next conflict or when the note is next opened. */
export const ConflictNotice = observer(function ConflictNotice({
  draft,
  style,
}: ConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [putAside, setPutAside] = useState(0);
  const { conflicts } = draft;
  const count = conflicts.length;

  function choose() {
    Keyboard.dismiss();
    setPutAside(0);
    setChoosing(true);
  }

  return (
    <>
      {count > putAside && (
        <View style={style}>
          <Banner
            tone="accent"
            icon={GitMerge}
            message={t('sync.conflicts.notice', { count })}
            action={{ label: t('sync.conflicts.review'), onPress: choose }}
            onDismiss={() => setPutAside(count)}
          />
        </View>
      )}
      {choosing && conflicts[0] && (
        <ConflictSheet
          conflict={conflicts[0]}
          language={draft.note.language}
          psalms={draft.note.psalmNumbering}
          after={count - 1}
          onChoose={(choice) => draft.settle(conflicts[0]!, choice)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
});
