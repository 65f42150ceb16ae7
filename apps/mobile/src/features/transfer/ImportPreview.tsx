import type { ImportPlan } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, centeredColumn, ScreenContent, useColors, usePageInsets } from '@/ui';
import { EarlierTexts } from './EarlierTexts';
import { DateOrderQuestion, FolderQuestion, LanguageQuestion } from './ImportQuestions';
import { LeftOut } from './LeftOut';
import { PlanSummary } from './PlanSummary';
import { SampleNotes } from './SampleNotes';
import { Sources } from './Sources';
import { useChooseFiles } from './useChooseFiles';

const mostFileProblems = 3;

export const ImportPreview = observer(function ImportPreview({
  plan,
}: {
  plan: ImportPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { importer } = useWorkspace();
  const { surface, line } = useColors();
  const { bottom } = usePageInsets();
  const chooseFiles = useChooseFiles();
  const count = plan.notes.length;
  const addsAnything =
    count + plan.documents.length + plan.versions.length + plan.lostPhotos.size > 0;
  const awaitsDateOrder = importer.ambiguousDate !== undefined && !importer.dateOrder;
  const fileProblems = plan.skipped.file.length <= mostFileProblems ? plan.skipped.file : [];
  const others = [...plan.skipped.file.slice(fileProblems.length), ...plan.skipped.note];

  return (
    <>
      <ScreenContent>
        {!(awaitsDateOrder && !addsAnything) && <PlanSummary plan={plan} />}
        {fileProblems.map(({ name, reason }, index) => (
          <Banner
            key={index}
            tone="danger"
            message={`${name}: ${t(`transfer.reasons.${reason}`)}`}
          />
        ))}
        <DateOrderQuestion />
        {plan.needsLanguage && <LanguageQuestion />}
        <EarlierTexts versions={plan.versions} />
        {count > 0 && <FolderQuestion />}
        <SampleNotes plan={plan} />
        <LeftOut skips={[...others, ...plan.skipped.part]} />
        {plan.apps.length === 0 && <Sources />}
      </ScreenContent>
      <View
        style={[styles.bar, { backgroundColor: surface, borderColor: line, paddingBottom: bottom }]}
      >
        <View style={[centeredColumn, styles.actions]}>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => importer.cancel()}
          />
          {addsAnything || awaitsDateOrder ? (
            <Button
              label={
                count ? t('transfer.preview.confirm', { count }) : t('transfer.preview.confirmRest')
              }
              disabled={awaitsDateOrder}
              busy={importer.step === 'recounting'}
              onPress={() => importer.confirm()}
              style={styles.main}
            />
          ) : (
            <Button
              label={t('transfer.preview.chooseOthers')}
              onPress={chooseFiles}
              style={styles.main}
            />
          )}
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 12 },
  main: { flexGrow: 1 },
});
