import type { BlockedPost, Page } from '@notebook/model';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useDateFormats } from '@/components/dateFormats';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, IconButton, Loading, Sheet, Text } from '@/ui';
import { useEffectEvent } from '@/ui/useEffectEvent';
import { useCommand } from '../useCommand';
import { useConfirmation } from '../useConfirmation';

interface BlockedPostsSheetProps {
  groupId: string;
  onClose(): void;
}

/** Fetched only when the owner asks, and never stored, so that the block holds everywhere else. */
export const BlockedPostsSheet = observer(function BlockedPostsSheet({
  groupId,
  onClose,
}: BlockedPostsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { communityCommands: commands } = useWorkspace();
  const names = useNames();
  const dates = useDateFormats();
  const { busy, problem, run } = useCommand();
  const { confirm, confirmation } = useConfirmation();
  const [shown, setShown] = useState<Page<BlockedPost> | null>(null);

  const load = () =>
    run(async () => {
      const { items, next } = await commands.blockedPosts(groupId, shown?.next ?? null);
      setShown((held) => ({ items: [...(held?.items ?? []), ...items], next }));
    });
  const loadFirst = useEffectEvent(load);
  useEffect(() => void loadFirst(), []);

  const askToRemove = (post: BlockedPost) =>
    confirm({
      title: t('study.blocked.removeTitle'),
      message: t(post.kind === 'note' ? 'groups.note.removeWhy' : 'groups.replies.deleteWhy'),
      label: t('groups.note.remove'),
      async command() {
        await commands.removeBlockedPost(groupId, post);
        setShown((held) => held && { ...held, items: held.items.filter((one) => one !== post) });
      },
    });

  return (
    <Sheet title={t('study.blocked.title')} onClose={onClose}>
      <Text variant="small" color="muted">
        {t(shown?.items.length === 0 && !shown.next ? 'study.blocked.none' : 'study.blocked.why')}
      </Text>
      {shown?.items.map((post) => (
        <View role="article" key={`${post.kind} ${post.shareId} ${post.id}`}>
          <View style={styles.byline}>
            <Text variant="caption" color="muted" style={styles.fill}>
              {`${names.ofPerson(post.author)} · ${dates.moment(post.createdAt)}`}
            </Text>
            <IconButton
              icon={Trash}
              size={18}
              label={t('groups.note.remove')}
              onPress={() => askToRemove(post)}
            />
          </View>
          <Text selectable>{post.text}</Text>
        </View>
      ))}
      {problem && (
        <Banner
          tone="danger"
          message={problem}
          action={{ label: t('common.tryAgain'), onPress: load }}
        />
      )}
      {busy ? (
        <Loading />
      ) : (
        shown?.next && <Button variant="text" label={t('study.blocked.earlier')} onPress={load} />
      )}
      {confirmation}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
