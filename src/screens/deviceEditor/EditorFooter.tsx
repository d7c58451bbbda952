import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { ScreenFooter } from '../../component/controls/ScreenFooter';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useLocalization } from '../../store/core/storeContext';
import { showStep, submitForm } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectRowProblem } from '../../store/deviceEditor/editorStore';
import { confirmRoute, confirmRow } from '../../store/deviceEditor/toolCommands';
import { EDITOR_STEPS, type EditorStep } from '../../types/deviceEditor';
import { ProblemBanner } from './ProblemBanner';
import { ToolFooter } from './ToolFooter';

interface EditorFooterProps {
  isSaving: boolean;
  onSave: () => void;
}

/** The one main action: confirm the open tool, go to the next step, or save after the last. */
export function EditorFooter({ isSaving, onSave }: EditorFooterProps): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const tool = useEditorState((state) => state.tool);
  const step = useEditorState((state) => state.step);
  const hasRowProblem = useEditorState((state) => selectRowProblem(state) !== undefined);
  const nextStep = EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1];
  // In a low window, `EditorBody` shows the banner over the panel instead.
  const banner = !useIsLowLayout() && <ProblemBanner />;

  function advanceTo(targetStep: EditorStep): void {
    if (step !== 'device' || submitForm(editor, localization)) showStep(editor, targetStep);
  }

  if (tool?.kind === 'row') {
    return (
      <ToolFooter
        banner={banner}
        label={translate('editor.row.confirm', { count: tool.row.count })}
        isDisabled={hasRowProblem}
        onPress={() => confirmRow(editor, tool.row)}
      />
    );
  }
  if (tool?.kind === 'route') {
    const isNew = tool.route.replacedRouteIds.length === 0;
    return (
      <ToolFooter
        banner={banner}
        label={translate(isNew ? 'editor.route.confirm' : 'common.done')}
        onPress={() => confirmRoute(editor, tool)}
      />
    );
  }
  return (
    <ScreenFooter>
      {banner}
      {nextStep ? (
        <Button
          label={translate('editor.next', { step: translate(`editor.steps.${nextStep}`) })}
          onPress={() => advanceTo(nextStep)}
        />
      ) : (
        <Button icon={Check} label={translate('editor.save')} isBusy={isSaving} onPress={onSave} />
      )}
    </ScreenFooter>
  );
}
