import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../component/controls/IconButton';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { redoDraftEdit, undoDraftEdit } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import type { EditorSource } from '../../types/deviceEditor';
import type { RootNavigation } from '../../types/navigation';

interface EditorHeaderProps {
  mode: EditorSource['mode'];
  isSaving: boolean;
  onSave: () => void;
}

export function EditorHeader({ mode, isSaving, onSave }: EditorHeaderProps): ReactElement {
  const editor = useEditor();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const toolKind = useEditorState(({ tool }) => tool?.kind);
  const canUndo = useEditorState(({ undoStack }) => undoStack.length > 0);
  const canRedo = useEditorState(({ redoStack }) => redoStack.length > 0);
  return (
    <ScreenHeader title={translate(`editor.title.${toolKind ?? mode}`)} onBack={navigation.goBack}>
      {!toolKind && (
        <View style={styles.buttons}>
          <IconButton
            icon={Undo2}
            accessibilityLabel={translate('common.undo')}
            isDisabled={!canUndo}
            onPress={() => undoDraftEdit(editor)}
          />
          <IconButton
            icon={Redo2}
            accessibilityLabel={translate('common.redo')}
            isDisabled={!canRedo}
            onPress={() => redoDraftEdit(editor)}
          />
          <IconButton
            icon={Check}
            variant="secondary"
            accessibilityLabel={translate('common.save')}
            isDisabled={isSaving}
            onPress={onSave}
          />
        </View>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', paddingRight: SPACING.sm } });
