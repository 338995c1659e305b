import { Button } from '@mantine/core';
import { formatQuantity } from '@tallybay/domain';
import { useMemo, useState } from 'react';
import { getErrorMessage } from '../../api/apiErrors.js';
import { useImportFileMutation } from '../../api/importsApi.js';
import DialogActions from '../../components/DialogActions.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Notice from '../../components/Notice.jsx';
import PreviewRows from './PreviewRows.jsx';
import ReadingControls from './ReadingControls.jsx';
import { useImportPreview } from './useImportPreview.js';

// Returns the props of a Notice that says why `preview` can't be imported, or null.
function findBlockingNotice({ tableError, counts, hasChanges }) {
  if (tableError) {
    return { color: 'orange', children: tableError };
  }
  if (counts.error > 0) {
    return {
      color: 'red',
      title: `${formatQuantity(counts.error, 'row')} can’t be imported`,
      children:
        'An import takes all rows or none. Correct the file and choose it again.',
    };
  }
  return hasChanges
    ? null
    : {
        color: 'green',
        children:
          'Nothing to import: everything in this file is already up to date.',
      };
}

/** The preview of `file`, and the button that imports it. See ImportDialog. */
export default function ImportReview({
  url,
  params,
  file,
  fields,
  listValueColumns,
  renderSummary,
  onImported,
  onCancel,
}) {
  const [overrides, setOverrides] = useState({});
  const request = useMemo(
    () => ({ url, file, params: { ...params, ...overrides } }),
    [url, file, params, overrides],
  );
  const { preview, error, isCurrent, retryPreview } = useImportPreview(request);
  const [importFile, importResult] = useImportFileMutation();
  const blockingNotice = isCurrent && findBlockingNotice(preview);
  const canImport = isCurrent && !blockingNotice;
  const importError =
    importResult.originalArgs === request && importResult.error;

  async function submitImport() {
    const { data } = await importFile(request);
    if (data) {
      onImported(data);
    }
  }

  return (
    <>
      {preview && (
        <ReadingControls
          preview={preview}
          fields={fields}
          overrides={overrides}
          onChange={setOverrides}
        />
      )}
      {error && <Notice color="red">{getErrorMessage(error)}</Notice>}
      {!error && !isCurrent && <LoadingState />}
      {blockingNotice && <Notice {...blockingNotice} />}
      {canImport && renderSummary?.(preview)}
      {isCurrent && !preview.tableError && (
        <PreviewRows
          counts={preview.counts}
          rows={preview.rows}
          valueColumns={listValueColumns(preview)}
        />
      )}
      <DialogActions
        errorMessage={importError && getErrorMessage(importError)}
        onCancel={onCancel}
      >
        {error ? (
          <Button onClick={retryPreview}>Try again</Button>
        ) : (
          <Button
            disabled={!canImport}
            loading={importResult.isLoading}
            onClick={submitImport}
          >
            Import
          </Button>
        )}
      </DialogActions>
    </>
  );
}
