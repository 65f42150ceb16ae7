import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../theme/appearance';
import { palettes } from '../theme/colors';
import { Row, type RowProps } from './Row';
import { useSingleTap } from '../taps/singleTaps';

const thumb = palettes.light.surface;

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const change = useSingleTap(onChange);
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.label}
          value={value}
          disabled={Boolean(disabled)}
          onValueChange={change}
          trackColor={{ false: colors.muted, true: colors.accent }}
          thumbColor={thumb}
          // react-native-web's own name for the thumb of a switch that is on.
          {...{ activeThumbColor: thumb }}
          style={{ marginRight: 8 }}
        />
      }
    />
  );
}
