import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import {
  useEffect,
  useMemo,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { ClientContext } from '@/components/client';
import { PushCompanion } from '@/components/notifications';
import { deviceLanguage } from '@/platform/language/deviceLocale';
import {
  AppearanceProvider,
  EdgesProvider,
  KeyboardProvider,
  palettes,
  SingleTaps,
  Stack,
  TextScaleProvider,
  ToastProvider,
  useBundledFonts,
  usePainted,
  type Appearance,
} from '@/ui';
import { LaunchProblem } from './LaunchProblem';
import { useClientLaunch } from './useClientLaunch';
import { WebAppNotices } from './WebAppNotices';
import { LanguageProvider } from './LanguageProvider';

void SplashScreen.preventAutoHideAsync();

interface RootLayoutProps {
  /** Stands in for the screens when one of them crashes. */
  Boundary: ComponentType<PropsWithChildren>;
  /** Drawn once the first screen has been painted. */
  children: ReactNode;
}

export const RootLayout = observer(function RootLayout({
  Boundary,
  children,
}: RootLayoutProps): ReactNode {
  const appearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const navigationTheme = useMemo(() => navigationThemeFor(appearance), [appearance]);
  const fontsReady = useBundledFonts();
  const [launch, retry] = useClientLaunch();
  const ready = fontsReady && launch.state !== 'opening';
  useEffect(() => void (ready && SplashScreen.hideAsync()), [ready]);
  if (!fontsReady || launch.state === 'opening') return null;

  const client = launch.state === 'open' ? launch.client : null;
  const language =
    client?.session.workspace?.preferences.language ?? client?.device.language ?? deviceLanguage();
  return (
    <AppearanceProvider value={appearance}>
      <ThemeProvider value={navigationTheme}>
        <LanguageProvider
          language={language}
          psalms={client?.session.workspace?.preferences.psalms}
        >
          <StatusBar style="auto" />
          {launch.state === 'open' ? (
            <ClientContext value={client}>
              <KeyboardProvider>
                <TextScaleProvider>
                  <SingleTaps>
                    <ToastProvider>
                      <EdgesProvider>
                        <Boundary>
                          <Stack />
                        </Boundary>
                        <WebAppNotices />
                        <AfterFirstScreen>
                          <PushCompanion />
                          {children}
                        </AfterFirstScreen>
                      </EdgesProvider>
                    </ToastProvider>
                  </SingleTaps>
                </TextScaleProvider>
              </KeyboardProvider>
            </ClientContext>
          ) : (
            <LaunchProblem problem={launch.state} onRetry={retry} />
          )}
        </LanguageProvider>
      </ThemeProvider>
    </AppearanceProvider>
  );
});

function AfterFirstScreen({ children }: PropsWithChildren): ReactNode {
  return usePainted() && children;
}

function navigationThemeFor(appearance: Appearance): typeof DefaultTheme {
  const theme = appearance === 'dark' ? DarkTheme : DefaultTheme;
  return { ...theme, colors: { ...theme.colors, background: palettes[appearance].background } };
}
