import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Panel } from '../../types/catalogue';
import type {
  DeviceForm,
  EditorStep,
  EditorTool,
  RowDraft,
  SocketPreset,
} from '../../types/deviceEditor';
import type { Localization } from '../../types/localization';
import type { CustomDevice, PanelImage } from '../../types/records';
import type { PanelSide, Socket } from '../../types/socket';
import { findMainPanel } from '../../utils/catalogue/findMainPanel';
import type { DeviceProblem } from '../../utils/catalogue/validateDevice';
import { memoizeByPair } from '../../utils/collections/memoizePair';
import { createDeviceForm } from '../../utils/deviceEditor/deviceForm';
import { listDraftProblems } from '../../utils/deviceEditor/draftProblems';
import { addSockets } from '../../utils/deviceEditor/socketEdits';
import { DEFAULT_PRESET } from '../../utils/deviceEditor/socketPresets';
import { createRowSockets } from '../../utils/deviceEditor/socketRow';

const DEFAULT_ROW_SOCKET_COUNT = 8;

/** One editing session. Nothing in it reaches the app's store before the user saves. */
export interface EditorState {
  originalDevice: CustomDevice;
  originalForm: DeviceForm;
  /** Its text fields are outdated; `form` holds them. */
  device: CustomDevice;
  form: DeviceForm;
  /** False while a new device still has its placeholder category. */
  hasCategory: boolean;
  areFormErrorsVisible: boolean;
  undoStack: readonly CustomDevice[];
  redoStack: readonly CustomDevice[];
  /** Every picture picked in this session, since an undo may bring any of them back. */
  newImages: readonly PanelImage[];
  step: EditorStep;
  side: PanelSide;
  preset: SocketPreset;
  lastRowSocketCount: number;
  selectedSocketId?: string;
  tool?: EditorTool;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(
  device: CustomDevice,
  { hasCategory }: Pick<EditorState, 'hasCategory'>,
  localization: Localization,
): EditorStore {
  const form = createDeviceForm(device, localization);
  return createStore<EditorState>(() => ({
    originalDevice: device,
    originalForm: form,
    device,
    form,
    hasCategory,
    areFormErrorsVisible: false,
    undoStack: [],
    redoStack: [],
    newImages: [],
    step: 'device',
    side: device.sockets.length > 0 ? findMainPanel(device).side : 'rear',
    preset: DEFAULT_PRESET,
    lastRowSocketCount: DEFAULT_ROW_SOCKET_COUNT,
  }));
}

/** Falls back to the main panel when the panel on `side` has been removed. */
export function selectPanel({ device, side }: EditorState): Panel {
  return device.panels.find((panel) => panel.side === side) ?? findMainPanel(device);
}

export function selectSocket({ device, selectedSocketId }: EditorState): Socket | undefined {
  return device.sockets.find(({ id }) => id === selectedSocketId);
}

const addRow = memoizeByPair((row: RowDraft, device: CustomDevice) =>
  addSockets(device, createRowSockets(device, row)),
);

/** Returns the device as drawn, which includes a row that is not confirmed yet. */
export function selectPreviewDevice({ device, tool }: EditorState): CustomDevice {
  return tool?.kind === 'row' ? addRow(tool.row, device) : device;
}

export function selectHasChanges(state: EditorState): boolean {
  return state.device !== state.originalDevice || !shallow(state.form, state.originalForm);
}

export function listRowSocketIds(state: EditorState): string[] {
  const { sockets } = selectPreviewDevice(state);
  return sockets.slice(state.device.sockets.length).map(({ id }) => id);
}

/** Returns the first problem that involves a socket of the unconfirmed row. */
export function selectRowProblem(state: EditorState): DeviceProblem | undefined {
  const rowSocketIds = listRowSocketIds(state);
  return listDraftProblems(selectPreviewDevice(state)).find(
    (problem) => 'socketId' in problem && rowSocketIds.includes(problem.socketId),
  );
}
