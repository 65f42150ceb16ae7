import {
  highlight,
  markedTerms,
  notePreview,
  snippetOf,
  type Query,
  type SharedSource,
  type TextPiece,
} from '@notebook/client';
import { photoLinesIn, type Reference, type ScannedNote, type Tag } from '@notebook/model';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pin from 'lucide-react-native/icons/pin';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text as Span, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Dot, Icon, Text, textSize, useColorStyles, useTitleLines } from '@/ui';
import { SplitRow, type RowSelection } from './layout/SplitRow';
import { PhotoThumbnail } from './photos';
import { useReferenceLabel } from './references/useReferenceLabel';

interface NoteRowProps {
  path: string;
  note: ScannedNote;
  /** Leads the last line. */
  passage: Reference | undefined;
  /** Follows it: by or with whom. Where the line is too long, this gives way. */
  caption: string;
  /** Ends it. */
  date?: string;
  tags?: readonly Tag[];
  pinned?: boolean;
  /** Ends the title's line, such as a mark for an unread note. */
  mark?: ReactNode;
  /** What it was found by. The preview moves to the first match, and all are marked. */
  query?: Query | null;
  /** For a group's note. */
  photosFrom?: SharedSource;
  onOpen?(): boolean | void;
  selection?: RowSelection;
}

const shownTags = 3;
const dot = '\u00a0·\u00a0';
const breakingDot = '\u00a0· ';

/** Three lines: the title, the first words, and what and when it was about. */
export function NoteRow({
  path,
  note,
  passage,
  caption,
  date,
  tags = [],
  pinned,
  mark,
  query,
  photosFrom,
  onOpen,
  selection,
}: NoteRowProps): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const lines = useTitleLines();
  const { ink } = useColorStyles();
  const preview = useMemo(
    () => (query && snippetOf(note, query)) ?? highlight(notePreview(note, passage), []),
    [note, passage, query],
  );
  const [photo] = useMemo(() => photoLinesIn(note.body), [note.body]);
  const { title } = note;
  const terms = query ? markedTerms(query) : [];
  const hasTitle = title.trim() !== '';
  const ticked = selection?.ticked;
  return (
    <SplitRow path={path} selection={selection} onOpen={onOpen} style={styles.row}>
      {ticked !== undefined && (
        <Icon icon={ticked ? CircleCheck : Circle} color={ticked ? 'accent' : 'muted'} />
      )}
      <View style={styles.grows}>
        <View style={styles.line}>
          <Text
            testID="note-title"
            variant="heading"
            color={hasTitle ? 'ink' : 'muted'}
            numberOfLines={lines}
            style={[styles.grows, styles.title]}
          >
            {hasTitle ? <Marked pieces={highlight(title, terms)} /> : t('common.untitled')}
          </Text>
          {mark}
          {pinned && (
            <View role="img" aria-label={t('notebook.pinned')}>
              <Icon icon={Pin} size={15} color="muted" />
            </View>
          )}
          {tags.length > 0 && (
            <View
              role="img"
              aria-label={tags.map((tag) => tag.name).join(', ')}
              style={styles.dots}
            >
              {tags.slice(0, shownTags).map((tag, at) => (
                <Dot key={at} color={tag.color} />
              ))}
            </View>
          )}
        </View>
        {preview.length > 0 && (
          <Text variant="small" color="muted" numberOfLines={1}>
            <Marked pieces={preview} />
          </Text>
        )}
        <View style={[styles.facts, lines > 1 && styles.wrapping]}>
          <Text variant="caption" color="muted" numberOfLines={lines} style={styles.shrinks}>
            {passage && (
              <Span style={[styles.passage, ink.reference]}>{referenceLabel(passage)}</Span>
            )}
            {passage && caption !== '' && breakingDot}
            <Marked pieces={highlight(caption, terms)} />
          </Text>
          {date !== undefined && (
            <Text variant="caption" color="muted" style={styles.whole}>
              {passage || caption !== '' ? dot + date : date}
            </Text>
          )}
        </View>
      </View>
      {photo && <PhotoThumbnail id={photo.id} from={photosFrom} />}
    </SplitRow>
  );
}

function Marked({ pieces }: { pieces: TextPiece[] }): ReactNode {
  const { ink, ground } = useColorStyles();
  const style = [styles.match, ink.onAccent, ground.accent];
  return pieces.map((piece, at) =>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 9, paddingBottom: 10 },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
  // In a browser text shrinks unless told not to.
  whole: { flexShrink: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: textSize(17, 24),
  dots: { flexDirection: 'row', gap: 4 },
  match: { borderRadius: 3 },
  facts: { flexDirection: 'row', paddingTop: 1 },
  wrapping: { flexWrap: 'wrap' },
  passage: { fontWeight: '600' },
});
