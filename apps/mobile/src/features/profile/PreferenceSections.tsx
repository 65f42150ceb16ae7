import { languages } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BibleAppSetting, PsalmsSetting } from '@/components/bibleApp';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Section, Segmented, SwitchRow, Text, type ChoiceProps } from '@/ui';

const canonSizes = [66, 73] as const;

export const PreferenceSections = observer(function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const { preferences, device, bibleLinks } = useWorkspace();
  const noteThemes = [
    { value: 'auto', label: t('account.profile.followApp') },
    { value: 'light', label: t('account.profile.alwaysLight') },
  ] as const;
  return (
    <>
      <Section>
        <Choice
          label={t('account.profile.language')}
          options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          value={preferences.language}
          onChange={(locale) => preferences.update({ locale })}
        />
        <Choice
          label={t('account.profile.noteTheme')}
          options={noteThemes}
          value={preferences.values.noteThemeDefault}
          onChange={(noteThemeDefault) => preferences.update({ noteThemeDefault })}
        />
        <SwitchRow
          label={t('editor.showMarks.label')}
          detail={t('editor.showMarks.detail')}
          value={device.get('showMarks')}
          onChange={(shown) => device.set('showMarks', shown)}
        />
      </Section>
      <Section title={t('account.profile.scripture')} footer={t('account.profile.canonHint')}>
        <BibleAppSetting />
        <Choice
          label={t('account.profile.canon')}
          options={canonSizes.map((count) => ({
            value: count,
            label: t('account.profile.canonSize', { count }),
          }))}
          value={preferences.values.canonSize}
          onChange={(canonSize) => preferences.update({ canonSize })}
        />
        {bibleLinks.psalmsMatter && <PsalmsSetting />}
      </Section>
    </>
  );
});

function Choice<T>(choice: ChoiceProps<T>): ReactNode {
  return (
    <View style={styles.choice}>
      <Text>{choice.label}</Text>
      <Segmented {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 16, gap: 8 },
});
