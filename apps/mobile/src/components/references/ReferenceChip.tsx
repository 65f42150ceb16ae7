import type { Reference } from '@notebook/model';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Touchable, touchTarget, type MenuItem } from '@/ui';
import { useWorkspace } from '../client';
import { ReferenceLabel } from './ReferenceLabel';
import { ReferenceMenu } from './ReferenceMenu';
import { useReferenceLabel } from './useReferenceLabel';

interface ReferenceChipProps {
  reference: Reference;
  /** Added to the end of its menu, as "Remove" is. */
  menuItems?: MenuItem[];
  /** Outlined, beside a note's main passage. */
  quiet?: boolean;
  /** False where room is short, and its menu can be reached another way. */
  arrow?: boolean;
}

/** A tap opens the passage in the Bible app. Its arrow, or a long press, opens its menu. */
export function ReferenceChip({
  reference,
  menuItems,
  quiet,
  arrow = true,
}: ReferenceChipProps): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const passage = useReferenceLabel()(reference);
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <View style={styles.chip}>
      <Touchable
        onPress={() => void bibleLinks.open(reference)}
        onLongPress={() => setMenuOpen(true)}
        style={styles.target}
      >
        <ReferenceLabel label={passage} quiet={quiet} beforeArrow={arrow} />
      </Touchable>
      {arrow && (
        <Touchable
          aria-label={t('scripture.chip.options', { passage })}
          onPress={() => setMenuOpen(true)}
          style={styles.arrow}
        >
          <Icon icon={ChevronDown} size={14} color="reference" />
        </Touchable>
      )}
      {menuOpen && (
        <ReferenceMenu reference={reference} items={menuItems} onClose={() => setMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', alignSelf: 'flex-start' },
  target: { minHeight: touchTarget, paddingVertical: 4, justifyContent: 'center' },
  arrow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -8,
    width: touchTarget,
    paddingLeft: 13,
    justifyContent: 'center',
  },
});
