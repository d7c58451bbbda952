import type { ReactElement, ReactNode } from 'react';

import type { ParseResult } from '../../utils/format/parseInput';
import { Button } from './Button';
import { FormSheet } from './FormSheet';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';
import { useSheetDismissal } from './useSheetDismissal';

interface TextPromptSheetProps<Value> extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'hint' | 'suffix' | 'inputMode'
> {
  title: string;
  initialText?: string;
  confirmLabel: string;
  parse: (text: string) => ParseResult<Value>;
  onSubmit: (value: Value) => void;
  /** Also runs before `onSubmit`. */
  onClose: () => void;
  /** Shown below the field. */
  children?: ReactNode;
}

/** Asks for one value, such as a name. */
export function TextPromptSheet<Value>({
  title,
  initialText = '',
  confirmLabel,
  parse,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: TextPromptSheetProps<Value>): ReactElement {
  const field = useFormField(initialText, parse);
  const dismissal = useSheetDismissal(onClose);

  function submitText(): void {
    const value = field.submitValue();
    if (value !== undefined) dismissal.dismissSheet(() => onSubmit(value));
  }

  return (
    <FormSheet
      dismissal={dismissal}
      isDirty={field.isDirty}
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} onPress={submitText} />}
    >
      <TextField
        {...fieldProps}
        {...field.props}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
      />
      {children}
    </FormSheet>
  );
}
