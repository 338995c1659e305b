import { Button, Group, Stack } from '@mantine/core';
import Notice from './Notice.jsx';

/** The cancel button and then `children`, which stay in view while a dialog scrolls. */
export default function DialogActions({
  cancelLabel = 'Cancel',
  errorMessage,
  onCancel,
  children,
}) {
  return (
    <Stack
      pos="sticky"
      bottom={0}
      bg="white"
      pt="xs"
      pb="lg"
      mb="-lg"
      style={{ zIndex: 2 }}
    >
      {errorMessage && <Notice color="red">{errorMessage}</Notice>}
      <Group justify="flex-end" gap="xs">
        <Button variant="outline" onClick={onCancel}>
          {cancelLabel}
        </Button>
        {children}
      </Group>
    </Stack>
  );
}
