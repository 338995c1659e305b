import { createFakeAdapters } from './fakeAdapters.mjs';
import { createFakeCamera } from './fakeCamera';
import { createFakeDatePicker } from './fakeDatePicker';
import { createFakePdfViewer } from './fakePdfViewer';

/** Creates App's `adapters` prop, and the controls of its three components. */
export function createFakeDevice({ database }) {
  const camera = createFakeCamera();
  const datePicker = createFakeDatePicker();
  const pdfViewer = createFakePdfViewer();
  const adapters = {
    ...createFakeAdapters({ database }),
    CameraView: camera.CameraView,
    DatePicker: datePicker.DatePicker,
    PdfView: pdfViewer.PdfView,
  };
  return { adapters, camera, datePicker, pdfViewer };
}
