import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createQuantityListPdf } from '../store';
import { useDeferredScreenRemoval } from './useDeferredScreenRemoval';

const PREVIEW_FAILURE = {
  message: 'The preview can’t be shown. You can still print or share the PDF.',
};

/**
 * Creates the PDF, first in the customer's layout and then on each
 * `requestPdf(layout)`. `filePath` is the last file created, so that its preview
 * can stay mounted; it has the requested layout only when `isReady`.
 */
export function useQuantityListPdf(inspectionId) {
  const dispatch = useDispatch();
  const [request, setRequest] = useState({});
  const [response, setResponse] = useState({});
  const [preview, setPreview] = useState({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(createQuantityListPdf({ inspectionId, ...request })).then(
      ({ filePath, failure }) => {
        if (!isCurrent) {
          return;
        }
        setResponse({ request, failure });
        if (!failure) {
          setPreview({ filePath, isLoading: true });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, inspectionId, request]);

  // Unmounting PdfView while it loads can crash Android.
  useDeferredScreenRemoval(Boolean(preview.isLoading));

  const { filePath } = preview;
  const isSettled = response.request === request;
  return {
    filePath,
    requestedLayout: request.layout,
    isReady: isSettled && !response.failure,
    failure: isSettled ? (response.failure ?? preview.failure) : undefined,
    requestPdf: layout => setRequest({ layout }),
    handlePreviewLoad: () =>
      setPreview(current => ({ ...current, isLoading: false })),
    handlePreviewError: () =>
      setPreview(current => ({
        ...current,
        isLoading: false,
        failure: PREVIEW_FAILURE,
      })),
  };
}
