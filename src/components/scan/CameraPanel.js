import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette } from '../../theme/palette';
import CameraPermissionPanel from './CameraPermissionPanel';
import CameraPreview from './CameraPreview';

const WINDOW_HEIGHT_RATIO = 0.21;

/** `camera` is from useScanCamera. */
export default function CameraPanel({
  CameraView,
  camera,
  symbologies,
  onOpenSettings,
}) {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const { permissionStatus } = camera;

  if (permissionStatus && permissionStatus !== 'granted') {
    return (
      <CameraPermissionPanel
        hasCamera={permissionStatus !== 'unavailable'}
        onOpenSettings={onOpenSettings}
        onUseScannerOnly={() => camera.setIsOn(false)}
      />
    );
  }
  return (
    <View style={[styles.panel, { height }]}>
      {camera.isRunning && (
        <CameraPreview
          CameraView={CameraView}
          symbologies={symbologies}
          ignoredSymbology={camera.ignoredSymbology}
          onRead={camera.handleRead}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: palette.cameraBackground, overflow: 'hidden' },
});
