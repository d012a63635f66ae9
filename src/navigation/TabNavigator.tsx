import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CombineScreen } from '../screens/Combine/CombineScreen';
import { JournalScreen } from '../screens/Journal/JournalScreen';
import { MetricListScreen } from '../screens/MetricList/MetricListScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Metrics" component={MetricListScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Combine" component={CombineScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
