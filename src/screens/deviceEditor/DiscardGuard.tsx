import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from '../../component/controls/DiscardDialog';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectHasChanges } from '../../store/deviceEditor/editorStore';
import { closeTool } from '../../store/deviceEditor/toolCommands';
import type { RootNavigation } from '../../types/navigation';

/** Makes a back action close the open tool, or else ask before unsaved changes are lost. */
export function DiscardGuard({ isSaved }: { isSaved: boolean }): ReactElement | null {
  const editor = useEditor();
  const navigation = useNavigation<RootNavigation>();
  const hasChanges = useEditorState(selectHasChanges);
  const hasTool = useEditorState(({ tool }) => tool !== undefined);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(!isSaved && (hasChanges || hasTool), ({ data }) => {
    if (hasTool) closeTool(editor);
    else setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
