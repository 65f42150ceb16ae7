import { tagColors, type Tag } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Dot, Touchable, touchTarget, useColors } from '@/ui';

export function TagColors({ tag }: { tag: Tag }): ReactNode {
  const { t } = useTranslation();
  const { tags } = useWorkspace();
  const { ink } = useColors();
  const names = Object.values(t('tools.colors', { returnObjects: true }));
  return (
    <View role="radiogroup" aria-label={t('tools.color')} style={styles.colors}>
      {tagColors.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={names[index]}
          selected={color === tag.color}
          onPress={() => tags.update(tag.id, { color })}
          style={[styles.swatch, { borderColor: color === tag.color ? ink : 'transparent' }]}
        >
          <Dot size={30} color={color} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  colors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -12,
  },
  swatch: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
