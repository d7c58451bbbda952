import { useState } from 'react';

import type { TextFieldProps } from './TextField';
import type { ParseResult } from '../../utils/format/parseInput';

interface FormField<Value> {
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'errorMessage' | 'selectTextOnFocus'>;
  isDirty: boolean;
  /** Returns the value; undefined for invalid text, whose error then shows until it is corrected. */
  submitValue: () => Value | undefined;
}

export function useFormField<Value>(
  initialText: string,
  parse: (text: string) => ParseResult<Value>,
): FormField<Value> {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parse(text);
  return {
    props: {
      value: text,
      onChangeText: setText,
      errorMessage: hasSubmitted && !result.isValid ? result.message : undefined,
      selectTextOnFocus: true,
    },
    isDirty: text !== initialText,
    submitValue: () => {
      setHasSubmitted(true);
      return result.isValid ? result.value : undefined;
    },
  };
}
