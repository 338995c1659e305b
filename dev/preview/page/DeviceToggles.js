const TOGGLE_TITLES = {
  isOnline: 'Online',
  hasCameraPermission: 'Camera permission',
  hasPrinter: 'Printer',
  hasSmallScreen: 'Small screen (320 × 568)',
};

export default function DeviceToggles({ settings, onChange }) {
  return (
    <section>
      <div className="row">
        <h2>Device</h2>
        <p>Reloading restarts the app and keeps its data.</p>
      </div>
      <div className="toggles">
        {Object.entries(TOGGLE_TITLES).map(([name, title]) => (
          <button
            key={name}
            role="switch"
            aria-checked={settings[name]}
            onClick={() => onChange({ ...settings, [name]: !settings[name] })}
          >
            {title}
          </button>
        ))}
      </div>
    </section>
  );
}
