import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../component/controls/EmptyState';
import { Screen } from '../../component/controls/Screen';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { EditorContext } from '../../store/deviceEditor/editorContext';
import { createEditorStore } from '../../store/deviceEditor/editorStore';
import type { RootScreenProps } from '../../types/navigation';
import { createDraft } from '../../utils/deviceEditor/createDraft';
import { DeviceEditor } from './DeviceEditor';

export function DeviceEditorScreen({
  navigation,
  route: { params: source },
}: RootScreenProps<'DeviceEditor'>): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const [editor] = useState(() => {
    const draft = createDraft(source, store.getState().tables.customDevice, localization);
    return draft && createEditorStore(draft, { hasCategory: source.mode !== 'new' }, localization);
  });
  return (
    <Screen>
      {editor ? (
        <EditorContext value={editor}>
          <DeviceEditor source={source} />
        </EditorContext>
      ) : (
        <EmptyState
          icon={Trash2}
          title={translate('catalogue.deviceDeleted')}
          action={{ label: translate('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
