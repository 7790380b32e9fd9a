/** The bar of tabs, drawn with the kit. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BarButton } from '../components';
import { useT } from '../i18n/wording';
import type { TabRoutes } from './routes';

const tabs = {
  Library: { icon: LibraryBig, label: 'common.tabs.library' },
  Study: { icon: GraduationCap, label: 'common.tabs.study' },
  Notebook: { icon: NotebookPen, label: 'common.tabs.notebook' },
  Chat: { icon: MessageCircle, label: 'common.tabs.chat' },
  Settings: { icon: Settings, label: 'common.tabs.settings' },
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const t = useT();

  function press({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t-hairline border-line bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { icon, label } = tabs[route.name as keyof TabRoutes];
        return (
          <BarButton
            key={route.key}
            icon={icon}
            label={t(label)}
            selected={index === state.index}
            onPress={() => press(route)}
          />
        );
      })}
    </View>
  );
}
