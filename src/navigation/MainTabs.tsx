import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { RecordingBar } from '../components/audio/RecordingBar';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { FoldersScreen } from '../screens/folders/FoldersScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from '../types/routes';
import { MainTabBar } from './MainTabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <>
          <RecordingBar />
          <MainTabBar {...tabBarProps} />
        </>
      )}
    >
      <Tab.Screen name="Folders" component={FoldersScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
