import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BusinessScreen } from '../features/business/index.ts';
import { HistoryScreen } from '../features/history/index.ts';
import { HomeScreen } from '../features/home/index.ts';
import { useOpenTappedNotification } from '../features/notifications/index.ts';
import { ProfileScreen } from '../features/profile/index.ts';
import type { ScreenProps } from '../routes/index.ts';
import type { TabParams } from '../routes/tabs.ts';
import { Icon } from '../ui/Icon.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { useTheme } from '../ui/theme.ts';
import { FONT_FAMILIES } from '../ui/tokens.ts';
import { useOpenPendingLink } from './use-open-pending-link.ts';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();

function buildTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'primary' : 'textMuted'} />,
  };
}

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useOpenPendingLink();
  useOpenTappedNotification();

  const scanButton = (
    <IconButton
      icon={ScanLine}
      tone="solid"
      size={50}
      label={t('scan.title')}
      onPress={() => navigation.navigate('Scan', {})}
    />
  );
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal', fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={buildTabOptions(t('home.title'), House)} />
      <Tab.Screen name="History" component={HistoryScreen} options={buildTabOptions(t('history.title'), Clock)} />
      {/* The button opens a stack screen, so this tab has no content. */}
      <Tab.Screen name="ScanTab" options={{ tabBarButton: () => scanButton }}>
        {() => null}
      </Tab.Screen>
      <Tab.Screen name="Business" component={BusinessScreen} options={buildTabOptions(t('business.title'), Store)} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={buildTabOptions(t('profile.title'), UserRound)} />
    </Tab.Navigator>
  );
}
