import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AsideView } from '@/components/aside';
import { useWorkspace } from '@/components/client';
import {
  Cover,
  OverlayCard,
  Screen,
  useAndroidBack,
  usePageInsets,
  useWide,
  type OverlayCardProps,
} from '@/ui';

/** On a tablet another note takes the list's column, so that no line of the draft moves. */
export const ListOrAside = observer(function ListOrAside({
  children,
}: PropsWithChildren): ReactNode {
  const { aside } = useWorkspace();
  const isBeside = useWide() && aside.isOpen;
  return (
    <>
      <Cover covered={isBeside} style={StyleSheet.absoluteFill}>
        {children}
      </Cover>
      {isBeside && <AsideView Frame={Column} />}
    </>
  );
});

function Column(card: OverlayCardProps): ReactNode {
  useAndroidBack(card.onBack ?? card.onClose);
  return (
    <Screen
      role="complementary"
      aria-label={card.title}
      style={{ paddingBottom: usePageInsets().bottom }}
    >
      <OverlayCard {...card} />
    </Screen>
  );
}
