import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon } from '../Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useWide } from '../theme/layout';

interface SearchFieldProps extends InputProps {
  /** Its name, shown as the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, trailing, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      // On a phone, Enter puts the keyboard away to show what was found.
      blurOnSubmit={!useWide()}
      leading={<Icon icon={Search} size={18} color="muted" />}
      trailing={
        <>
          {props.value !== '' && (
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={t('common.clear')}
              onPress={() => props.onChangeText('')}
              style={styles.clear}
            />
          )}
          {trailing}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginVertical: -2 } });
