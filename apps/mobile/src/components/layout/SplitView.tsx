import { router, usePathname } from 'expo-router';
import { observer } from 'mobx-react-lite';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Cover, Screen, Stack, useColors, useWide, type StackProps } from '@/ui';
import { goTo } from '../navigation';
import { useColumnsCollapsed } from './useColumnsCollapsed';

interface Panes {
  list: ReactNode;
  /** Fills the detail pane of a tablet while nothing is open. */
  placeholder: ReactNode;
}

const PanesContext = createContext<Panes | null>(null);
const OpenDetailContext = createContext<(path: string) => void>(router.push);
const DetailBesideContext = createContext('');

/**
 * The router leaves parameters where the address would show them: `initial` on a screen opened
 * `withAnchor`, and a linked detail's ids on the list behind it.
 */
const tidyAddress: StackProps['screenListeners'] = ({ route, navigation }) => ({
  state() {
    const params: Record<string, unknown> = { ...route.params };
    const strays = route.name === 'index' ? ['initial', 'id', 'shareId'] : ['initial'];
    for (const name of strays) {
      if (params[name] !== undefined) navigation.setParams({ [name]: undefined });
    }
  },
});

/**
 * A tab's layout: its list beside its other routes on a tablet, one after the other on a phone.
 * The navigator is the same at every width, so rotating keeps the place.
 */
export const SplitView = observer(function SplitView({ list, placeholder }: Panes): ReactNode {
  const colors = useColors();
  const wide = useWide();
  const roomy = useWindowDimensions().width >= 1000;
  const collapsed = useColumnsCollapsed();
  const pathname = usePathname();
  const panes = useMemo(() => ({ list, placeholder }), [list, placeholder]);
  // This redraws at every change of address, which the navigator need not follow.
  const stack = useMemo(() => <Stack screenListeners={tidyAddress} slides={!wide} />, [wide]);
  return (
    <OpenDetailContext value={useDetailOpener(pathname)}>
      <View style={styles.columns}>
        {wide && (
          <Cover
            covered={collapsed}
            style={[styles.list, { width: roomy ? 340 : 320, borderColor: colors.line }]}
          >
            <DetailBesideContext value={pathname}>{list}</DetailBesideContext>
          </Cover>
        )}
        <View style={styles.detail}>
          <PanesContext value={panes}>{stack}</PanesContext>
        </View>
      </View>
    </OpenDetailContext>
  );
});

/** The index route of a `SplitView`. */
export function SplitIndex(): ReactNode {
  const panes = useContext(PanesContext);
  return useWide() ? <Screen>{panes?.placeholder}</Screen> : panes?.list;
}

/** Opens a row of the list. The function never changes, so rows need not re-render. */
export function useOpenDetail(): (path: string) => void {
  return useContext(OpenDetailContext);
}

/** The path that is open beside the list. Empty on a phone, whose rows so ignore the address. */
export function useDetailBeside(): string {
  return useContext(DetailBesideContext);
}

function useDetailOpener(pathname: string): (path: string) => void {
  const current = useRef(pathname);
  useEffect(() => void (current.current = pathname), [pathname]);
  // Beside its list a detail is swapped, so that Back does not walk through every row tapped.
  return useCallback((path) => {
    if (path === current.current) return;
    const [, tab, detail] = current.current.split('/');
    if (!path.startsWith(`/${tab}/`)) goTo(path);
    else if (detail && !path.startsWith(`${current.current}/`)) router.replace(path);
    else router.push(path);
  }, []);
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { height: '100%', borderRightWidth: 1 },
  detail: { flex: 1 },
});
