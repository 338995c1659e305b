import { formatTimeWithSeconds } from '../../utils/formatDates';
import DescriptionList from '../DescriptionList';
import Dialog from '../Dialog';
import PillButton from '../PillButton';
import { getScanTitle } from './scanLogTexts';
import ScanStatusChip from './ScanStatusChip';

const SOURCE_TITLES = {
  camera: 'Camera',
  bluetooth: 'Bluetooth scanner',
  manual: 'Manual entry',
};

export default function ScanDetailsDialog({
  scan,
  canDelete,
  onDelete,
  onClose,
}) {
  const items = [
    { label: 'Label', value: scan.raw, isFullWidth: true },
    { label: 'Case number', value: scan.serial, isFullWidth: true },
    { label: 'Result', value: <ScanStatusChip status={scan.status} /> },
    { label: 'Time', value: formatTimeWithSeconds(scan.scannedAt) },
    { label: 'Read by', value: SOURCE_TITLES[scan.source], isFullWidth: true },
  ];
  const actions = (
    <>
      {canDelete && (
        <PillButton
          label="Delete scan"
          icon="trash-can-outline"
          variant="danger"
          onPress={onDelete}
        />
      )}
      <PillButton label="Close" variant="outlined" onPress={onClose} />
    </>
  );
  return (
    <Dialog title={getScanTitle(scan)} actions={actions} onDismiss={onClose}>
      <DescriptionList items={items.filter(item => item.value)} />
    </Dialog>
  );
}
