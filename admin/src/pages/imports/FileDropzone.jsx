import '@mantine/dropzone/styles.layer.css';
import { Group, Input, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { mdiFileTableOutline, mdiFileUploadOutline } from '@mdi/js';
import { MAX_IMPORT_FILE_BYTES } from '@tallybay/domain';
import { useState } from 'react';
import Icon from '../../components/Icon.jsx';

const MAX_FILE_SIZE = `${MAX_IMPORT_FILE_BYTES / 2 ** 20} MB`;

export default function FileDropzone({ file, hint, onChange }) {
  const [errorMessage, setErrorMessage] = useState(null);

  // The copy is what gets previewed and imported, even if the file is then edited.
  async function acceptFile([droppedFile]) {
    setErrorMessage(null);
    onChange(new File([await droppedFile.arrayBuffer()], droppedFile.name));
  }

  function rejectFile() {
    setErrorMessage(`Choose one file of at most ${MAX_FILE_SIZE}.`);
    onChange(null);
  }

  return (
    <div>
      <Dropzone
        multiple={false}
        maxSize={MAX_IMPORT_FILE_BYTES}
        inputProps={{ 'aria-label': 'File' }}
        radius="lg"
        py={file ? 'xs' : 40}
        onDrop={acceptFile}
        onReject={rejectFile}
      >
        <Group justify={file ? 'flex-start' : 'center'} wrap="nowrap" c="navy">
          <Icon
            path={file ? mdiFileTableOutline : mdiFileUploadOutline}
            size={32}
          />
          <div>
            <Text fw={700}>
              {file?.name ??
                'Drop an xlsx or CSV file here, or click to choose one'}
            </Text>
            <Text size="sm" c="dimmed">
              {file ? 'Drop another file here, or click to choose one' : hint}
            </Text>
          </div>
        </Group>
      </Dropzone>
      {errorMessage && (
        <Input.Error role="alert" size="md" mt={6}>
          {errorMessage}
        </Input.Error>
      )}
    </div>
  );
}
