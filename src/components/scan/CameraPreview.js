import { SYMBOLOGY_TITLES } from '@tallybay/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import CompactText from '../CompactText';
import IconButton from '../IconButton';

// Keeps the aiming frame clear of the torch button.
const FRAME_MARGIN = TOUCH_TARGET_SIZE + spacing.sm;

export default function CameraPreview({
  CameraView,
  symbologies,
  ignoredSymbology,
  onRead,
}) {
  // Resets with CameraView: Android ignores a torch that is on when it mounts.
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <CameraView
        symbologies={symbologies}
        isTorchOn={isTorchOn}
        onRead={onRead}
      />
      <View style={styles.aimingFrame} />
      {ignoredSymbology && (
        <CompactText
          variant="secondaryBold"
          color={palette.inverseText}
          style={styles.hint}
        >
          {SYMBOLOGY_TITLES[ignoredSymbology]} ignored. Aim at the case label.
        </CompactText>
      )}
      <IconButton
        icon="flashlight"
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        color={isTorchOn ? palette.navy : palette.inverseText}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torchButton, isTorchOn && styles.activeTorchButton]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  aimingFrame: {
    borderColor: palette.inverseText,
    borderRadius: radii.card,
    borderWidth: 3,
    bottom: '18%',
    left: FRAME_MARGIN,
    pointerEvents: 'none',
    position: 'absolute',
    right: FRAME_MARGIN,
    top: '18%',
  },
  hint: {
    backgroundColor: palette.scrim,
    bottom: 0,
    left: 0,
    padding: spacing.xs,
    position: 'absolute',
    right: 0,
    textAlign: 'center',
  },
  torchButton: {
    backgroundColor: palette.scrim,
    borderRadius: radii.pill,
    position: 'absolute',
    right: spacing.xs,
    top: spacing.xs,
  },
  activeTorchButton: { backgroundColor: palette.card },
});
