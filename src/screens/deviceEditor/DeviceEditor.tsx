import type { ReactElement } from 'react';

import { useEditorState } from '../../store/deviceEditor/editorContext';
import type { EditorSource } from '../../types/deviceEditor';
import { DiscardGuard } from './DiscardGuard';
import { EditorBody } from './EditorBody';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { PictureAligner } from './PictureAligner';
import { UsageConflictDialog } from './UsageConflictDialog';
import { useDraftSave } from './useDraftSave';

export function DeviceEditor({ source }: { source: EditorSource }): ReactElement {
  const tool = useEditorState((state) => state.tool);
  const { saveDraft, isSaved, usageCheck } = useDraftSave(source);
  return (
    <>
      <EditorHeader mode={source.mode} isSaving={usageCheck.isBusy} onSave={saveDraft} />
      {tool?.kind === 'picture' ? (
        <PictureAligner tool={tool} />
      ) : (
        <EditorBody footer={<EditorFooter isSaving={usageCheck.isBusy} onSave={saveDraft} />} />
      )}
      <UsageConflictDialog usageCheck={usageCheck} />
      <DiscardGuard isSaved={isSaved} />
    </>
  );
}
