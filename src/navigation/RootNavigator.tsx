import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { ArchivedMetricsScreen } from '../screens/ArchivedMetrics/ArchivedMetricsScreen';
import { ChartSettingsScreen } from '../screens/ChartSettings/ChartSettingsScreen';
import { EntryEditorScreen } from '../screens/EntryEditor/EntryEditorScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { MetricDetailScreen } from '../screens/MetricDetail/MetricDetailScreen';
import { MetricEditorScreen } from '../screens/MetricEditor/MetricEditorScreen';
import { PresetGalleryScreen } from '../screens/PresetGallery/PresetGalleryScreen';
import { SavedWorkbooksScreen } from '../screens/SavedWorkbooks/SavedWorkbooksScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { createNavigationTheme } from './navigationTheme';
import { ReminderObserver } from './ReminderObserver';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** An iOS modal has its own frame and insets, so it needs its own provider. */
function renderModalLayout({ children }: { children: ReactNode }) {
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="MetricDetail" component={MetricDetailScreen} />
        <Stack.Screen name="PresetGallery" component={PresetGalleryScreen} />
        <Stack.Screen name="ArchivedMetrics" component={ArchivedMetricsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="SavedWorkbooks" component={SavedWorkbooksScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }} screenLayout={renderModalLayout}>
          <Stack.Screen name="MetricEditor" component={MetricEditorScreen} />
          <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
          <Stack.Screen name="ChartSettings" component={ChartSettingsScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <ReminderObserver />
    </NavigationContainer>
  );
}
