import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createKeyboardWedgeBuffer } from '../utils/keyboardWedgeBuffer';

const FOCUS_RETRY_INTERVAL_MS = 400;

/**
 * Keeps a TextInput focused while `isEnabled`, and calls `onRead(text)` for each
 * read that a scanner types into it. Returns `{ hasFocus, inputProps }`.
 */
export function useKeyboardWedge({ isEnabled, onRead }) {
  const inputRef = useRef(null);
  const onReadRef = useRef(onRead);
  const [hasFocus, setHasFocus] = useState(false);
  const [buffer] = useState(() =>
    createKeyboardWedgeBuffer({
      onRead: text => onReadRef.current(text),
      clearInput: () => inputRef.current?.clear(),
    }),
  );

  useLayoutEffect(() => {
    onReadRef.current = onRead;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const input = inputRef.current;
    return () => {
      // A read with no terminator can still be waiting for its timeout.
      buffer.flushPendingText();
      input?.blur();
      setHasFocus(false);
    };
  }, [isEnabled, buffer]);

  useEffect(() => {
    if (!isEnabled || hasFocus) {
      return undefined;
    }
    inputRef.current?.focus();
    // Native focus can fail during a screen or dialog transition. React Native
    // still records the input as focused and ignores focus() until a blur().
    const intervalId = setInterval(() => {
      inputRef.current?.blur();
      inputRef.current?.focus();
    }, FOCUS_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isEnabled, hasFocus]);

  // Tab can move the focus instead of inserting a character, so blur ends a read.
  function handleBlur() {
    setHasFocus(false);
    buffer.flushPendingText();
  }

  return {
    hasFocus,
    inputProps: {
      ref: inputRef,
      onChangeText: buffer.handleChange,
      onSubmitEditing: event => buffer.handleSubmit(event.nativeEvent.text),
      onFocus: () => setHasFocus(true),
      onBlur: handleBlur,
    },
  };
}
