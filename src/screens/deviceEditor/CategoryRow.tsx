import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { PickerRow } from '../../component/controls/PickerRow';
import { useAnnouncement } from '../../component/controls/useAnnouncement';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { editDraft } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { DEVICE_CATEGORIES, type DeviceCategory } from '../../types/catalogue';
import { changeCategory } from '../../utils/deviceEditor/routeEdits';

export function CategoryRow(): ReactElement {
  const editor = useEditor();
  const { translate } = useLocalization();
  const category = useEditorState(({ device, hasCategory }) =>
    hasCategory ? device.category : undefined,
  );
  const isErrorVisible = useEditorState((state) => state.areFormErrorsVisible);
  const errorMessage =
    isErrorVisible && !category ? translate('editor.device.categoryMissing') : undefined;
  useAnnouncement(errorMessage);
  const options = DEVICE_CATEGORIES.map((value) => ({
    value,
    label: translate(`common.category.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  function selectCategory(value: DeviceCategory | undefined): void {
    if (!value) return;
    editDraft(editor, (device) => changeCategory(device, value));
    editor.setState({ hasCategory: true });
  }

  return (
    <>
      <PickerRow
        title={translate('editor.device.category')}
        subtitle={category || errorMessage ? undefined : translate('editor.device.categoryHint')}
        options={options}
        value={category}
        onChange={selectCategory}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="secondary" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
