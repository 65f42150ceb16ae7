import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, IconButton, useColors } from '@/ui';

const steps = [
  { name: 'previousMatch', icon: ChevronUp },
  { name: 'nextMatch', icon: ChevronDown },
] as const;

interface MatchStepsProps {
  count: number;
  onStep(name: (typeof steps)[number]['name']): void;
  onClose(): void;
  /** What is being looked for. */
  children: ReactNode;
}

/** The bar that walks through a note's matches. */
export function MatchSteps({ count, onStep, onClose, children }: MatchStepsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { borderColor: useColors().line }]}>
      <View style={[centeredColumn, styles.row]}>
        <View style={styles.sought}>{children}</View>
        {steps.map(({ name, icon }) => (
          <IconButton
            key={name}
            icon={icon}
            series="find"
            label={t(`editor.find.${name}`)}
            disabled={count === 0}
            onPress={() => onStep(name)}
          />
        ))}
        <IconButton icon={X} label={t('editor.find.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingRight: 2 },
  sought: { flex: 1 },
});
