import { useRef, useState } from 'react';
import { loadDeviceSettings, saveDeviceSettings } from '../deviceSettings';
import DeviceToggles from './DeviceToggles';
import PhoneFrame from './PhoneFrame';
import SampleLabels from './SampleLabels';
import TestLogins from './TestLogins';
import './page.css';

export default function PreviewPage() {
  const frameRef = useRef(null);
  const [settings, setSettings] = useState(loadDeviceSettings);

  function changeSettings(nextSettings) {
    saveDeviceSettings(nextSettings);
    setSettings(nextSettings);
  }

  function scanLabel(reader, label) {
    const { showLabel, typeLabel } =
      frameRef.current.contentWindow.deviceControls;
    if (reader === 'Camera') {
      showLabel(label);
    } else {
      typeLabel(label);
    }
  }

  return (
    <main className="preview">
      <PhoneFrame frameRef={frameRef} settings={settings} />
      <aside className="panel">
        <header>
          <h1>Tallybay preview</h1>
          <p>Log in, sync masters, start an inspection, then scan a label.</p>
        </header>
        <TestLogins />
        {/* A click must not take the focus from the app's scanner input. */}
        <div onMouseDown={event => event.preventDefault()}>
          <SampleLabels onScan={scanLabel} />
          <DeviceToggles settings={settings} onChange={changeSettings} />
        </div>
      </aside>
    </main>
  );
}
