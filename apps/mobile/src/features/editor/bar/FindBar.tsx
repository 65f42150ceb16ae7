import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { afterPaint, centeredColumn, IconButton, Input, Text, useColors } from '@/ui';
import type { Surface } from '../surface';

const steps = [
  { name: 'previousMatch', icon: ChevronUp },
  { name: 'nextMatch', icon: ChevronDown },
] as const;

/** Stands in for the formatting bar while something is being looked for. */
export const FindBar = observer(function FindBar({ surface }: { surface: Surface }): ReactNode {
  const { t } = useTranslation();
  const { sought, status } = surface;
  const query = sought && ('terms' in sought ? sought.terms.join(' ') : sought.label);
  const { current = 0, count = 0 } = status.matches ?? {};
  const input = useRef<TextInput>(null);
  // Opened at a match, the note should not be half hidden by the keyboard.
  const isBlank = query === '';
  // A menu that closes takes the focus back to its button first.
  useEffect(() => (isBlank ? afterPaint(() => input.current?.focus()) : undefined), [isBlank]);

  function backToText() {
    surface.find(null);
    surface.focus();
  }

  return (
    <View style={[styles.bar, { borderColor: useColors().line }]}>
      <View style={[centeredColumn, styles.row]}>
        <View style={styles.field}>
          <Input
            ref={input}
            role="searchbox"
            aria-label={t('editor.find.open')}
            placeholder={t('editor.find.field')}
            value={query ?? ''}
            autoFocus={isBlank}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={(typed) => surface.find({ terms: [typed] })}
            onSubmitEditing={() => surface.run('nextMatch')}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && backToText()}
            trailing={
              <Text role="status" variant="caption" color="muted" style={styles.count}>
                {!isBlank && t('editor.find.position', { current: count && current, total: count })}
              </Text>
            }
          />
        </View>
        {steps.map(({ name, icon }) => (
          <IconButton
            key={name}
            icon={icon}
            series="find"
            label={t(`editor.find.${name}`)}
            disabled={count === 0}
            onPress={() => surface.run(name)}
          />
        ))}
        <IconButton icon={X} label={t('editor.find.close')} onPress={() => surface.find(null)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingRight: 2 },
  field: { flex: 1 },
  count: { paddingRight: 10 },
});
