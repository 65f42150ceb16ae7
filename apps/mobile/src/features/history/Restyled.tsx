import type { Language, PsalmNumbering } from '@notebook/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormattedText } from '@/components/FormattedText';
import { useTranslation } from '@/i18n/useTranslation';
import { Card, Text } from '@/ui';

interface RestyledProps {
  /** Each as it was and as it is. */
  lines: [string, string][];
  language: Language;
  psalms: PsalmNumbering | undefined;
}

/** Lines whose words are the same, so that only their look can show the change. */
export function Restyled({ lines, language, psalms }: RestyledProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ gap: 8 }}>
      {(['lookedThen', 'looksNow'] as const).map((time, side) => (
        <Card key={time}>
          <Text variant="chip" color="muted">
            {t(`sync.history.${time}`)}
          </Text>
          <FormattedText
            text={lines.map((pair) => pair[side]).join('\n')}
            language={language}
            psalmNumbering={psalms}
          />
        </Card>
      ))}
    </View>
  );
}
