import { referenceKey, type NamedPassage, type Reference } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Text } from '@/ui';
import { useReferenceLabel } from '../references/useReferenceLabel';

interface NamedPassagesProps {
  passages: NamedPassage[];
  onChoose(reference: Reference): void;
}

/** A row for each place where the story is told. */
export function NamedPassages({ passages, onChoose }: NamedPassagesProps): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  return (
    <View>
      <Text role="heading" variant="chip" color="muted">
        {t('scripture.picker.named')}
      </Text>
      <View style={styles.rows}>
        {passages.flatMap(({ name, references }) =>
          references.map((reference) => (
            <Row
              key={`${name} ${referenceKey(reference)}`}
              label={name}
              detail={referenceLabel(reference)}
              onPress={() => onChoose(reference)}
            />
          )),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -16 } });
