import type { NoteDraft } from '@notebook/client';
import { speakingLength } from '@notebook/model';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, IconButton, Sheet, Text, Touchable, touchTarget } from '@/ui';
import type { Sermon } from './Sermon';

const lengths = [3, 5, 7, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 60, 75, 90, 120];

interface SermonTimerProps {
  draft: NoteDraft;
  sermon: Sermon;
}

/** The time so far against the chosen length. It makes no sound. */
export const SermonTimer = observer(function SermonTimer({
  draft,
  sermon,
}: SermonTimerProps): ReactNode {
  const { t } = useTranslation();
  const { device, ports } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  const [, redraw] = useReducer((count) => count + 1, 0);
  const { isRunning, elapsedMs } = sermon;
  useEffect(() => (isRunning ? ports.clock.after(1000 - (elapsedMs % 1000), redraw) : undefined));

  const minutes = device.get('sermonMinutes');
  const overMs = elapsedMs - minutes * 60_000;
  const isOver = overMs >= 1000;
  const time = clockFace(elapsedMs);
  const length = t('pulpit.timer.minutes', { minutes });
  return (
    <>
      <IconButton
        icon={isRunning ? Pause : Play}
        color="accent"
        label={t(isRunning ? 'pulpit.timer.pause' : 'pulpit.timer.start')}
        onPress={() => sermon.startOrPause()}
      />
      <Touchable onPress={() => setChoosing(true)} style={styles.time}>
        <Text color={isOver ? 'danger' : 'ink'} style={styles.digits}>
          {time}
        </Text>
        <Text variant="caption" color={isOver ? 'danger' : 'muted'}>
          {isOver ? t('pulpit.timer.over', { time: clockFace(overMs) }) : length}
        </Text>
      </Touchable>
      {choosing && <TimerSheet draft={draft} sermon={sermon} onClose={() => setChoosing(false)} />}
    </>
  );
});

const TimerSheet = observer(function TimerSheet({
  draft: { body },
  sermon,
  onClose,
}: SermonTimerProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { device } = useWorkspace();
  const minutes = device.get('sermonMinutes');
  const spoken = useMemo(() => speakingLength(body), [body]);
  const step = (name: 'shorter' | 'longer', to: number | undefined) => (
    <IconButton
      icon={name === 'shorter' ? Minus : Plus}
      label={t(`pulpit.timer.${name}`)}
      series="sermon-length"
      disabled={to === undefined}
      onPress={() => to && device.set('sermonMinutes', to)}
    />
  );

  function reset() {
    sermon.reset();
    onClose();
  }

  return (
    <Sheet title={t('pulpit.timer.title')} onClose={onClose}>
      <View style={styles.length}>
        {step('shorter', lengths.filter((each) => each < minutes).at(-1))}
        <Text role="status" variant="title">
          {t('pulpit.timer.minutes', { minutes })}
        </Text>
        {step(
          'longer',
          lengths.find((each) => each > minutes),
        )}
      </View>
      <Text variant="small" color="muted">
        {t('pulpit.timer.estimate', { minutes: spoken.minutes })}
      </Text>
      <Button variant="secondary" label={t('pulpit.timer.reset')} onPress={reset} />
    </Sheet>
  );
});

function clockFace(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  time: { flex: 1, minHeight: touchTarget, justifyContent: 'center', paddingHorizontal: 4 },
  digits: { fontSize: 22, lineHeight: 26, fontWeight: '600', fontVariant: ['tabular-nums'] },
  length: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
