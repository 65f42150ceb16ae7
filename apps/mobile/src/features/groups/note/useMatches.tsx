import type { Landed } from '@notebook/client';
import type { GroupNote } from '@notebook/model';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ContextType,
  type ReactNode,
  type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { MatchSteps, useLanding } from '@/components/finding';
import type { ShownMatches } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Text } from '@/ui';

const roomAbove = 160;

interface Matches {
  shown: ContextType<typeof ShownMatches>;
  /** For the view at the top of the page that holds the text. */
  text: RefObject<View | null>;
  bar: ReactNode;
}

/** Opens a group's note at the match that it was found by. They go when its author changes the text. */
export function useMatches(note: GroupNote, page: RefObject<ScrollView | null>): Matches {
  const { t } = useTranslation();
  const text = useRef<View>(null);
  const [landed, setLanded] = useState<(Landed & { body: string; current: number }) | null>(null);
  useLanding(
    note.shareId,
    () => note,
    (found) => setLanded(found && { ...found, body: note.body, current: found.first }),
  );
  const reveal = useCallback(
    (block: View, depth: number) =>
      block.measureLayout(text.current!, (_left, top, _width, height) =>
        page.current?.scrollTo({
          y: Math.max(0, top + depth * height - roomAbove),
          animated: false,
        }),
      ),
    [page],
  );
  const shown = useMemo(
    () => (landed?.body === note.body ? { ...landed, reveal } : null),
    [landed, note.body, reveal],
  );
  if (!shown) return { shown, text, bar: null };

  const { current, label } = shown;
  const count = shown.ranges.length;
  const step = (by: number) => setLanded({ ...shown, current: (current + by + count) % count });
  const bar = (
    <MatchSteps
      count={count}
      onStep={(name) => step(name === 'nextMatch' ? 1 : -1)}
      onClose={() => setLanded(null)}
    >
      <Text
        role="status"
        variant="small"
        color="muted"
        numberOfLines={1}
        style={{ paddingLeft: 8 }}
      >
        {`${t('editor.find.position', { current: current + 1, total: count })} · ${label}`}
      </Text>
    </MatchSteps>
  );
  return { shown, text, bar };
}
