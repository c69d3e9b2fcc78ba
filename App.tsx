import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OfflineBar, ReaderSettings, ToastHost } from '@/components/common';
import { prefetchFeed } from '@/hooks/useFeed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { AppNavigation } from '@/navigation/AppNavigation';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { opensAtHome } from '@/navigation/linking';
import { queryClient } from '@/services/queryCache';
import { shutDown, startUp } from '@/stores/startup';
import { COLUMN_WIDTH, themedStyles } from '@/theme';
import { useBundledFonts } from '@/theme/useBundledFonts';

void preventAutoHideAsync();

/** The feed is then on its way while the app is first drawn. */
const askForHome = () => void opensAtHome().then((isHome) => isHome && prefetchFeed());

function useIsReady(): boolean {
  const hasFonts = useBundledFonts();
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    void startUp()
      .then(askForHome)
      .finally(() => setHasStarted(true));
    return () => void shutDown();
  }, []);

  const isReady = hasFonts && hasStarted;
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  return isReady;
}

function OfflineNotice() {
  return <OfflineBar visible={!useIsOnline()} />;
}

function AppWindow() {
  const styles = useStyles();
  const isReady = useIsReady();
  return (
    <View style={styles.window}>
      <StatusBar style="auto" />
      <SafeAreaProvider style={styles.column}>
        {isReady && (
          <CrashBoundary>
            <QueryClientProvider client={queryClient}>
              <ToastHost>
                <AppNavigation />
                <OfflineNotice />
              </ToastHost>
            </QueryClientProvider>
          </CrashBoundary>
        )}
      </SafeAreaProvider>
    </View>
  );
}

export function App() {
  return (
    <ReaderSettings>
      <AppWindow />
    </ReaderSettings>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.raised },
  column: {
    width: '100%',
    maxWidth: Platform.OS === 'web' ? COLUMN_WIDTH : undefined,
    backgroundColor: colors.background,
  },
}));
