import type { GroupStore, Shown } from '@notebook/client';
import { calendarDateOf, type Prayer, type Timestamp } from '@notebook/model';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Card, Chip, ChipRow, Text, useColors } from '@/ui';
import { PersonMenu } from '../safety/PersonMenu';
import { Remark } from '../talk/Remark';
import { useCommand } from '../useCommand';
import { PrayerSheet } from './PrayerSheet';

interface PrayerCardProps {
  group: GroupStore;
  prayer: Shown<Prayer>;
}

export const PrayerCard = observer(function PrayerCard({
  group,
  prayer,
}: PrayerCardProps): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormats();
  const colors = useColors();
  const { run } = useCommand('toast');
  const [updating, setUpdating] = useState(false);
  const { prayers } = group;
  const { id, author, answeredAt, prayed, prayedCount } = prayer;
  const isOwn = useWorkspace().userId === author.id;
  const day = (at: Timestamp) => dates.near(calendarDateOf(new Date(at)));
  const title = t('study.prayer.request');
  const removal = {
    title: t('study.prayer.removeTitle'),
    message: t('study.prayer.removeWhy'),
    label: t('study.prayer.remove'),
    command: () => prayers.remove(id),
  };
  return (
    <Card role="article" aria-label={title} style={styles.card}>
      <View style={styles.byline}>
        <Text variant="caption" color="muted" style={styles.fill}>
          {[title, names.ofAuthor(author), day(prayer.createdAt)].join(' · ')}
        </Text>
        <View style={styles.menu}>
          <PersonMenu
            person={author}
            subject={{ kind: 'prayer', groupId: group.id, prayerId: id }}
            title={title}
            label={t('study.prayer.options')}
            items={(confirm) => [
              isOwn && {
                label: t('study.prayer.addUpdate'),
                icon: MessageCirclePlus,
                onPress: () => setUpdating(true),
              },
              isOwn && {
                label: t(answeredAt ? 'study.prayer.reopen' : 'study.prayer.markAnswered'),
                icon: CircleCheck,
                onPress: () => run(() => prayers.mark(id, 'answered', !answeredAt)),
              },
              (isOwn || group.isOwner) && {
                label: removal.label,
                icon: Trash,
                onPress: () => confirm(removal),
              },
            ]}
          />
        </View>
      </View>
      <FormattedText {...prayer} text={prayer.body} />
      {prayer.updates.map((update) => (
        <View key={update.id} style={[styles.update, { borderColor: colors.line }]}>
          <Text
            variant="caption"
            color="muted"
          >{`${t('study.prayer.update')} · ${day(update.createdAt)}`}</Text>
          <FormattedText {...update} text={update.body} size={16} />
        </View>
      ))}
      {answeredAt && (
        <Remark
          icon={CircleCheck}
          color="accent"
          text={`${t('study.prayer.answered')} · ${day(answeredAt)}`}
        />
      )}
      {prayer.isWaiting && <Remark icon={Clock} text={t('study.waiting')} />}
      {prayer.suspended ? (
        <Banner
          message={t('study.prayer.suspended')}
          action={{
            label: t('study.prayer.confirm'),
            onPress: () => run(() => prayers.confirm(id)),
          }}
        />
      ) : (
        <ChipRow>
          {!answeredAt && (
            <Chip
              icon={prayed ? Check : HandHeart}
              label={t('study.prayer.prayed')}
              selected={prayed}
              onPress={() => run(() => prayers.mark(id, 'prayed', !prayed))}
            />
          )}
          {prayedCount > 0 && (
            <Text variant="small" color="muted">
              {t('study.prayer.count', { count: prayedCount })}
            </Text>
          )}
        </ChipRow>
      )}
      {updating && <PrayerSheet group={group} prayerId={id} onClose={() => setUpdating(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, paddingBottom: 10, gap: 4 },
  byline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  menu: { marginVertical: -12, marginRight: -10 },
  update: { borderLeftWidth: 2, paddingLeft: 10, marginVertical: 2 },
});
