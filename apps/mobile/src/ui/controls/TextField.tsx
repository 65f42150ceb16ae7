import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Input, type InputProps } from './Input';
import { Text } from '../Text';

export interface TextFieldProps extends Omit<InputProps, 'invalid' | 'maxLength'> {
  label: string;
  hint?: string;
  error?: string | null;
  /** Counted as it nears and flagged once passed. Never cut: the caller refuses to submit. */
  limit?: number;
}

export function TextField({
  label,
  hint,
  error,
  limit = Infinity,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const length = props.value?.length ?? 0;
  const problem = length > limit ? t('common.tooLong', { count: length - limit }) : error;
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="chip" color="muted" style={styles.label}>
          {label}
        </Text>
        {length >= limit * 0.8 && (
          <Text variant="caption" color={length > limit ? 'danger' : 'muted'}>
            {`${length}/${limit}`}
          </Text>
        )}
      </View>
      <Input aria-label={label} invalid={Boolean(problem)} {...props} />
      {problem ? (
        <Text role="alert" variant="caption" color="danger">
          {problem}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', gap: 8 },
  label: { flex: 1 },
});
