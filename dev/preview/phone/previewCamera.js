import { createRef, useImperativeHandle, useState } from 'react';
import { createFakeCamera } from '../../fakes/fakeCamera';
import CartonLabel from './CartonLabel';

/** Creates a `CameraView` that draws a carton; `showLabel` draws a label on it and reads it once. */
export function createPreviewCamera() {
  const fakeCamera = createFakeCamera();
  const cartonRef = createRef();

  function CameraView(props) {
    const [label, setLabel] = useState(null);
    useImperativeHandle(cartonRef, () => ({ setLabel }), []);

    return (
      <div className={props.isTorchOn ? 'carton torch-on' : 'carton'}>
        {label && <CartonLabel {...label} />}
        <fakeCamera.CameraView {...props} />
      </div>
    );
  }

  function showLabel(label) {
    cartonRef.current?.setLabel(label);
    return fakeCamera.emitRead(label);
  }

  return { CameraView, showLabel };
}
