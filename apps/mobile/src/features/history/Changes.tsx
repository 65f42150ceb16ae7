import {
  compareTexts,
  photoIdsInPair,
  plainPair,
  restyledLines,
  type Language,
  type PsalmNumbering,
} from '@notebook/model';
import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photos';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, useColors } from '@/ui';
import { Restyled } from './Restyled';

const looks = {
  removed: { ink: 'danger', ground: 'dangerSoft' },
  added: { ink: 'accent', ground: 'accentSoft' },
} as const;

const contextLines = 2;

interface ChangesProps {
  before: string;
  after: string;
  language: Language;
  psalms: PsalmNumbering | undefined;
}

export function Changes({ before, after, language, psalms }: ChangesProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const passages = useMemo(() => compareTexts(...plainPair(before, after)), [before, after]);
  const restyled = useMemo(() => restyledLines(before, after), [before, after]);
  if (passages.every(({ kind }) => kind === 'same')) {
    if (restyled.length > 0)
      return <Restyled lines={restyled} language={language} psalms={psalms} />;
    return <Text color="muted">{t('sync.history.same')}</Text>;
  }
  return (
    <View style={styles.runs}>
      {passages.map((passage, index) =>
        passage.kind === 'same' ? (
          <Unchanged key={index} lines={passage.lines} />
        ) : (
          <View
            key={index}
            style={[styles.changed, { backgroundColor: colors[looks[passage.kind].ground] }]}
          >
            <Text variant="chip" color={looks[passage.kind].ink}>
              {t(`sync.history.${passage.kind}`)}
            </Text>
            <Text selectable variant="writing">
              {passage.words.map(({ text, isChanged }, at) => (
                <Fragment key={at}>
                  <Text
                    variant="writing"
                    color={isChanged ? 'ink' : 'muted'}
                    style={isChanged && passage.words.length > 1 && styles.amongOthers}
                  >
                    {text.trimEnd()}
                  </Text>
                  {text.slice(text.trimEnd().length)}
                </Fragment>
              ))}
            </Text>
            <View style={styles.photos}>
              {photoIdsInPair(passage.words.map(({ text }) => text).join(''), before, after).map(
                (id) => (
                  <PhotoThumbnail key={id} id={id} />
                ),
              )}
            </View>
          </View>
        ),
      )}
      {restyled.length > 0 && <Restyled lines={restyled} language={language} psalms={psalms} />}
    </View>
  );
}

/** A long stretch keeps only its ends, so that the changes are in sight. */
function Unchanged({ lines }: { lines: string[] }): ReactNode {
  const { t } = useTranslation();
  const hidden = lines.length - 2 * contextLines;
  const paragraph = (shown: string[]) => (
    <Text variant="writing" color="muted" numberOfLines={3} style={styles.same}>
      {shown.join('\n')}
    </Text>
  );
  if (hidden < 2) return paragraph(lines);
  return (
    <>
      {paragraph(lines.slice(0, contextLines))}
      <Text variant="caption" color="muted" center>
        {t('sync.history.unchanged', { count: hidden })}
      </Text>
      {paragraph(lines.slice(-contextLines))}
    </>
  );
}

const styles = StyleSheet.create({
  runs: { gap: 4 },
  changed: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 8 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  amongOthers: { textDecorationLine: 'underline' },
  same: { paddingHorizontal: 12 },
});
