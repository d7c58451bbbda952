import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../component/controls/Button';
import { FieldPair } from '../../component/controls/FieldPair';
import { OptionPicker } from '../../component/controls/OptionPicker';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { showSocket } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectSocket } from '../../store/deviceEditor/editorStore';
import { placeSocket } from '../../store/deviceEditor/socketCommands';
import { startRow } from '../../store/deviceEditor/toolCommands';
import { createSocketOption } from './pickerOptions';
import { PresetPalette } from './PresetPalette';
import { SocketCard } from './SocketCard';

export function SocketsStep(): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const sockets = useEditorState(({ device }) => device.sockets);
  const selectedSocket = useEditorState(selectSocket);
  const [isListOpen, setIsListOpen] = useState(false);

  function showListedSocket(socketId: string): void {
    const socket = sockets.find(({ id }) => id === socketId);
    if (socket) showSocket(editor, socket);
  }

  return (
    <View style={styles.step}>
      {selectedSocket && <SocketCard socket={selectedSocket} />}
      <FieldPair>
        <Button
          variant="secondary"
          icon={Plus}
          label={translate('editor.sockets.addOne')}
          onPress={() => placeSocket(editor)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={GripHorizontal}
          label={translate('editor.sockets.addRow')}
          onPress={() => startRow(editor)}
          style={styles.button}
        />
      </FieldPair>
      <PresetPalette />
      {sockets.length > 0 && (
        <RowGroup>
          <Row
            icon={List}
            title={translate('editor.sockets.list')}
            value={String(sockets.length)}
            onPress={() => setIsListOpen(true)}
          />
        </RowGroup>
      )}
      {isListOpen && (
        <OptionPicker
          title={translate('editor.sockets.list')}
          options={sockets.map((socket) => createSocketOption(socket, localization))}
          value={selectedSocket?.id}
          onSelect={showListedSocket}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  step: { gap: SPACING.md },
});
