import { buildSampleLabel } from '@tallybay/domain';
import { useState } from 'react';
import { customers } from '../../seedData.mjs';

const READERS = ['Camera', 'Keyboard'];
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
  const [reader, setReader] = useState(READERS[0]);
  const [lastLabel, setLastLabel] = useState(null);

  function scanLabel(label) {
    setLastLabel(label);
    onScan(reader, label);
  }

  return (
    <section>
      <div className="row">
        <h2>Scan a new case for a store</h2>
        {READERS.map(name => (
          <button
            key={name}
            aria-pressed={name === reader}
            onClick={() => setReader(name)}
          >
            {name}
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
        <span>No customer has store {UNKNOWN_STORE.code}.</span>
        <button disabled={!lastLabel} onClick={() => scanLabel(lastLabel)}>
          Repeat last
        </button>
        <button onClick={() => scanLabel(UNREADABLE_LABEL)}>Unreadable</button>
      </div>
    </section>
  );
}
