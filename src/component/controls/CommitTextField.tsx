import { type ReactElement, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { ParseResult } from '../../utils/format/parseInput';
import { subscribeToPressIn } from './pressEvents';
import { TextField, type TextFieldProps } from './TextField';
import { useToast } from './toastContext';

interface CommitTextFieldProps<Value> extends Omit<
  TextFieldProps,
  'onChangeText' | 'errorMessage' | 'onBlur' | 'onSubmitEditing'
> {
  parse: (text: string) => ParseResult<Value>;
  /** Also runs on unmount, so it must tolerate a record that has just been deleted. */
  onCommit: (value: Value) => void;
}

/**
 * Edits the stored `value` without a save button. Typed text is committed on blur, on submit, on
 * unmount, before another control acts, and when the app leaves the foreground.
 */
export function CommitTextField<Value>({
  value,
  parse,
  onCommit,
  ...fieldProps
}: CommitTextFieldProps<Value>): ReactElement {
  const { t: translate } = useTranslation();
  const showToast = useToast();
  const [draft, setDraft] = useState<{ text: string; errorMessage?: string }>();
  // Submit, blur and unmount can follow each other without a render in between.
  const uncommittedText = useRef<string>(undefined);

  function changeText(text: string): void {
    uncommittedText.current = text;
    setDraft({ text });
  }

  function commitText(): ParseResult<Value> | undefined {
    const text = uncommittedText.current;
    if (text === undefined) return undefined;
    const result = parse(text);
    if (result.isValid) {
      uncommittedText.current = undefined;
      setDraft(undefined);
      onCommit(result.value);
    } else {
      setDraft({ text, errorMessage: result.message });
    }
    return result;
  }

  const commitLatestText = useEffectEvent(commitText);
  const handleUnmount = useEffectEvent(() => {
    const result = commitText();
    if (result?.isValid !== false) return;
    const message = translate('common.fieldNotSaved', {
      label: fieldProps.label,
      reason: result.message,
    });
    showToast({ tone: 'error', message });
  });

  // A layout effect is cleaned up before the passive effect that closes the setup.
  useLayoutEffect(() => {
    const subscription = AppState.addEventListener('change', () => commitLatestText());
    // On a phone, a press on another control leaves the field focused.
    const unsubscribeFromPressIn = subscribeToPressIn(() => commitLatestText());
    return () => {
      subscription.remove();
      unsubscribeFromPressIn();
      handleUnmount();
    };
  }, []);

  return (
    <TextField
      enterKeyHint={fieldProps.multiline ? undefined : 'done'}
      {...fieldProps}
      value={draft?.text ?? value}
      errorMessage={draft?.errorMessage}
      onChangeText={changeText}
      onBlur={commitText}
      onSubmitEditing={commitText}
    />
  );
}
