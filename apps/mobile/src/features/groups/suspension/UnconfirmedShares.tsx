import type { SuspendedShare } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { RecycledList } from '@/components/RecycledList';
import { useDeclining } from '@/components/suspension';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Divider, Row, Sheet, Text } from '@/ui';

/** Asks an author about the shares that a restore of the server suspended. */
export const UnconfirmedShares = observer(function UnconfirmedShares(): ReactNode {
  const { t } = useTranslation();
  const shares = useWorkspace().sharing.unconfirmed;
  const [reviewing, setReviewing] = useState(false);
  if (shares.length === 0) return null;
  return (
    <>
      <Banner
        tone="accent"
        message={t('suspension.review.ask', { count: shares.length })}
        action={{ label: t('suspension.review.open'), onPress: () => setReviewing(true) }}
        style={styles.banner}
      />
      {reviewing && <ReviewSheet shares={shares} onClose={() => setReviewing(false)} />}
    </>
  );
});

interface ReviewSheetProps {
  shares: SuspendedShare[];
  onClose(): void;
}

const keyOf = ({ noteId, groupId }: SuspendedShare) => `${noteId} ${groupId}`;

// Nothing starts ticked: the list may hold a note that its author had withdrawn for good reason.
function ReviewSheet({ shares, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useWorkspace();
  const { ofGroup } = useNames();
  const { decline, declineDialog } = useDeclining();
  const [ticked, setTicked] = useState(new Set<string>());
  const chosen = shares.filter((share) => ticked.has(keyOf(share)));
  const hasAll = chosen.length === shares.length;
  const disabled = chosen.length === 0;

  function toggle(key: string) {
    const next = new Set(ticked);
    if (!next.delete(key)) next.add(key);
    setTicked(next);
  }

  const shareRow = ({ item }: { item: SuspendedShare }) => {
    const { groupId, replyCount: count } = item;
    const facts = [ofGroup(groupId), count > 0 && t('groups.replies.count', { count })];
    return (
      <Row
        role="checkbox"
        label={sharing.titleOf(item) || t('common.untitled')}
        detail={facts.filter(Boolean).join(' · ')}
        selected={ticked.has(keyOf(item))}
        onPress={() => toggle(keyOf(item))}
      />
    );
  };

  return (
    <Sheet
      tall
      scroll={false}
      title={t('suspension.review.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('suspension.shareAgain')}
            disabled={disabled}
            onPress={() => sharing.answer(chosen, true)}
          />
          <Button
            variant="secondary"
            label={t('suspension.keepPrivate')}
            disabled={disabled}
            onPress={() => decline(chosen)}
          />
        </>
      }
    >
      <RecycledList
        data={shares}
        extraData={ticked}
        keyExtractor={keyOf}
        renderItem={shareRow}
        ListHeaderComponent={
          <>
            <Text variant="small" color="muted" style={styles.why}>
              {t('suspension.review.why')}
            </Text>
            <Row
              role="checkbox"
              label={t('suspension.review.all')}
              selected={hasAll}
              onPress={() => setTicked(new Set(hasAll ? [] : shares.map(keyOf)))}
            />
            <Divider />
          </>
        }
      />
      {declineDialog}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 8 },
  why: { paddingHorizontal: 16, paddingVertical: 4 },
});
