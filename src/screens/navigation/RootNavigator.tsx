import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { type Theme, useTheme } from '../../component/theme/theme';
import type { RootStackParamList } from '../../types/navigation';
import { memoizeByObject } from '../../utils/collections/memoize';
import { DeviceDetailScreen } from '../catalogue/DeviceDetailScreen';
import { DevicePickerScreen } from '../catalogue/DevicePickerScreen';
import { DeviceEditorScreen } from '../deviceEditor/DeviceEditorScreen';
import { ReplaceDeviceScreen } from '../inspector/ReplaceDeviceScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { LicensesScreen } from '../settings/LicensesScreen';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The back swipe of iOS competes with drags on a drawing. */
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false, fullScreenGestureEnabled: false };

const getNavigationTheme = memoizeByObject(({ isDark, colors }: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.text,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
}));

export function RootNavigator(): ReactElement {
  const theme = getNavigationTheme(useTheme());
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Workspace"
          component={WorkspaceScreen}
          options={CANVAS_SCREEN_OPTIONS}
        />
        <Stack.Screen name="DevicePicker" component={DevicePickerScreen} />
        <Stack.Screen name="ReplaceDevice" component={ReplaceDeviceScreen} />
        <Stack.Screen
          name="DeviceDetail"
          component={DeviceDetailScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="DeviceEditor"
          component={DeviceEditorScreen}
          options={CANVAS_SCREEN_OPTIONS}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
