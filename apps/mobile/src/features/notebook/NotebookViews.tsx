import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/ui';
import { NotesTab } from './notes/NotesTab';
import { PassagesTab } from './passages/PassagesTab';
import { usePlace } from './place';

/** Notes or Passages. Once drawn, each stays as it was left. */
export function NotebookViews(): ReactNode {
  const place = usePlace();
  const [lastPassages, setLastPassages] = useState(place);
  if (place !== undefined && place !== lastPassages) setLastPassages(place);
  return (
    <View style={styles.views}>
      <Cover covered={place !== undefined} style={StyleSheet.absoluteFill}>
        <NotesTab />
      </Cover>
      <Cover covered={place === undefined} style={StyleSheet.absoluteFill}>
        {lastPassages !== undefined && <PassagesTab place={lastPassages} />}
      </Cover>
    </View>
  );
}

const styles = StyleSheet.create({ views: { flex: 1 } });
