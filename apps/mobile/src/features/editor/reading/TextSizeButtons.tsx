import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton } from '@/ui';

const textSizes = [15, 17, 19, 22, 26, 31, 37];

export const TextSizeButtons = observer(function TextSizeButtons(): ReactNode {
  const { t } = useTranslation();
  const { device } = useWorkspace();
  const size = device.get('readingTextSize');
  const steps = [
    { name: 'smaller', icon: AArrowDown, to: textSizes.filter((step) => step < size).at(-1) },
    { name: 'larger', icon: AArrowUp, to: textSizes.find((step) => step > size) },
  ] as const;
  return steps.map(({ name, icon, to }) => (
    <IconButton
      key={name}
      icon={icon}
      label={t(`editor.reading.${name}`)}
      series="text-size"
      disabled={to === undefined}
      onPress={() => to && device.set('readingTextSize', to)}
    />
  ));
});
