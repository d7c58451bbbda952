import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import Cable from 'lucide-react-native/icons/cable';
import Library from 'lucide-react-native/icons/library';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../component/controls/Icon';
import type { IconComponent } from '../../component/theme/icons';
import { useTheme } from '../../component/theme/theme';
import { FONTS } from '../../component/theme/typography';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useLocalization } from '../../store/core/storeContext';
import type { TabParamList } from '../../types/navigation';
import { CatalogueScreen } from '../catalogue/CatalogueScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SetupsScreen } from '../setups/SetupsScreen';
import { StockScreen } from '../stock/StockScreen';

const TAB_BAR_HEIGHT = 56;
const LOW_TAB_BAR_HEIGHT = 45;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'text' : 'textSecondary'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { translate } = useLocalization();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const barHeight = useIsLowLayout() && isWide ? LOW_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: isWide ? styles.wideLabel : styles.label,
        tabBarStyle: { height: barHeight + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Setups"
        component={SetupsScreen}
        options={createTabOptions(translate('setups.title'), Cable)}
      />
      <Tab.Screen
        name="Catalogue"
        component={CatalogueScreen}
        options={createTabOptions(translate('catalogue.title'), Library)}
      />
      <Tab.Screen
        name="Stock"
        component={StockScreen}
        options={createTabOptions(translate('stock.title'), Package)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(translate('settings.title'), Settings)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  wideLabel: { fontFamily: FONTS.medium, fontSize: 15 },
});
