import { Button, Group } from '@mantine/core';

/** A dialog's bottom row: the cancel button, then `children`. */
export default function DialogActions({
  cancelLabel = 'Cancel',
  onCancel,
  children,
}) {
  return (
    <Group justify="flex-end" gap="xs" mt="xs">
      <Button variant="outline" onClick={onCancel}>
        {cancelLabel}
      </Button>
      {children}
    </Group>
  );
}
