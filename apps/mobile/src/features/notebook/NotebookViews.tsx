import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/ui';
import { NotesTab } from './notes/NotesTab';
import { PassagesTab } from './passages/PassagesTab';
import { allSeries, usePlace } from './place';
import { SeriesTab } from './series/SeriesTab';

/** Notes, Passages or Series. Once drawn, the first two stay as they were left. */
export function NotebookViews(): ReactNode {
  const place = usePlace();
  const passages = place === allSeries ? undefined : place;
  const [lastPassages, setLastPassages] = useState(passages);
  if (passages !== undefined && passages !== lastPassages) setLastPassages(passages);
  return (
    <View style={styles.views}>
      <Cover covered={place !== undefined} style={StyleSheet.absoluteFill}>
        <NotesTab />
      </Cover>
      <Cover covered={passages === undefined} style={StyleSheet.absoluteFill}>
        {lastPassages !== undefined && <PassagesTab place={lastPassages} />}
      </Cover>
      {place === allSeries && <SeriesTab />}
    </View>
  );
}

const styles = StyleSheet.create({ views: { flex: 1 } });
