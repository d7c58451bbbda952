import { type ReactElement, type ReactNode, useState } from 'react';

import type { ParseResult } from '../../utils/format/parseInput';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';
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
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const result = parse(text);

  function submitText(): void {
    setHasSubmitted(true);
    if (result.isValid) dismissSheet(() => onSubmit(result.value));
  }

  return (
    <Sheet
      {...dismissalProps}
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} onPress={submitText} />}
    >
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        errorMessage={hasSubmitted && !result.isValid ? result.message : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      {children}
    </Sheet>
  );
}
