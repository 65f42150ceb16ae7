import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const width = 208;

/** Dark on light in either appearance, since many cameras cannot read the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { ecc: 'M', border: 4 });
    const modules = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size, path: modules.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2.5} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
