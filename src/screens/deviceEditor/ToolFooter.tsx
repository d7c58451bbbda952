import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '../../component/controls/Button';
import { ScreenFooter } from '../../component/controls/ScreenFooter';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { useEditor } from '../../store/deviceEditor/editorContext';
import { closeTool } from '../../store/deviceEditor/toolCommands';

interface ToolFooterProps extends ButtonAction {
  isDisabled?: boolean;
  banner?: ReactNode;
}

export function ToolFooter({ banner, ...confirmProps }: ToolFooterProps): ReactElement {
  const editor = useEditor();
  const { translate } = useLocalization();
  return (
    <ScreenFooter>
      {banner}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={translate('common.cancel')}
          onPress={() => closeTool(editor)}
        />
        <Button {...confirmProps} style={styles.confirm} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  confirm: { flex: 1 },
});
