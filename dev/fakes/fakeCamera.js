import { createFakeView } from './fakeView';

/** Creates the `CameraView` adapter and its controls. */
export function createFakeCamera() {
  const { FakeView, getProps } = createFakeView('camera-view');
  return {
    CameraView: FakeView,
    getProps,
    /** Reports one frame. Returns false if the view is unmounted or `symbology` is disabled. */
    emitRead({ text, symbology }) {
      const props = getProps();
      if (!props?.symbologies.includes(symbology)) {
        return false;
      }
      props.onRead({ text, symbology });
      return true;
    },
  };
}
