import type { ReactElement } from 'react';

import { CloseSheetButton } from '../../component/controls/CloseSheetButton';
import { CommitTextField } from '../../component/controls/CommitTextField';
import { PickerRow } from '../../component/controls/PickerRow';
import { RowGroup } from '../../component/controls/RowGroup';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { Sheet } from '../../component/controls/Sheet';
import { StepperRow } from '../../component/controls/StepperRow';
import { useLocalization } from '../../store/core/storeContext';
import { editDraft } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { editSocket } from '../../store/deviceEditor/socketCommands';
import { type Socket, SOCKET_DIRECTIONS } from '../../types/socket';
import { indexRouterPorts } from '../../utils/deviceEditor/finishDraft';
import { reorderSocket } from '../../utils/deviceEditor/socketEdits';
import { parseSocketLabel } from '../../utils/deviceEditor/socketLabels';
import { getPreset, getPresetProperties } from '../../utils/deviceEditor/socketPresets';
import { overrideProperties, replaceProperties } from '../../utils/deviceEditor/socketProperties';
import { listPresetOptions } from './pickerOptions';
import { SocketCablingRows } from './SocketCablingRows';

interface SocketSheetProps {
  socket: Socket;
  onClose: () => void;
}

export function SocketSheet({ socket, onClose }: SocketSheetProps): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const device = useEditorState((state) => state.device);
  const otherSockets = device.sockets.filter(({ id }) => id !== socket.id);
  const portIndex = indexRouterPorts(device).get(socket.id);
  const applyEdit = (edit: (current: Socket) => Socket): void =>
    editSocket(editor, socket.id, edit);
  return (
    <Sheet
      title={socket.label}
      onClose={onClose}
      footer={<CloseSheetButton label={translate('common.done')} />}
    >
      <CommitTextField
        label={translate('editor.socket.label')}
        value={socket.label}
        autoCapitalize="characters"
        autoCorrect={false}
        parse={(text) => parseSocketLabel(text, otherSockets, localization)}
        onCommit={(label) => applyEdit((current) => ({ ...current, label }))}
      />
      <SegmentedControl
        accessibilityLabel={translate('editor.socket.direction')}
        options={SOCKET_DIRECTIONS.map((value) => ({
          value,
          label: translate(`common.direction.${value}`),
        }))}
        value={socket.direction}
        onChange={(direction) => applyEdit((current) => overrideProperties(current, { direction }))}
      />
      <SocketCablingRows socket={socket} onEdit={applyEdit} />
      <RowGroup>
        <PickerRow
          title={translate('editor.socket.applyPreset')}
          options={listPresetOptions(localization)}
          value=""
          onChange={(presetId) =>
            applyEdit((current) =>
              replaceProperties(current, getPresetProperties(getPreset(presetId))),
            )
          }
        />
        <StepperRow
          title={translate('editor.socket.order')}
          subtitle={
            portIndex === undefined
              ? undefined
              : translate('editor.socket.routerPort', { number: portIndex + 1 })
          }
          value={device.sockets.indexOf(socket) + 1}
          minimum={1}
          maximum={device.sockets.length}
          onChange={(position) =>
            editDraft(editor, (draft) => reorderSocket(draft, socket, position - 1))
          }
        />
      </RowGroup>
    </Sheet>
  );
}
