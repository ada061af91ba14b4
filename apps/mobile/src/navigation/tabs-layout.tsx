import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Link2 from 'lucide-react-native/icons/link';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTabBarStyle } from '../ui/use-tab-bar-style';
import { useOfflinePrefetch } from './use-offline-prefetch';

const NARROW_SCREEN_WIDTH = 360;

const TABS = [
  { name: 'index', title: 'Agenda', icon: CalendarDays },
  { name: 'meeting-types', title: 'Meeting types', shortTitle: 'Types', icon: Link2 },
  { name: 'availability', title: 'Availability', icon: Clock },
  { name: 'clients', title: 'Clients', icon: Users },
  { name: 'settings', title: 'Settings', icon: Settings },
];

function TabLabel({ title, isFocused }: { title: string; isFocused: boolean }): ReactNode {
  return (
    // Wider than its tab, so that "Meeting types" stays on one line.
    <Text
      weight={isFocused ? 'semibold' : 'medium'}
      color={isFocused ? 'accent' : 'textMuted'}
      isCentered
      allowFontScaling={false}
      style={{ width: 84, fontSize: 11, lineHeight: 14 }}
    >
      {title}
    </Text>
  );
}

export function TabsLayout(): ReactNode {
  const tabBarStyle = useTabBarStyle();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  useOfflinePrefetch();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle,
      }}
    >
      {TABS.map(({ name, title, shortTitle = title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'accent' : 'textMuted'} />,
            tabBarLabel: ({ focused }) => <TabLabel title={isNarrow ? shortTitle : title} isFocused={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}
