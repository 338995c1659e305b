import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import PdfView from '../../src/adapters/PdfView';

jest.mock('react-native-pdf', () => jest.fn());

function renderPdf(props) {
  render(<PdfView filePath="/cache/list.pdf" {...props} />);
  return Pdf.mock.lastCall[0];
}

test('loads filePath as a file URL', () => {
  expect(renderPdf().source).toEqual({ uri: 'file:///cache/list.pdf' });
});

test('calls onLoad when loading completes', () => {
  const onLoad = jest.fn();
  renderPdf({ onLoad }).onLoadComplete(3, '/cache/list.pdf');
  expect(onLoad).toHaveBeenCalledWith();
});

test('passes a loading error to onError', () => {
  const onError = jest.fn();
  const error = new Error('Load pdf failed');
  renderPdf({ onError }).onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
