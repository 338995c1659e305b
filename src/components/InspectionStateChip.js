import StatusChip from './StatusChip';

const CHIPS_BY_STATE = {
  open: { label: 'Open', tone: 'blue' },
  closed: { label: 'Closed', tone: 'orange' },
  sent: { label: 'Sent', tone: 'green' },
};

export default function InspectionStateChip({ state }) {
  return <StatusChip {...CHIPS_BY_STATE[state]} />;
}
