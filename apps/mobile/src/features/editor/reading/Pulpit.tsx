import type { NoteDraft } from '@notebook/client';
import { parseMarkdown } from '@notebook/model';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { FullScreen, IconButton, Menu, useColors, useOverlayKeys, useTextScale } from '@/ui';
import { ReadingPage } from './ReadingPage';
import type { ReadingPlace } from './ReadingPlace';
import type { Sermon } from './Sermon';
import { SermonTimer } from './SermonTimer';
import { TextSizeButtons } from './TextSizeButtons';

interface PulpitProps {
  draft: NoteDraft;
  place: ReadingPlace;
  sermon: Sermon;
}

/** The note alone on the screen. Nothing in it can change the note. */
export const Pulpit = observer(function Pulpit({ draft, place, sermon }: PulpitProps): ReactNode {
  const { t } = useTranslation();
  const borderColor = useColors().line;
  const lineHeight = useWorkspace().device.get('readingTextSize') * useTextScale() * 1.65;
  const [showsHeadings, setShowsHeadings] = useState(false);
  const bar = useRef<View>(null);
  const { body } = draft;
  const stops = useMemo(
    () => [{ start: -1, words: t('pulpit.top') }, ...headingsIn(body)],
    [body, t],
  );
  const current = () => stops.filter(({ start }) => start <= place.position).length - 1;
  const next = () => place.turn(1, lineHeight);
  const previous = () => place.turn(-1, lineHeight);
  const jump = (to?: { start: number }) => to && place.goTo(to.start);

  // Clickers and pedals send Page Down and Page Up, or arrows.
  useOverlayKeys(bar, {
    PageDown: next,
    ArrowDown: next,
    ArrowRight: next,
    ' ': next,
    PageUp: previous,
    ArrowUp: previous,
    ArrowLeft: previous,
    Home: () => place.goTo(-1),
    End: () => place.goTo(body.length),
    n: () => jump(stops[current() + 1]),
    p: () => jump(stops.filter(({ start }) => start < place.position).at(-1)),
    // A clicker's "start the slides" button, which would reload the page.
    F5: () => sermon.isRunning || sermon.startOrPause(),
  });

  return (
    <FullScreen label={t('pulpit.enter')} onClose={() => sermon.close()}>
      <View ref={bar} style={[styles.bar, styles.top, { borderColor }]}>
        <SermonTimer draft={draft} sermon={sermon} />
        <TextSizeButtons />
        <IconButton icon={X} label={t('pulpit.leave')} onPress={() => sermon.close()} />
      </View>
      <ReadingPage draft={draft} place={place} roomBelow={3 * lineHeight} />
      <View style={[styles.bar, styles.foot, { borderColor }]}>
        <IconButton
          icon={ChevronUp}
          label={t('pulpit.previous')}
          series="page"
          onPress={previous}
          style={styles.wide}
        />
        {stops.length > 1 && (
          <IconButton
            icon={TableOfContents}
            label={t('pulpit.headings')}
            onPress={() => setShowsHeadings(true)}
            style={styles.wide}
          />
        )}
        <IconButton
          icon={ChevronDown}
          label={t('pulpit.next')}
          series="page"
          onPress={next}
          style={styles.wide}
        />
      </View>
      {showsHeadings && (
        <HeadingMenu
          stops={stops}
          current={current()}
          onPick={jump}
          onClose={() => setShowsHeadings(false)}
        />
      )}
    </FullScreen>
  );
});

interface Stop {
  start: number;
  words: string;
}

interface HeadingMenuProps {
  stops: Stop[];
  current: number;
  onPick(stop: Stop): void;
  onClose(): void;
}

function HeadingMenu({ stops, current, onPick, onClose }: HeadingMenuProps): ReactNode {
  const { t } = useTranslation();
  const items = stops.map((stop, at) => ({
    label: stop.words,
    selected: at === current,
    onPress: () => onPick(stop),
  }));
  return <Menu title={t('pulpit.headings')} items={items} onClose={onClose} />;
}

function headingsIn(body: string): Stop[] {
  return parseMarkdown(body)
    .filter(({ kind, runs }) => kind === 'heading' && runs.length > 0)
    .map(({ start, runs }) => ({ start, words: runs.map(({ text }) => text).join('') }));
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingVertical: 2 },
  top: { borderBottomWidth: 1 },
  foot: { borderTopWidth: 1 },
  wide: { flex: 1 },
});
