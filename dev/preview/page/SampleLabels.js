import { buildSampleLabel } from '@tallybay/domain';
import { useState } from 'react';
import { customers } from '../../seedData.mjs';

const SOURCE_TITLES = { camera: 'Camera', bluetooth: 'Scanner' };
const STORES_PER_FORMAT = 3;
const UNKNOWN_STORE = { code: '999', name: 'Unknown store' };
const UNREADABLE_LABEL = { text: 'TORN-LABEL', symbology: 'code128' };
const SAMPLE_ROWS = customers.flatMap(({ labelFormats, stores }) =>
  labelFormats.map(labelFormat => ({
    labelFormat,
    stores: [...stores.slice(0, STORES_PER_FORMAT), UNKNOWN_STORE],
  })),
);

// The counter is persistent, so a label is also new after a reload.
function buildNextLabel(labelFormat, storeCode) {
  const sequenceNumber = Number(localStorage.getItem('sequenceNumber')) + 1;
  localStorage.setItem('sequenceNumber', sequenceNumber);
  return {
    text: buildSampleLabel(labelFormat, { storeCode, sequenceNumber }),
    symbology: labelFormat.symbology,
  };
}

export default function SampleLabels({ onScan }) {
  const [source, setSource] = useState('camera');
  const [lastLabel, setLastLabel] = useState(null);
  const [isReadMissed, setIsReadMissed] = useState(false);

  function scanLabel(label) {
    setLastLabel(label);
    setIsReadMissed(!onScan(source, label));
  }

  return (
    <section>
      <h2>2. Start an inspection, then scan cases</h2>
      <div className="row">
        {isReadMissed ? (
          <p role="alert">Not read. Open Scan, with the camera on.</p>
        ) : (
          <p>Click a store code to scan a new case with</p>
        )}
        {Object.entries(SOURCE_TITLES).map(([name, title]) => (
          <button
            key={name}
            aria-pressed={name === source}
            onClick={() => setSource(name)}
          >
            {title}
          </button>
        ))}
      </div>
      {SAMPLE_ROWS.map(({ labelFormat, stores }) => (
        <div key={labelFormat.name} className="row store-codes">
          <span>{labelFormat.name}</span>
          {stores.map(store => (
            <button
              key={store.code}
              title={store.name}
              aria-label={`${labelFormat.name} ${store.code}`}
              onClick={() => scanLabel(buildNextLabel(labelFormat, store.code))}
            >
              {store.code}
            </button>
          ))}
        </div>
      ))}
      <div className="row">
        <p>No customer has store {UNKNOWN_STORE.code}.</p>
        <button disabled={!lastLabel} onClick={() => scanLabel(lastLabel)}>
          Repeat last
        </button>
        <button onClick={() => scanLabel(UNREADABLE_LABEL)}>Unreadable</button>
      </div>
    </section>
  );
}
