const TOGGLE_TITLES = {
  isOnline: 'Online',
  hasCameraPermission: 'Camera permission',
  hasPrinter: 'Printer',
  hasSmallScreen: 'Small screen (320 × 568)',
};

export default function DeviceToggles({ settings, onChange }) {
  return (
    <section>
      <h2>Device</h2>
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
      <p>Reload the page to restart the app. Its data is kept.</p>
    </section>
  );
}
