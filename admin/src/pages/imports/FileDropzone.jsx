import { Group, Input, Text } from '@mantine/core';
import { mdiFileTableOutline, mdiFileUploadOutline } from '@mdi/js';
import { MAX_IMPORT_FILE_BYTES } from '@tallybay/domain';
import { useState } from 'react';
import Icon from '../../components/Icon.jsx';
import classes from './FileDropzone.module.css';

const OVERSIZED_FILE_MESSAGE = `The file is larger than ${MAX_IMPORT_FILE_BYTES / 2 ** 20} MB. Delete the sheets and columns that the import doesn’t need.`;
const UNREADABLE_FILE_MESSAGE =
  'The file couldn’t be opened. Close it in other programs, and choose it again.';

/** A transparent file input covers the area, so the browser handles clicks and drops. */
export default function FileDropzone({ file, hint, onChange }) {
  const [errorMessage, setErrorMessage] = useState(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function rejectFile(message) {
    setErrorMessage(message);
    onChange(null);
  }

  // The copy is previewed and imported, even if `selectedFile` is edited in between.
  async function copyFile(selectedFile) {
    try {
      onChange(new File([await selectedFile.arrayBuffer()], selectedFile.name));
      setErrorMessage(null);
    } catch {
      rejectFile(UNREADABLE_FILE_MESSAGE);
    }
  }

  function handleChange({ currentTarget: input }) {
    const [selectedFile] = input.files;
    // Choosing the same path again, after a correction, must also fire `change`.
    input.value = '';
    if (selectedFile.size > MAX_IMPORT_FILE_BYTES) {
      rejectFile(OVERSIZED_FILE_MESSAGE);
    } else {
      copyFile(selectedFile);
    }
  }

  return (
    <div>
      <Group
        className={classes.dropzone}
        mod={{ 'dragged-over': isDraggedOver }}
        justify={file ? 'flex-start' : 'center'}
        wrap="nowrap"
        py={file ? 'xs' : 40}
      >
        <Icon
          path={file ? mdiFileTableOutline : mdiFileUploadOutline}
          size={32}
        />
        <div>
          <Text fw={700}>
            {file?.name ??
              'Drop an Excel or CSV file here, or click to choose one'}
          </Text>
          <Text size="sm" c="dimmed">
            {file ? 'Drop another file here, or click to choose one' : hint}
          </Text>
        </div>
        <input
          type="file"
          aria-label="File"
          title=""
          onChange={handleChange}
          onDragEnter={() => setIsDraggedOver(true)}
          onDragLeave={() => setIsDraggedOver(false)}
          onDrop={() => setIsDraggedOver(false)}
        />
      </Group>
      {errorMessage && (
        <Input.Error role="alert" size="md" mt={6}>
          {errorMessage}
        </Input.Error>
      )}
    </div>
  );
}
