import { chapterReference, referenceLabel } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReferenceLabel } from '@/components/references/ReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { AppearanceProvider, Divider, palettes, Text } from '@/ui';

const references = [
  chapterReference('PSA', 23),
  { bookCode: 'JHN', chapter: 10, verseStart: 11, verseEnd: null },
];

/** A picture of a note, which shows what the app does before anyone signs up. */
export function SamplePage(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const labels = references.map((reference) => referenceLabel(reference, language));
  return (
    <AppearanceProvider value="light">
      <View aria-hidden style={styles.page}>
        <Text variant="title" maxFontSizeMultiplier={1}>
          {t('account.welcome.sampleTitle')}
        </Text>
        <View style={styles.chips}>
          {labels.map((label, at) => (
            <ReferenceLabel key={label} label={label} quiet={at > 0} />
          ))}
        </View>
        <Divider />
        <Text variant="writing" maxFontSizeMultiplier={1}>
          {t('account.welcome.sampleBefore')}
          <Text variant="writing" maxFontSizeMultiplier={1} color="reference" style={styles.typed}>
            {t('account.welcome.sampleTyped').replace(' ', '\u00a0')}
          </Text>
          {t('account.welcome.sampleAfter')}
        </Text>
      </View>
    </AppearanceProvider>
  );
}

const { surface } = palettes.light;

const styles = StyleSheet.create({
  page: {
    maxWidth: 440,
    padding: 24,
    gap: 12,
    borderRadius: 12,
    backgroundColor: surface,
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.28)',
    transform: [{ rotate: '-1.5deg' }],
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  typed: { textDecorationLine: 'underline' },
});
