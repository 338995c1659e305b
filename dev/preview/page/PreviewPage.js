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

  function scanLabel(source, label) {
    return frameRef.current.contentWindow.readersBySource?.[source](label);
  }

  return (
    <main className="preview">
      <PhoneFrame frameRef={frameRef} settings={settings} />
      <aside className="panel">
        <h1>Tallybay preview</h1>
        <TestLogins />
        {/* A click must not take the focus from the app's scanner input. */}
        <div onMouseDown={event => event.preventDefault()}>
          <SampleLabels onScan={scanLabel} />
          <section>
            <h2>3. Finish, close the inspection, then send results</h2>
            <p>The shipment then appears on the management screen.</p>
          </section>
          <DeviceToggles settings={settings} onChange={changeSettings} />
        </div>
      </aside>
    </main>
  );
}
