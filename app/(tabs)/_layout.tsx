import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../src/components/common/Icon';
import { colors, sizes, typography } from '../../src/constants/theme';
import { usePaywallAfterSignIn } from '../../src/hooks/billing/usePaywallNavigation';

const TABS = [
  { routeName: 'index', titleKey: 'tabs.home', icon: 'home' },
  { routeName: 'history', titleKey: 'tabs.history', icon: 'time' },
  { routeName: 'map', titleKey: 'tabs.map', icon: 'map' },
  { routeName: 'analytics', titleKey: 'tabs.analytics', icon: 'stats-chart' },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  usePaywallAfterSignIn();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.row + insets.bottom },
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={sizes.iconLarge}
                color={focused ? colors.accent : colors.textMuted}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({ label: { ...typography.label, letterSpacing: 0.5 } });
