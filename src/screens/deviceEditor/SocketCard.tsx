import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../component/controls/Card';
import { Icon } from '../../component/controls/Icon';
import { IconButton } from '../../component/controls/IconButton';
import { Row } from '../../component/controls/Row';
import { SocketBadge } from '../../component/panel/SocketBadge';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectPanel } from '../../store/deviceEditor/editorStore';
import {
  deleteSocket,
  duplicateSocket,
  moveSocketTo,
  rotateSocket,
} from '../../store/deviceEditor/socketCommands';
import type { Socket } from '../../types/socket';
import { describeSocketCabling } from '../../utils/deviceText/describeSocketCabling';
import { getSocketCenterMm } from '../../utils/drawing/socketGeometry';
import { NudgePad } from './NudgePad';
import { SocketSheet } from './SocketSheet';
import { UsageConflictDialog } from './UsageConflictDialog';
import { useUsageCheck } from './useUsageCheck';

/** The selected socket and its actions. */
export function SocketCard({ socket }: { socket: Socket }): ReactElement {
  const store = useAppStore();
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const panel = useEditorState(selectPanel);
  const usageCheck = useUsageCheck();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row
        accessibilityLabel={translate('editor.socket.edit', { label: socket.label })}
        leading={<SocketBadge socket={socket} />}
        title={socket.label}
        subtitle={describeSocketCabling(socket, localization)}
        trailing={<Icon icon={Pencil} size={18} />}
        onPress={() => setIsEditing(true)}
      />
      <View style={styles.actions}>
        <NudgePad
          point={getSocketCenterMm(panel, socket)}
          onChange={(point) => moveSocketTo(editor, socket.id, point)}
        />
        <IconButton
          icon={RotateCw}
          accessibilityLabel={translate('editor.socket.rotate')}
          onPress={() => rotateSocket(editor, socket.id)}
        />
        <IconButton
          icon={Copy}
          accessibilityLabel={translate('editor.socket.duplicate')}
          onPress={() => duplicateSocket(editor, socket)}
        />
        <IconButton
          icon={Trash2}
          color="error"
          accessibilityLabel={translate('editor.socket.delete')}
          onPress={() => usageCheck.runCommand(() => deleteSocket(store, editor, socket.id))}
        />
      </View>
      {isEditing && <SocketSheet socket={socket} onClose={() => setIsEditing(false)} />}
      <UsageConflictDialog usageCheck={usageCheck} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingTop: 0,
  },
});
