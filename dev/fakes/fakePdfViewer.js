import { useEffect } from 'react';
import { createFakeView } from './fakeView';

/** Creates the `PdfView` adapter; assign `loadError` to make loading fail. */
export function createFakePdfViewer() {
  const { FakeView, getProps } = createFakeView('pdf-view');
  const pdfViewer = { PdfView, getProps, loadError: null };

  function PdfView(props) {
    useEffect(() => {
      const { onLoad, onError } = getProps();
      if (pdfViewer.loadError) {
        onError(pdfViewer.loadError);
      } else {
        onLoad();
      }
    }, [props.filePath]);

    return <FakeView {...props} />;
  }

  return pdfViewer;
}
