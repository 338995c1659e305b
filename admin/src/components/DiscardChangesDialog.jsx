import { Button, Stack, Text } from '@mantine/core';
import Dialog from './Dialog.jsx';
import DialogActions from './DialogActions.jsx';

export default function DiscardChangesDialog({ onDiscard, onKeep }) {
  return (
    <Dialog
      title="Discard your changes?"
      centered
      zIndex={250}
      onClose={onKeep}
    >
      <Stack>
        <Text>What you entered hasn’t been saved.</Text>
        <DialogActions cancelLabel="Keep editing" onCancel={onKeep}>
          <Button color="red" onClick={onDiscard}>
            Discard
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
