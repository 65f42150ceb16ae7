import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text, Touchable, touchTarget } from '@/ui';

/** Leads to the notes that link to this one. With none, it takes no room. */
export const BacklinkCount = observer(function BacklinkCount({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { aside, backlinks } = useWorkspace();
  const count = backlinks.to(id).length;
  if (count === 0) return null;
  return (
    <Touchable onPress={() => aside.open({ kind: 'backlinks', id })} style={styles.line}>
      <Icon icon={Link} size={14} color="muted" />
      <Text variant="caption" color="muted">
        {t('links.backlinks', { count })}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
  },
});
