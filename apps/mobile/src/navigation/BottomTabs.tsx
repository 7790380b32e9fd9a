/** The five tabs. */
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ChatScreen } from '../screens/chat/ChatScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { NotebookScreen } from '../screens/notebook/NotebookScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudyScreen } from '../screens/study/StudyScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function BottomTabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Study" component={StudyScreen} />
      <Tab.Screen name="Notebook" component={NotebookScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
