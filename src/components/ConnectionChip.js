import StatusChip from './StatusChip';

export default function ConnectionChip({ isOnline }) {
  return isOnline ? (
    <StatusChip label="Online" tone="green" />
  ) : (
    <StatusChip label="Offline" tone="orange" icon="wifi-off" />
  );
}
