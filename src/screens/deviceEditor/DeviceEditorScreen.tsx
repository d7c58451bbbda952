import { type ReactElement, useState } from 'react';

import { Screen } from '../../component/controls/Screen';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { EditorContext } from '../../store/deviceEditor/editorContext';
import { createEditorStore } from '../../store/deviceEditor/editorStore';
import type { RootScreenProps } from '../../types/navigation';
import { createDraft } from '../../utils/deviceEditor/createDraft';
import { DeletedDeviceScreen } from '../catalogue/DeletedDeviceScreen';
import { DeviceEditor } from './DeviceEditor';

export function DeviceEditorScreen({
  navigation,
  route: { params: source },
}: RootScreenProps<'DeviceEditor'>): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const [editor] = useState(() => {
    const draft = createDraft(source, store.getState().tables.customDevice, localization);
    return draft && createEditorStore(draft, { hasCategory: source.mode !== 'new' }, localization);
  });
  if (!editor) return <DeletedDeviceScreen onBack={navigation.goBack} />;
  return (
    <Screen>
      <EditorContext value={editor}>
        <DeviceEditor source={source} />
      </EditorContext>
    </Screen>
  );
}
