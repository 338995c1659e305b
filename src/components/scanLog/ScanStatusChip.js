import StatusChip from '../StatusChip';
import { SCAN_STATUS_TITLES } from './scanLogTexts';

const STATUS_TONES = {
  ok: 'green',
  duplicate: 'orange',
  unknownStore: 'red',
  wrongCustomer: 'red',
  unreadable: 'red',
  void: 'gray',
};

export default function ScanStatusChip({ status }) {
  return (
    <StatusChip
      label={SCAN_STATUS_TITLES[status]}
      tone={STATUS_TONES[status]}
    />
  );
}
