import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../component/controls/Button';
import { ConfirmDialog } from '../../component/controls/ConfirmDialog';
import { IconButton } from '../../component/controls/IconButton';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { deleteCustomDevice, readDeviceUsage } from '../../store/deviceEditor/customDeviceCommands';
import type { RootNavigation } from '../../types/navigation';
import { UsageConflictDialog } from './UsageConflictDialog';
import { useUsageCheck } from './useUsageCheck';

interface DeviceEditButtonsProps {
  deviceId: string;
  onDeleted?: () => void;
}

/** The device detail's entries into the editor. Only a custom device can be edited or deleted. */
export function DeviceEditButtons({ deviceId, onDeleted }: DeviceEditButtonsProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const customDevice = useAppState(({ tables }) => tables.customDevice.get(deviceId));
  const usageCheck = useUsageCheck();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestDeletion(): void {
    usageCheck.runCommand(
      () => readDeviceUsage(store, deviceId),
      () => setIsConfirming(true),
    );
  }

  function duplicateDevice(): void {
    navigation.navigate('DeviceEditor', { mode: 'duplicate', deviceId });
  }

  if (!customDevice) {
    return (
      <Button
        size="compact"
        variant="secondary"
        icon={Copy}
        label={translate('editor.duplicate')}
        onPress={duplicateDevice}
        style={styles.button}
      />
    );
  }
  return (
    <>
      <Button
        size="compact"
        variant="secondary"
        icon={Pencil}
        label={translate('common.edit')}
        onPress={() => navigation.navigate('DeviceEditor', { mode: 'edit', deviceId })}
      />
      <IconButton
        variant="secondary"
        icon={Copy}
        accessibilityLabel={translate('editor.duplicate')}
        onPress={duplicateDevice}
      />
      <IconButton
        variant="secondary"
        color="error"
        icon={Trash2}
        accessibilityLabel={translate('editor.delete.action')}
        onPress={requestDeletion}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={translate('editor.delete.title')}
          message={translate('editor.delete.message', { name: customDevice.model })}
          confirmLabel={translate('common.delete')}
          onConfirm={() =>
            usageCheck.runCommand(() => deleteCustomDevice(store, customDevice), onDeleted)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
      <UsageConflictDialog usageCheck={usageCheck} />
    </>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%' } });
