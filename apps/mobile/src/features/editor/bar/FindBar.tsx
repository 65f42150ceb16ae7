import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { MatchSteps } from '@/components/finding';
import { useTranslation } from '@/i18n/useTranslation';
import { afterPaint, Input, Text } from '@/ui';
import type { Surface } from '../surface';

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
    <MatchSteps
      count={count}
      onStep={(name) => surface.run(name)}
      onClose={() => surface.find(null)}
    >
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
    </MatchSteps>
  );
});

const styles = StyleSheet.create({ count: { paddingRight: 10 } });
