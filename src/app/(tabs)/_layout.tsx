import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../components/Icon';
import { TabBar } from '../../components/layout/TabBar';
import { Mark } from '../../components/Mark';
import { useNotificationRequest } from '../../features/home/useNotificationRequest';

type RenderTabIcon = BottomTabNavigationOptions['tabBarIcon'];

const renderHomeIcon: RenderTabIcon = ({ color, size }) => (
  <Mark status="on" color={String(color)} size={size} />
);

function createIconRenderer(selectedIcon: IconName, icon: IconName): RenderTabIcon {
  return function renderIcon({ focused }) {
    return focused ? <Icon name={selectedIcon} color="onSurface" /> : <Icon name={icon} />;
  };
}

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  useNotificationRequest();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t('home.tab'), tabBarIcon: renderHomeIcon }} />
      <Tabs.Screen
        name="appearance"
        options={{
          title: t('appearance.tab'),
          tabBarIcon: createIconRenderer('palette', 'palette-outline'),
        }}
      />
      <Tabs.Screen
        name="automation"
        options={{
          title: t('automation.tab'),
          tabBarIcon: createIconRenderer('clock', 'clock-outline'),
        }}
      />
      <Tabs.Screen
        name="controls"
        options={{
          title: t('controls.tab'),
          tabBarIcon: createIconRenderer('gesture-tap-button', 'gesture-tap-button'),
        }}
      />
    </Tabs>
  );
}
