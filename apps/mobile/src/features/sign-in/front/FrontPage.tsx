import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import {
  Button,
  FormScrollView,
  IconButton,
  Screen,
  Text,
  useAndroidBack,
  usePageInsets,
  useWide,
} from '@/ui';
import { BookCover } from './BookCover';
import { LanguageButton } from './LanguageButton';

interface FrontPageProps {
  onBack?(): void;
  /** Gives the cover's room on a phone to what has to be read. */
  compact?: boolean;
  /** Gives the cover all the room on a phone that the rest leaves. */
  coverFills?: boolean;
  children: ReactNode;
}

/** The frame of every screen before the notebook: its cover, above or beside one form. */
export function FrontPage({ onBack, compact, coverFills, children }: FrontPageProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  useAndroidBack(onBack);
  const paddingBottom = usePageInsets().bottom + (wide ? 16 : 8);
  return (
    <Screen>
      <FormScrollView
        contentContainerStyle={[styles.page, wide && styles.spread, { paddingBottom }]}
      >
        {wide && (
          <View style={styles.half}>
            <BookCover open />
          </View>
        )}
        <View style={wide ? styles.half : styles.whole}>
          <View style={styles.bar}>
            {onBack && (
              <IconButton
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={onBack}
                style={styles.back}
              />
            )}
            <LanguageButton />
          </View>
          <View style={[styles.column, wide && styles.middle]}>
            {!wide && !compact && <BookCover fills={coverFills} />}
            {children}
          </View>
          <Button
            variant="text"
            label={t('account.privacy.title')}
            onPress={() => router.push('/privacy')}
            style={styles.privacy}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}

export function Lead({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View role="status" style={styles.lead}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 8 },
  spread: { flexDirection: 'row', gap: 24, paddingTop: 16, paddingRight: 24 },
  half: { flex: 1 },
  whole: { flexGrow: 1 },
  bar: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: 4 },
  back: { marginLeft: -10, marginRight: 'auto' },
  column: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center', gap: 12 },
  middle: { justifyContent: 'center' },
  privacy: { alignSelf: 'center' },
  lead: { gap: 6, paddingTop: 12, paddingBottom: 4 },
});
