import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconSource } from '../Icon';
import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { afterOverlayCloses } from './Overlay';
import { Row } from '../controls/Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconSource;
  danger?: boolean;
  disabled?: boolean;
  /** Makes the menu a choice of one, with this item ticked or not. */
  selected?: boolean;
  /** The item's own step replaces the menu, and closes it when done. */
  leadsOn?: boolean;
  onPress(): void;
}

interface MenuProps {
  title: string;
  /** Falsy items are left out. */
  items: (MenuItem | false | null | undefined)[];
  onClose(): void;
}

/** Open while it is mounted. Choosing an item closes it. */
export function Menu({ title, items, onClose }: MenuProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <MenuRows items={items} onClose={onClose} />
    </Sheet>
  );
}

/** A menu's items, for a sheet that holds more than them. */
export function MenuRows({ items, onClose }: Omit<MenuProps, 'title'>): ReactNode {
  return (
    <View style={{ marginHorizontal: -16 }}>
      {items
        .filter((item) => !!item)
        .map(({ onPress, leadsOn, ...item }, index) => (
          <Row
            key={index}
            {...item}
            onPress={() => {
              if (leadsOn) return onPress();
              onClose();
              afterOverlayCloses(onPress);
            }}
          />
        ))}
    </View>
  );
}

type MenuButtonProps = Omit<MenuProps, 'onClose'> &
  Partial<Pick<IconButtonProps, 'icon' | 'label' | 'color'>>;

export function MenuButton({ title, items, ...button }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        {...button}
        onPress={() => setOpen(true)}
      />
      {open && <Menu title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
