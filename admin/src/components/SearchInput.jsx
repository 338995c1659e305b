import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { MAX_LABEL_LENGTH } from '@tallybay/domain';
import { useState } from 'react';
import Icon from './Icon.jsx';

const DEBOUNCE_DELAY_MS = 250;

export default function SearchInput({ value, onChange, ...inputProps }) {
  // The text being typed, which is ahead of `value`; null without focus.
  const [draftText, setDraftText] = useState(null);
  const emitChange = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS);

  function handleChange(event) {
    setDraftText(event.currentTarget.value);
    emitChange(event.currentTarget.value);
  }

  function handleBlur() {
    emitChange.flush();
    setDraftText(null);
  }

  return (
    <TextInput
      type="search"
      maxLength={MAX_LABEL_LENGTH}
      w={320}
      maw="100%"
      leftSection={<Icon path={mdiMagnify} />}
      value={draftText ?? value}
      onChange={handleChange}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}
