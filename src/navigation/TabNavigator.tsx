import type { ReactElement } from 'react';

import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import type { TabParamList } from '@/types/navigation';
import { CommunityScreen } from '@screens/Community/CommunityScreen';
import { CompareScreen } from '@screens/Compare/CompareScreen';
import { JournalScreen } from '@screens/Journal/JournalScreen';
import { ReedsScreen } from '@screens/Reeds/ReedsScreen';
import { SettingsScreen } from '@screens/Settings/SettingsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export const TabNavigator = (): ReactElement => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Reeds" component={ReedsScreen} />
    <Tab.Screen name="Journal" component={JournalScreen} />
    <Tab.Screen name="Compare" component={CompareScreen} />
    <Tab.Screen name="Community" component={CommunityScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);
