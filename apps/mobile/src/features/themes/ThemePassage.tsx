import type { Reference } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { ReferenceMenu } from '@/components/references/ReferenceMenu';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, IconButton, Text, Touchable } from '@/ui';

export function ThemePassage({ reference }: { reference: Reference }): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const passage = useReferenceLabel()(reference);
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => void bibleLinks.open(reference)}
        onLongPress={() => setMenuOpen(true)}
        style={styles.passage}
      >
        <Text variant="label" color="reference" style={styles.label}>
          {passage}
        </Text>
        <Icon icon={ArrowUpRight} size={16} color="reference" />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t('scripture.chip.options', { passage })}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && <ReferenceMenu reference={reference} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  passage: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
