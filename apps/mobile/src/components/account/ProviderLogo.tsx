import type { IdentityProvider } from '@notebook/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/ui';

const apple =
  'M12 7.2c1.1 0 2.4-1.3 4.4-1.3 1.5 0 3.2.7 4.3 2.3-1.6 1-2.4 2.5-2.4 4.2 0 2 1.2 3.7 3 4.5-.8 2.4-2.9 6.1-5.1 6.1-1.5 0-2.2-.9-4-.9s-2.6.9-4 .9C5.6 23 2.5 17.9 2.5 13.2c0-4.7 2.9-7.2 5.6-7.2 1.8 0 3 1.2 3.9 1.2zM16.5.5c.2 2.6-2.1 5.3-4.6 5.1-.3-2.5 2.2-5 4.6-5.1z';

/** Google's mark is a ring in four colours, the last of which turns inward. */
const googleStrokes = [
  ['#EA4335', 'M18.36 5.64A9 9 0 0 0 3.98 7.91'],
  ['#FBBC05', 'M3.98 7.91a9 9 0 0 0 0 8.18'],
  ['#34A853', 'M3.98 16.09a9 9 0 0 0 13.92 2.7'],
  ['#4285F4', 'M17.9 18.79A9 9 0 0 0 21 12.1H12'],
] as const;

export function ProviderLogo({ provider }: { provider: IdentityProvider }): ReactNode {
  const { ink } = useColors();
  return (
    <View aria-hidden>
      <Svg width={20} height={20} viewBox="0 0 24 24">
        {provider === 'apple' ? (
          <Path d={apple} fill={ink} />
        ) : (
          googleStrokes.map(([color, d]) => (
            <Path key={color} d={d} fill="none" stroke={color} strokeWidth={4.2} />
          ))
        )}
      </Svg>
    </View>
  );
}
