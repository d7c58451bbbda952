import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { useLocalization } from '../../store/core/storeContext';
import { showProblem } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectPreviewDevice, selectRowProblem } from '../../store/deviceEditor/editorStore';
import { describeDraftProblem, listDraftProblems } from '../../utils/deviceEditor/draftProblems';
import { findRouteDraftProblem } from '../../utils/deviceEditor/routeDraft';

/** Names the first problem of the open tool, or else of the draft. */
export function ProblemBanner(): ReactElement | null {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const tool = useEditorState((state) => state.tool);
  const device = useEditorState(selectPreviewDevice);
  const rowProblem = useEditorState(selectRowProblem);
  const bannerProps = { tone: 'error', isPinned: true } as const;

  const routeProblem =
    tool?.kind === 'route' && tool.isSubmitted && findRouteDraftProblem(tool.route);
  if (routeProblem)
    return <Banner {...bannerProps} title={translate(`editor.route.${routeProblem}`)} />;

  if (rowProblem) {
    const title =
      rowProblem.code === 'duplicate-socket-label'
        ? describeDraftProblem(device, rowProblem, localization)
        : translate('editor.row.noSpace');
    return <Banner {...bannerProps} title={title} />;
  }

  const [problem, ...otherProblems] = listDraftProblems(device);
  if (!problem || tool) return null;
  const count = otherProblems.length;
  return (
    <Banner
      {...bannerProps}
      title={describeDraftProblem(device, problem, localization)}
      message={count > 0 ? translate('editor.moreProblems', { count }) : undefined}
      action={{
        label: translate('editor.showProblem'),
        onPress: () => showProblem(editor, problem),
      }}
    />
  );
}
