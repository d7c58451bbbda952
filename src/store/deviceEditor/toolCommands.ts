import type { ImageFailure, RouteDraft, RouteTool, RowDraft } from '../../types/deviceEditor';
import type { RectMm } from '../../types/drawing';
import type { ImageSource } from '../../types/services';
import { createPanelImage, PANEL_IMAGE_OPTIONS } from '../../utils/deviceEditor/createPanelImage';
import { createImageFrame } from '../../utils/deviceEditor/imageFrame';
import { updatePanel } from '../../utils/deviceEditor/panelEdits';
import { findRouteDraftProblem } from '../../utils/deviceEditor/routeDraft';
import { applyRouteDraft, removeRoutes } from '../../utils/deviceEditor/routeEdits';
import type { AppStore } from '../core/createAppStore';
import { editDraft } from './draftCommands';
import { type EditorStore, selectPanel, selectPreviewDevice } from './editorStore';

export function closeTool(editor: EditorStore): void {
  editor.setState({ tool: undefined });
}

/** Opens the picture tool with a picture from `source`. Resolves with the reason if that fails. */
export async function pickPicture(
  store: AppStore,
  editor: EditorStore,
  source: ImageSource,
): Promise<ImageFailure | undefined> {
  const picked = await store.services.pickImage({ source, ...PANEL_IMAGE_OPTIONS });
  if (picked.status === 'cancelled') return undefined;
  if (picked.status !== 'picked') return picked.status;
  const result = createPanelImage(picked.bytes);
  if (result.status !== 'created') return result.status;

  const { image } = result;
  const state = editor.getState();
  const imageFrame = createImageFrame(selectPanel(state), picked.widthPx / picked.heightPx);
  editor.setState({
    newImages: [...state.newImages, image],
    tool: { kind: 'picture', imageId: image.id, imageFrame },
  });
  return undefined;
}

export function confirmPicture(editor: EditorStore, imageId: string, imageFrame: RectMm): void {
  const { side } = selectPanel(editor.getState());
  closeTool(editor);
  // The picture shows the real buttons and displays, which drawn ones would cover.
  editDraft(editor, (device) =>
    updatePanel(device, side, { imageId, imageFrame, panelElements: [] }),
  );
}

export function startRow(editor: EditorStore): void {
  const { preset, lastRowSocketCount: count } = editor.getState();
  const { side } = selectPanel(editor.getState());
  const row: RowDraft = { side, preset, count, order: 'column', isRightToLeft: false };
  editor.setState({ tool: { kind: 'row', row }, selectedSocketId: undefined });
}

export function updateRow(editor: EditorStore, fields: Partial<RowDraft>): void {
  const { tool } = editor.getState();
  if (tool?.kind === 'row') editor.setState({ tool: { ...tool, row: { ...tool.row, ...fields } } });
}

export function confirmRow(editor: EditorStore, { preset, count }: RowDraft): void {
  const deviceWithRow = selectPreviewDevice(editor.getState());
  editor.setState({ tool: undefined, preset, lastRowSocketCount: count });
  editDraft(editor, () => deviceWithRow);
}

export function startRoute(editor: EditorStore, route: RouteDraft): void {
  editor.setState({ tool: { kind: 'route', route, bidirectionalEnd: 'fromSocketIds' } });
}

export function updateRoute(editor: EditorStore, fields: Partial<RouteDraft>): void {
  const { tool } = editor.getState();
  if (tool?.kind !== 'route') return;
  editor.setState({ tool: { ...tool, route: { ...tool.route, ...fields } } });
}

/** An incomplete route stays open and shows what it lacks. */
export function confirmRoute(editor: EditorStore, tool: RouteTool): void {
  if (findRouteDraftProblem(tool.route)) {
    editor.setState({ tool: { ...tool, isSubmitted: true } });
    return;
  }
  closeTool(editor);
  editDraft(editor, (device) => applyRouteDraft(device, tool.route));
}

export function deleteRoute(editor: EditorStore, { replacedRouteIds }: RouteDraft): void {
  closeTool(editor);
  editDraft(editor, (device) => removeRoutes(device, replacedRouteIds));
}
