// The four tabs.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useColors } from '@/lib/theme';

const TABS = [
  { name: 'index', title: 'Home', icon: 'golf' },
  { name: 'my-stats', title: 'Stats', icon: 'stats-chart' },
  { name: 'friends', title: 'Friends', icon: 'people' },
  { name: 'profile', title: 'Profile', icon: 'person-circle' },
] as const;

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, fontWeight: '700' },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Ionicons aria-hidden name={icon} size={22} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
