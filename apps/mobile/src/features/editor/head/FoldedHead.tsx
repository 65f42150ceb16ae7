import type { NoteDraft } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { ReferenceLabel } from '@/components/references/ReferenceLabel';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, textSize, Touchable, touchTarget } from '@/ui';
import { passagesOf } from '../chips/passagesOf';

/** The title and the main passage, in the top bar. */
export const FoldedHead = observer(function FoldedHead({ draft }: { draft: NoteDraft }): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const referenceLabel = useReferenceLabel();
  const { main } = passagesOf(draft);
  const title = draft.title.trim();
  return (
    <View style={styles.head}>
      <Text
        role="heading"
        variant="heading"
        color={title ? 'ink' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title || t('common.untitled')}
      </Text>
      {main && (
        <Touchable onPress={() => void bibleLinks.open(main)} style={styles.passage}>
          <ReferenceLabel small label={referenceLabel(main)} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, ...textSize(16, 24) },
  passage: { minHeight: touchTarget, maxWidth: '62%', justifyContent: 'center' },
});
