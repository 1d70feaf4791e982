import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { NoticeBar } from '@/components/ui/notice-bar';
import { onDemand } from '@/components/ui/on-demand';
import { color, size } from '@/constants/theme';
import { welcomed } from '@/lib/onboarding';

import { Navigation } from './navigation/navigation';
import { StartUp } from './start-up';

const WelcomeScreen = onDemand(async () => (await import('./welcome-screen')).WelcomeScreen);

export function App(): ReactElement {
  const isWelcomed = welcomed.use();
  return (
    <View style={styles.window}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.column}>
        <StatusBar style="dark" />
        <ErrorBoundary>
          <StartUp>{isWelcomed ? <Navigation /> : <WelcomeScreen />}</StartUp>
        </ErrorBoundary>
        <NoticeBar />
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: color.inset },
  column: { width: '100%', maxWidth: size.column, backgroundColor: color.page },
});
