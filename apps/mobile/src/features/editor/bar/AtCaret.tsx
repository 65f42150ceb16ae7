import type { Reference } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { ReferenceChip } from '@/components/ReferenceChip';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, Chip, Text, useColors } from '@/ui';
import type { Surface } from '../surface';

/**
 * Offers to open the reference or link at the caret. It lies over the foot of the text, so that its
 * coming and going moves no line.
 */
export const AtCaret = observer(function AtCaret({ surface }: { surface: Surface }): ReactNode {
  const { ports } = useWorkspace();
  const backgroundColor = useColors().surface;
  const { reference, href } = surface.status;
  if (!(reference ?? href) || surface.isFinding) return null;
  return (
    <View style={styles.above}>
      <View testID="at-caret" style={[centeredColumn, styles.row, { backgroundColor }]}>
        {href ? (
          <Chip
            icon={ArrowUpRight}
            role="link"
            label={href.replace(/^https?:\/\//i, '')}
            onPress={() => void ports.links.open(href)}
          />
        ) : (
          <>
            <ReferenceChip reference={reference!} />
            <OtherNotes reference={reference!} noteId={surface.noteId} />
          </>
        )}
      </View>
    </View>
  );
});

interface OtherNotesProps {
  reference: Reference;
  noteId: string;
}

const OtherNotes = observer(function OtherNotes({ reference, noteId }: OtherNotesProps): ReactNode {
  const { t } = useTranslation();
  const { passages } = useWorkspace();
  const count = passages.on(reference).noteIds.filter((id) => id !== noteId).length;
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {count > 0 && t('editor.references.otherNotes', { count })}
    </Text>
  );
});

const styles = StyleSheet.create({
  above: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
