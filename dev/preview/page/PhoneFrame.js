import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

export default function PhoneFrame({ frameRef, settings }) {
  const statusIcons = [settings.isOnline ? 'wifi' : 'airplane', 'battery'];
  return (
    <div className={settings.hasSmallScreen ? 'phone small' : 'phone'}>
      <div className="status-bar" aria-hidden>
        {statusIcons.map(name => (
          <MaterialDesignIcons key={name} name={name} size={15} color="white" />
        ))}
      </div>
      <iframe ref={frameRef} title="Phone" src="/?phone" />
    </div>
  );
}
