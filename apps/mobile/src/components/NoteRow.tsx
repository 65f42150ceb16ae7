import { excerptAround, highlight } from '@notebook/client';
import { referenceLabel, type Reference, type Tag } from '@notebook/model';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { StyleSheet, Text as Span, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Dot, Icon, Text, usePaints, useTitleLines } from '@/ui';
import { ReferenceLabel } from './ReferenceLabel';
import { SplitRow } from './SplitRow';
import { useLanguage } from './useLanguage';

interface NoteRowProps {
  path: string;
  title: string;
  body: string;
  references: readonly Reference[];
  /** The last line: when, and by or with whom. */
  caption: string;
  tags?: readonly Tag[];
  pinned?: boolean;
  /** Ends the title's line, such as a mark for an unread note. */
  mark?: ReactNode;
  /** A search's terms. The excerpt moves to the first, and all are marked. */
  terms?: readonly string[];
}

const shownReferences = 2;
const shownTags = 3;

export function NoteRow({
  path,
  title,
  body,
  references,
  caption,
  tags = [],
  pinned,
  mark,
  terms = [],
}: NoteRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const titleLines = useTitleLines();
  const excerpt = excerptAround(body, terms);
  const hasTitle = title.trim() !== '';
  const labels = references.slice(0, shownReferences).map((each) => referenceLabel(each, language));
  return (
    <SplitRow path={path}>
      <View style={styles.line}>
        <Text
          testID="note-title"
          variant="heading"
          color={hasTitle ? 'ink' : 'muted'}
          numberOfLines={titleLines}
          style={styles.title}
        >
          {hasTitle ? <Marked text={title} terms={terms} /> : t('common.untitled')}
        </Text>
        {mark}
        {pinned && (
          <View role="img" aria-label={t('notebook.pinned')}>
            <Icon icon={Pin} size={15} color="muted" />
          </View>
        )}
        {tags.length > 0 && (
          <View role="img" aria-label={tags.map((tag) => tag.name).join(', ')} style={styles.dots}>
            {tags.slice(0, shownTags).map((tag, at) => (
              <Dot key={at} color={tag.color} />
            ))}
          </View>
        )}
      </View>
      {excerpt !== '' && (
        <Text variant="small" color="muted" numberOfLines={1} style={styles.excerpt}>
          <Marked text={excerpt} terms={terms} />
        </Text>
      )}
      {labels.length > 0 && (
        <View style={[styles.line, styles.references]}>
          {labels.map((label, at) => (
            <ReferenceLabel key={at} small label={label} />
          ))}
          {references.length > labels.length && (
            <ReferenceLabel small label={`+${references.length - labels.length}`} />
          )}
        </View>
      )}
      <Text variant="caption" color="muted" numberOfLines={1}>
        <Marked text={caption} terms={terms} />
      </Text>
    </SplitRow>
  );
}

function Marked({ text, terms }: { text: string; terms: readonly string[] }): ReactNode {
  const { ink, ground } = usePaints();
  const style = [styles.match, ink.onAccent, ground.accent];
  return highlight(text, terms).map((piece, at) =>
    piece.isMatch ? (
      <Span key={at} testID="match" style={style}>
        {piece.text}
      </Span>
    ) : (
      piece.text
    ),
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  dots: { flexDirection: 'row', gap: 4 },
  match: { borderRadius: 3 },
  excerpt: { marginTop: -4 },
  references: { flexWrap: 'wrap', rowGap: 4 },
});
