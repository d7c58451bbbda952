import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { EditorSource } from './deviceEditor';

export type TabParamList = {
  Setups: undefined;
  Catalogue: undefined;
  Stock: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Workspace: { setupId: string };
  /** Adds devices to the open setup. The editor returns with `createdDeviceId`. */
  DevicePicker: { createdDeviceId: string } | undefined;
  ReplaceDevice: { instanceId: string };
  DeviceDetail: { deviceId: string };
  DeviceEditor: EditorSource;
  About: undefined;
  Licenses: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
