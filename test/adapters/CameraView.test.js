import { SYMBOLOGIES } from '@tallybay/domain';
import { render } from '@testing-library/react-native';
import { Camera } from 'react-native-camera-kit';
import CameraView from '../../src/adapters/CameraView';

jest.mock('react-native-camera-kit', () => ({ Camera: jest.fn() }));

function renderCamera(props) {
  render(<CameraView symbologies={SYMBOLOGIES} {...props} />);
  return Camera.mock.lastCall[0];
}

function decodeFrame(nativeEvent) {
  const reads = [];
  renderCamera({ onRead: read => reads.push(read) }).onReadCode({
    nativeEvent,
  });
  return reads;
}

test('scans continuously with the back camera', () => {
  expect(renderCamera()).toMatchObject({
    cameraType: 'back',
    scanBarcode: true,
    scanThrottleDelay: 100,
  });
});

test('passes a ref, without which Camera throws in a debug build', () => {
  expect(renderCamera().ref).toEqual({ current: null });
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('maps isTorchOn %s to torchMode %s', (isTorchOn, expectedMode) => {
  expect(renderCamera({ isTorchOn }).torchMode).toBe(expectedMode);
});

test.each([
  ['code128', ['code-128']],
  ['itf', ['itf', 'itf-14', 'interleaved-2of5']],
  ['qr', ['qr']],
  ['ean13', ['ean-13', 'upc-a']],
])('enables the code formats of %s', (symbology, expectedFormats) => {
  const { allowedBarcodeTypes } = renderCamera({ symbologies: [symbology] });
  expect(allowedBarcodeTypes).toEqual(expectedFormats);
});

test.each([
  ['code-128', 'code128'],
  ['itf', 'itf'],
  ['itf-14', 'itf'],
  ['interleaved-2of5', 'itf'],
  ['qr', 'qr'],
  ['ean-13', 'ean13'],
])('reports code format %s as symbology %s', (codeFormat, symbology) => {
  expect(decodeFrame({ codeFormat, codeStringValue: '0012' })).toEqual([
    { text: '0012', symbology },
  ]);
});

test('restores the leading zero of an EAN-13 that is decoded as UPC-A', () => {
  expect(
    decodeFrame({ codeFormat: 'upc-a', codeStringValue: '036000291452' }),
  ).toEqual([{ text: '0036000291452', symbology: 'ean13' }]);
});

test('ignores a frame whose value is null', () => {
  expect(decodeFrame({ codeFormat: 'qr', codeStringValue: null })).toEqual([]);
});

test('ignores a code format that is not enabled', () => {
  expect(decodeFrame({ codeFormat: 'code-39', codeStringValue: 'A1' })).toEqual(
    [],
  );
});
