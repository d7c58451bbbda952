import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../../component/controls/TextField';
import { useLocalization } from '../../store/core/storeContext';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import type { DeviceFieldName } from '../../types/deviceEditor';
import { parseDeviceForm } from '../../utils/deviceEditor/deviceForm';

type DeviceFieldProps = Pick<TextFieldProps, 'placeholder' | 'suffix' | 'style'> & {
  name: DeviceFieldName;
};

/** A field with a `suffix` takes a number. */
export function DeviceField({ name, ...fieldProps }: DeviceFieldProps): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const form = useEditorState((state) => state.form);
  const isErrorVisible = useEditorState((state) => state.areFormErrorsVisible);
  const result = parseDeviceForm(form, localization).results[name];
  return (
    <TextField
      {...fieldProps}
      label={localization.translate(`editor.device.${name}`)}
      value={form[name]}
      errorMessage={isErrorVisible && !result.isValid ? result.message : undefined}
      onChangeText={(text) => editor.setState({ form: { ...form, [name]: text } })}
      inputMode={fieldProps.suffix ? 'decimal' : 'text'}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
