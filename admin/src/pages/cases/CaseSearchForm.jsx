import { Button, Group, TextInput } from '@mantine/core';
import { mdiBarcodeScan } from '@mdi/js';
import { MAX_LABEL_LENGTH } from '@tallybay/domain';
import { useEffect, useRef } from 'react';
import Icon from '../../components/Icon.jsx';

export default function CaseSearchForm({ search, onSearch }) {
  const inputRef = useRef(null);

  // Navigation can change `search` while the form stays mounted.
  useEffect(() => {
    inputRef.current.value = search;
  }, [search]);

  function handleSubmit(event) {
    event.preventDefault();
    onSearch(inputRef.current.value);
    // The next read of a keyboard scanner then replaces this one.
    inputRef.current.select();
  }

  return (
    <Group
      component="form"
      align="flex-end"
      gap="xs"
      flex="1 1 26rem"
      onSubmit={handleSubmit}
    >
      <TextInput
        ref={inputRef}
        label="Label or case number"
        autoFocus
        autoComplete="off"
        maxLength={MAX_LABEL_LENGTH}
        flex={1}
        leftSection={<Icon path={mdiBarcodeScan} />}
      />
      <Button type="submit">Find</Button>
    </Group>
  );
}
