import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { usePalette } from '../context/PaletteContext';
import { ErrorBoundary } from '../screens/failure/ErrorBoundary';
import { MatchScreen } from '../screens/match/MatchScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShoppingScreen } from '../screens/shopping/ShoppingScreen';
import { StockScreen } from '../screens/stock/StockScreen';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;
const TAB_ICON_NAMES = {
  Stock: 'file-tray-stacked',
  Projects: 'albums',
  Shopping: 'basket',
  Match: 'color-filter',
  Settings: 'settings',
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const paddingHorizontal = Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2);
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: TEXT_STYLES.tabLabel,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, paddingHorizontal },
        tabBarIcon: ({ focused }) => {
          const name = TAB_ICON_NAMES[route.name];
          return (
            <Icon
              name={focused ? name : `${name}-outline`}
              size={22}
              tone={focused ? 'primary' : 'muted'}
            />
          );
        },
      })}
    >
      <Tabs.Screen name="Stock" component={StockScreen} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Shopping" component={ShoppingScreen} />
      <Tabs.Screen name="Match" component={MatchScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
