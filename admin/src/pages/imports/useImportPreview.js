import { useEffect, useState } from 'react';
import { usePreviewImportMutation } from '../../api/importsApi.js';

/**
 * Requests the preview of `request` (`{ url, params, file }`) whenever its
 * identity changes. `preview` is the last successful one, so that its controls
 * stay on screen while the next one loads, and if that one fails.
 */
export function useImportPreview(request) {
  const [previewImport, { data, error, isSuccess, originalArgs }] =
    usePreviewImportMutation();
  const [lastPreview, setLastPreview] = useState(null);

  useEffect(() => previewImport(request).abort, [previewImport, request]);

  if (data && data !== lastPreview) {
    setLastPreview(data);
  }
  return {
    preview: data ?? lastPreview,
    error,
    isCurrent: isSuccess && originalArgs === request,
    retryPreview: () => previewImport(request),
  };
}
