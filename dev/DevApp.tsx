import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import type { DevEnvironment } from './devEnvironment';
import { DevPanel } from './DevPanel';

export function DevApp({ environment }: { readonly environment: DevEnvironment }): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App key={launchCount} services={environment.services} />
      </View>
      <DevPanel environment={environment} onRelaunch={() => setLaunchCount(launchCount + 1)} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
