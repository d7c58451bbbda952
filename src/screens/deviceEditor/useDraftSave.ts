import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { saveCustomDevice } from '../../store/deviceEditor/customDeviceCommands';
import { submitDraft } from '../../store/deviceEditor/draftCommands';
import { useEditor } from '../../store/deviceEditor/editorContext';
import type { EditorSource } from '../../types/deviceEditor';
import type { RootNavigation } from '../../types/navigation';
import { type UsageCheck, useUsageCheck } from './useUsageCheck';

interface DraftSave {
  saveDraft: () => void;
  isSaved: boolean;
  usageCheck: UsageCheck;
}

/** Saves the draft, then leaves the editor for the screen that shows the device. */
export function useDraftSave(source: EditorSource): DraftSave {
  const store = useAppStore();
  const editor = useEditor();
  const navigation = useNavigation<RootNavigation>();
  const localization = useLocalization();
  const usageCheck = useUsageCheck();
  const [isSaved, setIsSaved] = useState(false);

  // An effect, because `DiscardGuard` must have rendered with `isSaved` before the screen is removed.
  useEffect(() => {
    if (!isSaved) return;
    const deviceId = editor.getState().device.id;
    if (source.mode === 'edit') {
      navigation.goBack();
    } else if (source.mode === 'new' && source.isForPicker) {
      navigation.popTo('DevicePicker', { createdDeviceId: deviceId });
    } else {
      navigation.popTo('DeviceDetail', { deviceId });
    }
  }, [isSaved, editor, navigation, source]);

  function saveDraft(): void {
    Keyboard.dismiss();
    const device = submitDraft(editor, localization);
    if (!device) {
      store.services.triggerHaptic('error');
      return;
    }
    usageCheck.runCommand(
      () => saveCustomDevice(store, device, editor.getState().newImages),
      () => {
        store.services.triggerHaptic('success');
        setIsSaved(true);
      },
    );
  }

  return { saveDraft, isSaved, usageCheck };
}
