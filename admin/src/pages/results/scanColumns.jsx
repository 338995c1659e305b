import TwoLineCell from '../../components/TwoLineCell.jsx';
import { formatTimestamp } from '../../utils/formatting.js';

export const SCAN_SOURCE_TITLES = {
  camera: 'Camera',
  bluetooth: 'Bluetooth',
  manual: 'Manual entry',
};

export const LABEL_COLUMN = {
  title: 'Label',
  renderCell: ({ raw, serial }) => (
    <TwoLineCell detail={serial && `Case number ${serial}`}>{raw}</TwoLineCell>
  ),
};

export const SCAN_STORE_COLUMN = {
  title: 'Store',
  renderCell: ({ storeCode, storeName }) => (
    <TwoLineCell detail={storeName}>{storeCode ?? '–'}</TwoLineCell>
  ),
};

export const SCANNED_COLUMN = {
  title: 'Scanned',
  isSingleLine: true,
  renderCell: ({ scannedAt, userName }) => (
    <TwoLineCell detail={userName}>{formatTimestamp(scannedAt)}</TwoLineCell>
  ),
};
