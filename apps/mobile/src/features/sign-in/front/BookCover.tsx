import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTranslation } from '@/i18n/useTranslation';
import { AppearanceProvider, fonts, palettes, Text, useAppearance } from '@/ui';
import { SamplePage } from './SamplePage';

interface BookCoverProps {
  /** Half of a tablet: large, and showing a page. */
  open?: boolean;
  /** Takes the room that is left on a phone, and shows a page if that is enough. */
  fills?: boolean;
}

/** The notebook's cloth cover, with its spine and ribbon. */
export function BookCover({ open = false, fills = false }: BookCoverProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const short = height < 700 && !fills;
  const cloth = useAppearance() === 'dark' ? palettes.dark.accentSoft : palettes.light.accent;
  return (
    <View
      style={[
        styles.cover,
        fills && styles.filling,
        open && styles.open,
        { backgroundColor: cloth },
      ]}
    >
      <View style={[styles.spine, open && styles.wideSpine]} />
      <View aria-hidden style={[styles.ribbon, open && styles.wideRibbon]}>
        <Svg width={open ? 28 : 20} height={open ? 84 : 60} viewBox="0 0 20 60">
          <Path d="M0 0h20v60l-10-9-10 9z" fill={palettes.dark.reference} />
        </Svg>
      </View>
      <AppearanceProvider value="dark">
        <View style={styles.words}>
          <Text
            role="heading"
            variant="display"
            allowFontScaling={false}
            style={[styles.name, open && styles.largeName]}
          >
            {t('common.appName')}
          </Text>
          {(open || !short) && (
            <Text allowFontScaling={false} style={open ? styles.largeTagline : styles.tagline}>
              {t('account.welcome.tagline')}
            </Text>
          )}
        </View>
        {(open || (fills && height >= 800)) && <SamplePage />}
        {(open || fills) && <Text variant="small">{t('account.welcome.promise')}</Text>}
      </AppearanceProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    paddingVertical: 28,
    paddingLeft: 36,
    paddingRight: 20,
    borderRadius: 20,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    overflow: 'hidden',
  },
  filling: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: 20 },
  open: { flexGrow: 1, justifyContent: 'center', gap: 36, paddingLeft: '14%', paddingRight: '10%' },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 16,
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
    borderRightWidth: 1,
    borderRightColor: 'rgba(255, 255, 255, 0.16)',
  },
  wideSpine: { width: 24 },
  ribbon: { position: 'absolute', top: 0, right: 24 },
  wideRibbon: { right: 40 },
  words: { gap: 10 },
  // The cover is artwork: grown with the text size, it would push the form off the screen.
  name: { paddingRight: 36, fontSize: 29, lineHeight: 38 },
  largeName: { fontSize: 38, lineHeight: 46 },
  tagline: { fontFamily: fonts.italic, fontSize: 16, lineHeight: 24 },
  largeTagline: { fontFamily: fonts.italic, fontSize: 19, lineHeight: 28 },
});
