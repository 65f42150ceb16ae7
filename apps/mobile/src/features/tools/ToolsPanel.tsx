import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { Panel, Tabs } from '@/ui';
import { LabelManager } from './LabelManager';
import { PassageTool } from './PassageTool';

type Tool = 'passage' | 'tags' | 'speakers';

export function ToolsPanel(): ReactNode {
  const { t } = useTranslation();
  const [tool, setTool] = useState<Tool>('passage');
  const options = [
    { value: 'passage', label: t('tools.passage') },
    { value: 'tags', label: t('tools.tags.title') },
    { value: 'speakers', label: t('tools.speakers.title') },
  ] as const;
  return (
    <Panel scroll={false} title={t('common.places.tools')} onClose={() => goBack()}>
      <View style={styles.tabs}>
        <Tabs<Tool>
          label={t('common.places.tools')}
          options={options}
          value={tool}
          onChange={setTool}
        />
      </View>
      {tool === 'passage' ? <PassageTool /> : <LabelManager key={tool} collection={tool} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: 16, paddingBottom: 8 } });
