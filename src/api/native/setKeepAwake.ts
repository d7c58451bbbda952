import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export function setKeepAwake(isEnabled: boolean): void {
  if (isEnabled) activateKeepAwake();
  else deactivateKeepAwake();
}
