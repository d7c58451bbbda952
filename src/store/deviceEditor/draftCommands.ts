import type { EditorStep } from '../../types/deviceEditor';
import type { Localization } from '../../types/localization';
import type { CustomDevice } from '../../types/records';
import type { PanelSide, Socket } from '../../types/socket';
import type { DeviceProblem } from '../../utils/catalogue/validateDevice';
import { parseDeviceForm } from '../../utils/deviceEditor/deviceForm';
import { listDraftProblems, listProblemSocketIds } from '../../utils/deviceEditor/draftProblems';
import { finishDraft } from '../../utils/deviceEditor/finishDraft';
import { findSockets } from '../../utils/deviceEditor/routeDraft';
import type { EditorStore } from './editorStore';

/** Applies `edit` as one undo step. */
export function editDraft(editor: EditorStore, edit: (device: CustomDevice) => CustomDevice): void {
  const { device, undoStack } = editor.getState();
  editor.setState({ device: edit(device), undoStack: [...undoStack, device], redoStack: [] });
}

export function undoDraftEdit(editor: EditorStore): void {
  const { device, undoStack, redoStack } = editor.getState();
  const previousDevice = undoStack.at(-1);
  if (!previousDevice) return;
  editor.setState({
    device: previousDevice,
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, device],
  });
}

export function redoDraftEdit(editor: EditorStore): void {
  const { redoStack } = editor.getState();
  const nextDevice = redoStack.at(-1);
  if (!nextDevice) return;
  editDraft(editor, () => nextDevice);
  editor.setState({ redoStack: redoStack.slice(0, -1) });
}

export function showStep(editor: EditorStore, step: EditorStep): void {
  editor.setState({ step, selectedSocketId: undefined });
}

export function showSide(editor: EditorStore, side: PanelSide): void {
  editor.setState({ side, selectedSocketId: undefined });
}

export function showSocket(editor: EditorStore, socket: Socket): void {
  editor.setState({ step: 'sockets', side: socket.panel, selectedSocketId: socket.id });
}

export function deselectSocket(editor: EditorStore): void {
  editor.setState({ selectedSocketId: undefined });
}

export function showProblem(editor: EditorStore, problem: DeviceProblem): void {
  const [socket] = findSockets(editor.getState().device, listProblemSocketIds(problem));
  if ('routeId' in problem) showStep(editor, 'routes');
  else if (socket) showSocket(editor, socket);
  else showStep(editor, 'device');
}

/** Returns the draft with the typed fields; undefined when the form now shows their errors. */
export function submitForm(
  editor: EditorStore,
  localization: Localization,
): CustomDevice | undefined {
  const { device, form, hasCategory } = editor.getState();
  const { fields } = parseDeviceForm(form, localization);
  if (fields && hasCategory) return { ...device, ...fields };
  showStep(editor, 'device');
  editor.setState({ areFormErrorsVisible: true });
  return undefined;
}

/** Returns the record to save; undefined when the editor now shows what prevents that. */
export function submitDraft(
  editor: EditorStore,
  localization: Localization,
): CustomDevice | undefined {
  const draft = submitForm(editor, localization);
  if (!draft) return undefined;
  const [problem] = listDraftProblems(draft);
  if (!problem) return finishDraft(draft, editor.getState().originalDevice);
  showProblem(editor, problem);
  return undefined;
}
