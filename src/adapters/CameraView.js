import { Suspense, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-camera-kit';

// Each platform ignores the names that only the other one supports.
const CODE_FORMATS_BY_SYMBOLOGY = {
  code128: ['code-128'],
  itf: ['itf', 'itf-14', 'interleaved-2of5'],
  qr: ['qr'],
  ean13: ['ean-13', 'upc-a'],
};
// The delay applies to all values; its default of 2000 allows 30 cases a minute.
const SCAN_THROTTLE_DELAY_MS = 100;

export default function CameraView({ symbologies, isTorchOn, onRead }) {
  // Camera assigns to its props, which are frozen in a debug build unless it has a ref.
  const cameraRef = useRef(null);

  function handleReadCode({ nativeEvent: { codeStringValue, codeFormat } }) {
    const symbology = symbologies.find(name =>
      CODE_FORMATS_BY_SYMBOLOGY[name].includes(codeFormat),
    );
    if (symbology && codeStringValue) {
      // Android reports an EAN-13 that starts with 0 as a 12-digit UPC-A.
      const prefix = codeFormat === 'upc-a' ? '0' : '';
      onRead({ text: prefix + codeStringValue, symbology });
    }
  }

  // Camera is a lazy component; without this boundary the whole screen suspends.
  return (
    <Suspense>
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        cameraType="back"
        resizeMode="cover"
        torchMode={isTorchOn ? 'on' : 'off'}
        scanBarcode
        scanThrottleDelay={SCAN_THROTTLE_DELAY_MS}
        allowedBarcodeTypes={symbologies.flatMap(
          name => CODE_FORMATS_BY_SYMBOLOGY[name],
        )}
        onReadCode={handleReadCode}
      />
    </Suspense>
  );
}
