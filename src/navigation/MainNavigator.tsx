import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';

import {
  AssistantScreen,
  ConversationScreen,
} from '../screens/AssistantScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LedgerEntriesScreen } from '../screens/LedgerEntriesScreen';
import {
  ReconciliationDetailScreen,
  ReconciliationsScreen,
} from '../screens/ReconciliationsScreen';
import { ReconcilingItemsScreen } from '../screens/ReconcilingItemsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatementScreen } from '../screens/StatementScreen';
import {
  VarianceDetailScreen,
  VariancesScreen,
} from '../screens/VariancesScreen';
import { TabBar } from './TabBar';
import type { MainStackParamList, MainTabParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Tab = createBottomTabNavigator<MainTabParamList>();
const Stack = createStackNavigator<MainStackParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Reconciliations" component={ReconciliationsScreen} />
      <Tab.Screen name="Variances" component={VariancesScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function MainNavigator() {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ReconciliationDetail"
        component={ReconciliationDetailScreen}
      />
      <Stack.Screen
        name="ReconcilingItems"
        component={ReconcilingItemsScreen}
      />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="VarianceDetail" component={VarianceDetailScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="LedgerEntries" component={LedgerEntriesScreen} />
    </Stack.Navigator>
  );
}
