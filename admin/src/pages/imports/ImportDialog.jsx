import { Button, Stack } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { useState } from 'react';
import Dialog from '../../components/Dialog.jsx';
import DialogActions from '../../components/DialogActions.jsx';
import Notice from '../../components/Notice.jsx';
import FileDropzone from './FileDropzone.jsx';
import ImportReview from './ImportReview.jsx';

/**
 * Chooses, previews and imports a file. `children` are inputs above the file,
 * and `missingInputMessage` is set until they are complete. `reviewProps`:
 * - `url` and `params` (memoized) of the import route
 * - `fields`: the `{ name, title }` of each column to choose
 * - `listValueColumns(preview)`: the preview table's columns
 * - `renderSummary(preview)`, optional, and `onImported(result)`
 */
export default function ImportDialog({
  title,
  hint,
  missingInputMessage,
  onClose,
  children,
  ...reviewProps
}) {
  // A new key discards the encoding and column overrides of the previous file.
  const [{ file, fileKey }, setSelection] = useState({ file: null });

  return (
    <Dialog
      title={title}
      size={920}
      closeOnClickOutside={!file}
      onClose={onClose}
    >
      <Stack>
        {children}
        <FileDropzone
          file={file}
          hint={hint}
          onChange={nextFile =>
            setSelection({ file: nextFile, fileKey: randomId() })
          }
        />
        {file && missingInputMessage && (
          <Notice color="blue">{missingInputMessage}</Notice>
        )}
        {file && !missingInputMessage ? (
          <ImportReview
            key={fileKey}
            file={file}
            onCancel={onClose}
            {...reviewProps}
          />
        ) : (
          <DialogActions onCancel={onClose}>
            <Button disabled>Import</Button>
          </DialogActions>
        )}
      </Stack>
    </Dialog>
  );
}
