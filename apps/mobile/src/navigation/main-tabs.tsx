import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { strings } from '@/localization/strings';
import { fonts, useColors } from '@/theme/theme';

const TABS = ['home', 'history', 'preferences', 'account'] as const;
const BAR_HEIGHT = 58;

export function MainTabs(): ReactNode {
  const { accent, quiet, card } = useColors();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: quiet,
        tabBarStyle: { backgroundColor: card, height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 16 },
        // Four labels share one line; iOS enlarges them on a long press instead.
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab}
          name={tab === 'home' ? 'index' : tab}
          options={{
            title: strings.tabs[tab],
            tabBarIcon: ({ color }) => <Icon name={tab} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
