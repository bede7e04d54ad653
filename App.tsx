import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/app/AppearanceProvider';
import { CrashBoundary } from './src/components/app/CrashBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import type { Services } from './src/services/createServices';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <AppearanceProvider>
            <CrashBoundary>
              <SessionSwitch />
            </CrashBoundary>
          </AppearanceProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
