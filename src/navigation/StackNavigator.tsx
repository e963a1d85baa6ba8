import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { usePalette } from '../context/PaletteContext';
import { ErrorBoundary } from '../screens/failure/ErrorBoundary';
import { AddManyScreen } from '../screens/import/AddManyScreen';
import { ImportPatternScreen } from '../screens/import/ImportPatternScreen';
import { PhotoSampleScreen } from '../screens/match/PhotoSampleScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectEditorScreen } from '../screens/projects/ProjectEditorScreen';
import { RequirementEditorScreen } from '../screens/projects/RequirementEditorScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { StashOverviewScreen } from '../screens/stock/StashOverviewScreen';
import { ThreadDetailScreen } from '../screens/stock/ThreadDetailScreen';
import { ThreadEditorScreen } from '../screens/stock/ThreadEditorScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useMessageLifecycle } from './useMessageLifecycle';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactNode {
  const { isDark, primary, page, card, text, rule, accent } = usePalette();
  const { dismissError } = useMessageLifecycle();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background: page, card, text, border: rule, notification: accent },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={dismissError}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation, route }) => (
          <ErrorBoundary onGoBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ThreadDetail" component={ThreadDetailScreen} />
        <Stack.Screen name="ThreadEditor" component={ThreadEditorScreen} />
        <Stack.Screen name="StashOverview" component={StashOverviewScreen} />
        <Stack.Screen name="AddMany" component={AddManyScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Stack.Screen name="RequirementEditor" component={RequirementEditorScreen} />
        <Stack.Screen name="ImportPattern" component={ImportPatternScreen} />
        {/* A swipe-back gesture would compete with dragging on the photo. */}
        <Stack.Screen
          name="PhotoSample"
          component={PhotoSampleScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
